import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../../contexts/BranchContext';
import {
  type BlockedTimeFormOptions,
  useBlockedTimeForm,
} from '../../../hooks/appointments/useBlockedTimeForm';
import { useBookableStaff } from '../../../hooks/appointments/useBookableStaff';
import { formatDateRange } from '../../../utils/dateRange';
import { formatMinuteRange } from '../../../utils/time';
import {
  DateRangeField,
  FormSheet,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from '../../form';
import { buildEmployeeOption } from '../../identity/employeeOption';
import { Grid, RowGroup } from '../../ui';
import { AffectedAppointmentsSheet } from '../AffectedAppointmentsSheet';

export function BlockedTimeSheet({ target, onClose }: BlockedTimeFormOptions) {
  const { t } = useTranslation();
  const { hasPermission } = useBranch();
  const staff = useBookableStaff();
  const { control, submission, affected, removeBlockedTime } = useBlockedTimeForm({
    target,
    onClose,
  });
  const [isAllDay, dates, startMinute, endMinute] = useWatch({
    control,
    name: ['isAllDay', 'dates', 'startMinute', 'endMinute'],
  });
  const isStored = 'id' in target;
  const when = isAllDay ? formatDateRange(dates) : formatMinuteRange(startMinute, endMinute);

  if (affected) {
    return <AffectedAppointmentsSheet result={affected} onClose={onClose} />;
  }
  return (
    <FormSheet
      title={t(`availability.blockedTime.${isStored ? 'editTitle' : 'newTitle'}`)}
      submission={submission}
      submitLabel={
        isStored ? t('common.actions.save') : t('availability.blockedTime.submit', { when })
      }
      destructiveAction={
        isStored && {
          label: t('availability.blockedTime.remove'),
          onPress: () => removeBlockedTime(target),
        }
      }
      onClose={onClose}
    >
      <TextField
        control={control}
        name="reason"
        label={t('availability.reason')}
        placeholder={t('common.optional')}
      />
      {hasPermission('appointments_all') && (
        <SelectField
          control={control}
          name="staff_id"
          label={t('availability.blockedTime.staff')}
          options={staff.map(buildEmployeeOption)}
        />
      )}
      <RowGroup>
        <SwitchField
          control={control}
          name="isAllDay"
          title={t('availability.blockedTime.allDay')}
        />
      </RowGroup>
      <DateRangeField
        control={control}
        name="dates"
        firstLabel={t(isAllDay ? 'availability.firstDay' : 'availability.date')}
        lastLabel={isAllDay ? t('availability.lastDay') : undefined}
      />
      {!isAllDay && (
        <Grid columnCount={2}>
          <TimeField control={control} name="startMinute" label={t('availability.from')} />
          <TimeField control={control} name="endMinute" label={t('availability.until')} isEndTime />
        </Grid>
      )}
    </FormSheet>
  );
}
