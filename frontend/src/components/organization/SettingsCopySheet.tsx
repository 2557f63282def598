import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  BranchResponse,
  SettingsCopyRequest,
  SettingsCopyResponse,
} from '../../api/generated';
import { copySettingsMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zSettingsCopyRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useAppForm } from '../../hooks/useAppForm';
import { SelectField, SubmitButton, SwitchField } from '../form';
import { Banner, Button, RowGroup, Sheet } from '../ui';

export function SettingsCopySheet({
  targets,
  onClose,
}: {
  targets: BranchResponse[];
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const copying = useMutation(copySettingsMutation());
  const { control, submission } = useAppForm({
    schema: zSettingsCopyRequest,
    defaultValues: {
      target_branch_id: targets[0]?.id,
      should_copy_services: true,
      should_copy_hours: false,
    },
    onSubmit: (body) => copying.mutateAsync({ path, body }),
  });
  const values = useWatch({ control });
  const targetName = targets.find(({ id }) => id === values.target_branch_id)?.name;
  const hasSelection = values.should_copy_services || values.should_copy_hours;

  const footer = copying.isSuccess ? (
    <Button label={t('common.actions.done')} onPress={onClose} />
  ) : (
    hasSelection && (
      <SubmitButton
        submission={submission}
        submitLabel={t('business.copy.submit', { branch: targetName })}
      />
    )
  );

  return (
    <Sheet title={t('business.copy.title')} footer={footer} onClose={onClose}>
      {copying.isSuccess ? (
        <CopyResult request={copying.variables.body} result={copying.data} />
      ) : (
        <>
          <SelectField
            control={control}
            name="target_branch_id"
            label={t('business.copy.target', { branch: branch.name })}
            options={targets.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <RowGroup>
            <SwitchField
              control={control}
              name="should_copy_services"
              title={t('catalog.services.title')}
              subtitle={t('business.copy.servicesHint')}
            />
            <SwitchField
              control={control}
              name="should_copy_hours"
              title={t('organization.hours.title')}
              subtitle={t('business.copy.hoursHint')}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

function CopyResult({
  request,
  result,
}: {
  request: SettingsCopyRequest;
  result: SettingsCopyResponse;
}) {
  const { t } = useTranslation();
  const skippedCount = result.skipped_service_count;
  return (
    <>
      {request.should_copy_services && (
        <Banner
          tone="success"
          title={t('business.copy.servicesCopied', { count: result.copied_service_count })}
          message={
            skippedCount > 0
              ? t('business.copy.servicesSkipped', { count: skippedCount })
              : undefined
          }
        />
      )}
      {request.should_copy_hours && (
        <Banner tone="success" title={t('business.copy.hoursCopied')} />
      )}
      {result.is_resource_missing && (
        <Banner tone="warning" title={t('business.copy.resourceMissing')} />
      )}
      {result.affected_appointment_count > 0 && (
        <Banner
          tone="warning"
          title={t('appointments.affected.title', { count: result.affected_appointment_count })}
          message={t('business.copy.affectedHint')}
        />
      )}
    </>
  );
}
