import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PermissionChecklist } from './PermissionChecklist';
import type { RoleResponse } from '../../../api/generated';
import {
  createRoleMutation,
  deleteRoleMutation,
  updateRoleMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { zRoleRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { FormScreen, TextField } from '../../form';
import { AppText, Banner, Screen, ScreenHeader, Stack, TextButton } from '../../ui';

export function RoleForm({ role }: { role?: RoleResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, default_merchant_name } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();

  function closeWithToast(title: string): void {
    navigation.goBack();
    showToast({ title });
  }

  const creation = useMutation(createRoleMutation());
  const update = useMutation(updateRoleMutation());
  const deletion = useMutation({
    ...deleteRoleMutation(),
    onSuccess: () => closeWithToast(t('roles.deleted')),
    onError: showError,
  });
  const { control, submission } = useAppForm({
    schema: zRoleRequest,
    defaultValues: role ?? { name: '', permissions: [], report_groups: [] },
    async onSubmit(body) {
      if (role) {
        await update.mutateAsync({ path: { ...path, role_id: role.id }, body });
      } else {
        await creation.mutateAsync({ path, body });
      }
      closeWithToast(t('roles.saved', { name: body.name }));
    },
  });

  async function confirmDeletion({ id, name }: RoleResponse): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('roles.deleteTitle', { name }),
      message: t('roles.deleteMessage'),
      confirmLabel: t('roles.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ path: { ...path, role_id: id } });
    }
  }

  if (role && !role.is_editable) {
    return (
      <Screen header={<ScreenHeader title={role.name} />}>
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t('roles.readOnlyTitle')}
          message={t('roles.readOnlyMessage', { name: default_merchant_name })}
        />
        <PermissionChecklist control={control} isReadOnly />
      </Screen>
    );
  }
  return (
    <FormScreen
      header={<ScreenHeader title={t(role ? 'roles.editTitle' : 'roles.newTitle')} />}
      submission={{
        ...submission,
        hasUnsavedChanges: submission.hasUnsavedChanges && !deletion.isPending,
      }}
      submitLabel={t('roles.submit', { count: role?.employee_count ?? 0 })}
    >
      <TextField control={control} name="name" label={t('roles.name')} />
      <PermissionChecklist control={control} isReadOnly={false} />
      {role && (
        <Stack align="center">
          <TextButton
            color="error"
            label={t('roles.delete')}
            isDisabled={role.employee_count > 0 || deletion.isPending}
            onPress={() => confirmDeletion(role)}
          />
          {role.employee_count > 0 && (
            <AppText variant="small" color="onSurfaceVariant" align="center">
              {t('errors.role_in_use')}
            </AppText>
          )}
        </Stack>
      )}
    </FormScreen>
  );
}
