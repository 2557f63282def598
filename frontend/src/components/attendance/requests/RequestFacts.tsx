import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AttendanceRequestDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { describePaidShare } from '../../../utils/attendance/text';
import { formatDateTime, formatTime } from '../../../utils/time';
import { ListRow, RowGroup, ValueRow } from '../../ui';

export function RequestFacts({ request }: { request: AttendanceRequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employee, canUse, hasPermission } = useBranch();
  const {
    employee_id: employeeId,
    timezone,
    paid_percent,
    replaced_punched_at,
    decided_at,
    first_date,
    last_date,
  } = request;
  const canReassign =
    request.kind === 'leave' &&
    request.status === 'approved' &&
    canUse('appointments_all', 'appointments');
  const canOpenDay =
    request.kind !== 'leave' &&
    hasPermission(employeeId === employee.id ? 'punches_own' : 'punches_edit');

  return (
    <RowGroup>
      {request.reason !== '' && <ValueRow label={t('attendance.reason')} value={request.reason} />}
      {paid_percent !== null && (
        <ValueRow label={t('attendance.requests.pay')} value={describePaidShare(paid_percent)} />
      )}
      {replaced_punched_at !== null && (
        <ValueRow
          label={t('attendance.requests.replacedTime')}
          value={formatTime(replaced_punched_at, timezone)}
        />
      )}
      {decided_at !== null && (
        <ValueRow
          label={t(`attendance.requests.status.${request.status}`)}
          value={`${request.decided_by_name}\n${formatDateTime(decided_at, timezone)}`}
        />
      )}
      {request.decision_note !== '' && (
        <ValueRow label={t('attendance.requests.note')} value={request.decision_note} />
      )}
      {canReassign && (
        <ListRow
          icon="people-outline"
          title={t('reassignment.leave.findCover')}
          onPress={() =>
            navigation.navigate('LeaveReassignment', {
              staffId: employeeId,
              dates: { first_date, last_date },
            })
          }
        />
      )}
      {canOpenDay && (
        <ListRow
          icon="time-outline"
          title={t('attendance.requests.seePunches')}
          onPress={() =>
            navigation.navigate('AttendanceDay', { employeeId, date: request.first_date })
          }
        />
      )}
    </RowGroup>
  );
}
