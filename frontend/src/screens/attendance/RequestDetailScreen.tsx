import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AttendanceRequestDetail } from '../../api/generated';
import { getAttendanceRequestOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import {
  getAvailableActions,
  RequestActions,
} from '../../components/attendance/requests/RequestActions';
import { RequestStatusPill } from '../../components/attendance/requests/RequestRow';
import { ClassSessionRow } from '../../components/classes/ClassSessionRow';
import {
  AppText,
  Banner,
  getCurrentData,
  HeroCard,
  HeroPerson,
  ListRow,
  PendingScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  ValueRow,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { describeRequestTime, getRequestTitle } from '../../utils/attendance/text';
import { formatDateRange } from '../../utils/dateRange';
import { formatDateTime, formatTime } from '../../utils/time';

export function RequestDetailScreen({ route }: StaticScreenProps<{ requestId: string }>) {
  const { t } = useTranslation();
  const { path, employee } = useBranch();
  const query = useQuery(
    getAttendanceRequestOptions({ path: { ...path, request_id: route.params.requestId } }),
  );
  const request = getCurrentData(query);
  const title = t('attendance.requests.detailTitle');

  if (!request) {
    return <PendingScreen title={title} query={query} />;
  }
  const hasActions = Object.values(getAvailableActions(request, employee.id)).includes(true);
  const timeText = describeRequestTime(request);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      query={query}
      footer={hasActions && <RequestActions request={request} />}
    >
      <HeroCard
        label={getRequestTitle(request)}
        badge={<RequestStatusPill status={request.status} />}
        footer={
          <HeroPerson
            name={request.employee_name}
            description={t('attendance.requests.sentAt', {
              time: formatDateTime(request.created_at, request.timezone),
            })}
          />
        }
      >
        <AppText variant="title" color="onHero">
          {formatDateRange(request)}
        </AppText>
        {timeText ? (
          <AppText variant="heading" color="onHero">
            {timeText}
          </AppText>
        ) : null}
      </HeroCard>
      {request.is_locked && (
        <Banner tone="neutral" icon="lock-closed-outline" title={t('attendance.lockedNotice')} />
      )}
      <RequestFacts request={request} />
      <AffectedAppointments request={request} />
    </Screen>
  );
}

function RequestFacts({ request }: { request: AttendanceRequestDetail }) {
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
        <ValueRow
          label={t('attendance.leaveTypes.paidShare')}
          value={t('attendance.leaveTypes.percent', { percent: paid_percent })}
        />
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

function AffectedAppointments({ request }: { request: AttendanceRequestDetail }) {
  const { t } = useTranslation();
  const { affected_appointments, affected_class_sessions, other_appointment_count } = request;
  const count =
    affected_appointments.length + affected_class_sessions.length + other_appointment_count;

  if (count === 0) {
    return null;
  }
  return (
    <Section title={t('attendance.requests.affected', { count })}>
      <Banner tone="warning" title={t('attendance.requests.affectedHint')} />
      <RowGroup>
        {affected_class_sessions.map((classSession) => (
          <ClassSessionRow key={classSession.id} classSession={classSession} hasDate />
        ))}
        {affected_appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} hasDate />
        ))}
        {other_appointment_count > 0 && (
          <ListRow
            icon="business-outline"
            title={t('attendance.requests.affectedElsewhere', { count: other_appointment_count })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
