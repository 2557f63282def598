import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listOwnLeaveTypesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useLeaveForm } from '../../../hooks/attendance/useLeaveForm';
import {
  ChipField,
  DateRangeField,
  FormSheet,
  SwitchField,
  TextField,
  TimeField,
} from '../../form';
import { AppText, Banner, BlockSkeleton, Grid, QueryView, RowGroup } from '../../ui';

export function LeaveSheet({ onSent, onClose }: { onSent(): void; onClose(): void }) {
  const { t } = useTranslation();
  const typesQuery = useQuery(listOwnLeaveTypesOptions({ path: useBranch().path }));
  const { control, submission } = useLeaveForm(onSent);
  const [isAllDay, leaveTypeId] = useWatch({ control, name: ['isAllDay', 'leave_type_id'] });
  const leaveType = typesQuery.data?.find(({ id }) => id === leaveTypeId);

  return (
    <FormSheet
      title={t('attendance.requests.leaveTitle')}
      submission={submission}
      submitLabel={t('attendance.requests.submit')}
      onClose={onClose}
    >
      <QueryView query={typesQuery} skeleton={<BlockSkeleton heights={[118]} />}>
        {(types) =>
          types.length === 0 ? (
            <Banner tone="warning" title={t('attendance.requests.noLeaveTypes')} />
          ) : (
            <ChipField
              control={control}
              name="leave_type_id"
              label={t('attendance.requests.leaveType')}
              options={types.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )
        }
      </QueryView>
      {leaveType && (
        <AppText variant="small" color="onSurfaceVariant">
          {t('attendance.requests.paidHint', { percent: leaveType.paid_percent })}
        </AppText>
      )}
      <RowGroup>
        <SwitchField control={control} name="isAllDay" title={t('attendance.requests.wholeDays')} />
      </RowGroup>
      <DateRangeField
        control={control}
        name="dates"
        firstLabel={t(isAllDay ? 'availability.firstDay' : 'availability.date')}
        lastLabel={isAllDay ? t('availability.lastDay') : undefined}
      />
      {!isAllDay && (
        <Grid columnCount={2}>
          <TimeField control={control} name="hours.start_minute" label={t('availability.from')} />
          <TimeField
            control={control}
            name="hours.end_minute"
            label={t('availability.until')}
            isEndTime
          />
        </Grid>
      )}
      <TextField
        control={control}
        name="reason"
        label={t('attendance.reason')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
