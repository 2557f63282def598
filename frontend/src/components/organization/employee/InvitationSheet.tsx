import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BookableField } from './BookableField';
import { addEmployeeMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zEmployeeCreateRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { FormSheet, TextField } from '../../form';
import { RolesField } from '../roles/RolesField';

export function InvitationSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, branch } = useBranch();
  const { showToast } = useFeedback();
  const creation = useMutation(addEmployeeMutation());
  const { control, submission } = useAppForm({
    schema: zEmployeeCreateRequest,
    defaultValues: { name: '', email: '', is_bookable: true, role_ids: [] },
    async onSubmit(body) {
      const { id, name, email } = await creation.mutateAsync({ path, body });
      showToast({
        title: t('organization.employees.added', { name }),
        message: t('employment.invitation.sent', { email }),
      });
      onClose();
      navigation.navigate('Employee', { employeeId: id });
    },
  });

  return (
    <FormSheet
      title={t('organization.employees.newTitle')}
      submitLabel={t('organization.employees.submit')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('organization.employees.name')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('organization.employees.email')}
        hint={t('organization.employees.emailHint')}
      />
      <RolesField control={control} name="role_ids" branch={branch} />
      <BookableField control={control} name="is_bookable" />
    </FormSheet>
  );
}
