import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeDetail } from '../../../api/generated';
import { updateEmploymentMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zEmploymentRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { ChipField, DateField, FormSheet, SelectField } from '../../form';
import { AppText } from '../../ui';

const CLOCK_MODES = [4, 6] as const;

export function EmploymentSheet({
  employee,
  onClose,
}: {
  employee: EmployeeDetail;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const update = useMutation(updateEmploymentMutation());
  const { control, submission } = useAppForm({
    schema: zEmploymentRequest,
    defaultValues: employee,
    async onSubmit(body) {
      await update.mutateAsync({ path: { ...path, employee_id: employee.id }, body });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('employment.edit')}
      submission={submission}
      submitLabel={t('common.actions.save')}
      onClose={onClose}
    >
      <DateField control={control} name="hire_date" label={t('employment.hireDate')} />
      <ChipField
        control={control}
        name="clock_mode"
        label={t('employment.clockMode')}
        options={CLOCK_MODES.map((mode) => ({
          value: mode,
          label: t(`employment.clockModes.${mode}`),
        }))}
      />
      <SelectField
        control={control}
        name="home_branch_id"
        label={t('employment.homeBranch')}
        options={employee.branches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <AppText variant="small" color="onSurfaceVariant">
        {t('employment.homeBranchHint')}
      </AppText>
    </FormSheet>
  );
}
