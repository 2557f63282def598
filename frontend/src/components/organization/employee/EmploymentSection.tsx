import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmployeeDetail } from '../../../api/generated';
import { updateEmploymentMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zEmploymentRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { formatDate } from '../../../utils/time';
import { ChipField, DateField, FormSheet, SelectField } from '../../form';
import { AppText, RowGroup, Section, ValueRow } from '../../ui';

const CLOCK_MODES = [4, 6] as const;

export function EmploymentSection({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const homeBranch = employee.branches.find(({ id }) => id === employee.home_branch_id);
  const editAction = {
    label: t('common.actions.edit'),
    accessibilityLabel: t('employment.edit'),
    onPress: () => setIsEditing(true),
  };

  return (
    <Section title={t('employment.title')} action={employee.is_editable ? editAction : undefined}>
      <RowGroup>
        <ValueRow
          label={t('employment.hireDate')}
          value={formatDate(employee.hire_date, 'dayMonthYear')}
        />
        {employee.employment_gaps.map(({ last_day, rehire_date }) => (
          <ValueRow
            key={rehire_date}
            label={t('employment.rehire.gapLabel')}
            value={t('employment.rehire.gap', {
              lastDay: formatDate(last_day, 'dayMonthYear'),
              rehireDate: formatDate(rehire_date, 'dayMonthYear'),
            })}
          />
        ))}
        {employee.last_day !== null && (
          <ValueRow
            label={t('employment.lastDay')}
            value={formatDate(employee.last_day, 'dayMonthYear')}
          />
        )}
        {homeBranch && <ValueRow label={t('employment.homeBranch')} value={homeBranch.name} />}
        <ValueRow
          label={t('employment.clockMode')}
          value={t(`employment.clockModes.${employee.clock_mode}`)}
        />
      </RowGroup>
      {isEditing && <EmploymentSheet employee={employee} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

function EmploymentSheet({ employee, onClose }: { employee: EmployeeDetail; onClose(): void }) {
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
