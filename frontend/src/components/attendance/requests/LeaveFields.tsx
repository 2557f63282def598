/** Fields that two forms share. Put them in a `FormProvider`. */
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveTypeResponse } from '../../../api/generated';
import type { LeavePeriodValues } from '../../../utils/attendance/leavePeriod';
import { describePaidShare } from '../../../utils/attendance/text';
import { ChipField, DateRangeField, SwitchField, TimeField } from '../../form';
import { Grid, RowGroup } from '../../ui';

export function LeaveTypeField({ types }: { types: LeaveTypeResponse[] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ leave_type_id: string }>();
  const leaveTypeId = useWatch({ control, name: 'leave_type_id' });
  const leaveType = types.find(({ id }) => id === leaveTypeId);
  return (
    <ChipField
      control={control}
      name="leave_type_id"
      label={t('attendance.requests.leaveType')}
      options={types.map(({ id, name }) => ({ value: id, label: name }))}
      hint={leaveType && describePaidShare(leaveType.paid_percent)}
    />
  );
}

export function LeavePeriodFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ period: LeavePeriodValues }>();
  const isAllDay = useWatch({ control, name: 'period.isAllDay' });
  return (
    <>
      <RowGroup>
        <SwitchField
          control={control}
          name="period.isAllDay"
          title={t('attendance.requests.wholeDays')}
        />
      </RowGroup>
      <DateRangeField
        control={control}
        name="period.dates"
        firstLabel={t(isAllDay ? 'availability.firstDay' : 'availability.date')}
        lastLabel={isAllDay ? t('availability.lastDay') : undefined}
      />
      {!isAllDay && (
        <Grid columnCount={2}>
          <TimeField
            control={control}
            name="period.hours.start_minute"
            label={t('availability.from')}
          />
          <TimeField
            control={control}
            name="period.hours.end_minute"
            label={t('availability.until')}
            isEndTime
          />
        </Grid>
      )}
    </>
  );
}
