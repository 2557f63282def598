import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PayTermsRequest } from '../../api/generated';
import {
  removePayTermsMutation,
  savePayTermsMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zPayTermsRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { formatHours } from '../../utils/attendance/text';
import { toggleItem } from '../../utils/lists';
import { formatWeekday, WEEKDAYS } from '../../utils/organization/weeklyHours';
import { trimAmount } from '../../utils/sales/pricing';
import { formatMonth } from '../../utils/time';
import { FieldFrame, FormSheet, MoneyField, StepperField } from '../form';
import { Chip, Grid, MonthStepper, RowGroup } from '../ui';

const STEP_MINUTES = 30;
const MAX_MINUTES_PER_DAY = zPayTermsRequest.shape.minutes_per_day.maxValue ?? Infinity;

interface PayTermsSheetProps {
  employeeId: string;
  /** The stored terms, or the values that new ones start with. */
  terms: PayTermsRequest & { first_month: string };
  isStored: boolean;
  onClose(): void;
}

export function PayTermsSheet({ employeeId, terms, isStored, onClose }: PayTermsSheetProps) {
  const { t } = useTranslation();
  const { path: branchPath, currency } = useBranch();
  const [firstMonth, setFirstMonth] = useState(terms.first_month);
  const saving = useMutation(savePayTermsMutation());
  const removal = useMutation(removePayTermsMutation());
  const removeWithUndo = useUndoableRemoval(onClose);
  const path = { ...branchPath, employee_id: employeeId, first_month: firstMonth };
  const { control, submission } = useAppForm({
    schema: zPayTermsRequest,
    defaultValues: {
      ...terms,
      monthly_salary: trimAmount(terms.monthly_salary),
      hourly_overtime_rate: trimAmount(terms.hourly_overtime_rate),
    },
    async onSubmit(body) {
      await saving.mutateAsync({ path, body });
      onClose();
    },
  });
  const weekdays = useController({ control, name: 'working_weekdays' });

  const removeTerms = () =>
    removeWithUndo({
      toastTitle: t('payroll.terms.removed'),
      sendRemoval: () => removal.mutateAsync({ path }),
      sendUndo: () => saving.mutateAsync({ path, body: terms }),
    });

  return (
    <FormSheet
      title={t('payroll.terms.title')}
      submission={submission}
      submitLabel={t('payroll.terms.submit', { month: formatMonth(firstMonth) })}
      destructiveAction={isStored && { label: t('payroll.terms.remove'), onPress: removeTerms }}
      onClose={onClose}
    >
      {!isStored && (
        <FieldFrame label={t('payroll.terms.firstMonth')}>
          <MonthStepper month={firstMonth} onChange={setFirstMonth} />
        </FieldFrame>
      )}
      <MoneyField
        control={control}
        name="monthly_salary"
        label={t('payroll.terms.salary')}
        currency={currency}
      />
      <MoneyField
        control={control}
        name="hourly_overtime_rate"
        label={t('payroll.terms.overtimeRate')}
        hint={t('payroll.terms.overtimeRateHint')}
        currency={currency}
      />
      <FieldFrame
        label={t('payroll.terms.workingDays')}
        errorMessage={weekdays.fieldState.error?.message}
      >
        <Grid columnCount={4}>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'weekday')}
              accessibilityLabel={formatWeekday(weekday)}
              isSelected={weekdays.field.value.includes(weekday)}
              onPress={() => weekdays.field.onChange(toggleItem(weekdays.field.value, weekday))}
            />
          ))}
        </Grid>
      </FieldFrame>
      <RowGroup>
        <StepperField
          control={control}
          name="minutes_per_day"
          title={t('payroll.terms.hoursPerDay')}
          min={STEP_MINUTES}
          max={MAX_MINUTES_PER_DAY}
          step={STEP_MINUTES}
          formatValue={formatHours}
        />
      </RowGroup>
    </FormSheet>
  );
}
