import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmploymentSheet } from './EmploymentSheet';
import type { EmployeeDetail } from '../../../api/generated';
import { formatDate } from '../../../utils/time';
import { RowGroup, Section, ValueRow } from '../../ui';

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
