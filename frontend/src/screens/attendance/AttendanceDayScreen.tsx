import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PunchResponse } from '../../api/generated';
import { flagTones } from '../../components/attendance/DayRow';
import { LockedMonthBanner } from '../../components/attendance/LockedMonthBanner';
import { PunchSheet } from '../../components/attendance/PunchSheet';
import { RequestRow } from '../../components/attendance/requests/RequestRow';
import {
  AppText,
  Banner,
  BlockSkeleton,
  Button,
  HeroCard,
  ListRow,
  PendingScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useAttendanceMonth } from '../../hooks/attendance/useAttendanceMonth';
import { useClockOutTime } from '../../hooks/attendance/useClockOutTime';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useNow } from '../../hooks/useNow';
import { findEarlyClockOut } from '../../utils/attendance/clockState';
import {
  buildMissingPunch,
  getDayRecords,
  getWorkedMinutes,
  isShiftInProgress,
} from '../../utils/attendance/days';
import { formatDayCount, getClockOutLabel, getPunchLabel } from '../../utils/attendance/text';
import { joinDetails } from '../../utils/text';
import { formatDate, formatDateTime, formatDuration, formatTime, getMonth } from '../../utils/time';

export function AttendanceDayScreen({
  route,
}: StaticScreenProps<{ employeeId: string; date: string }>) {
  const { employeeId, date } = route.params;
  const { t } = useTranslation();
  const { branch, employee, hasPermission } = useBranch();
  const query = useAttendanceMonth(employeeId, getMonth(date));
  const editor = useItemEditor<PunchResponse>();
  const now = useNow();
  const { clockOutTime } = useClockOutTime(employeeId);
  const title = formatDate(date, 'long');
  const attendance = query.data;
  const day = attendance?.days.find((candidate) => candidate.date === date);

  if (!attendance || !day) {
    return (
      <PendingScreen
        title={title}
        query={query}
        skeleton={<BlockSkeleton heights={[136, 240]} />}
      />
    );
  }
  const { timezone, clock_mode } = attendance;
  const { punches, requests } = getDayRecords(attendance, date);
  const earlyClockOut = findEarlyClockOut(punches, clock_mode, now, clockOutTime);
  // A colleague's month loads only at their home branch, but one's own loads at any branch.
  const isAtHomeBranch = employeeId !== employee.id || employee.home_branch_id === branch.id;
  const canEdit = isAtHomeBranch && hasPermission('punches_edit');
  const canChange = !attendance.is_locked && (canEdit || hasPermission('requests_own'));

  const renderPunch = (punch: PunchResponse) => (
    <ListRow
      key={punch.id}
      title={punch === earlyClockOut ? getClockOutLabel() : getPunchLabel(punch.kind, clock_mode)}
      subtitle={joinDetails(
        punch.branch_name,
        punch.is_late &&
          t('attendance.day.received', { time: formatDateTime(punch.received_at, timezone) }),
        punch.edit_reason && t('attendance.day.edited', { reason: punch.edit_reason }),
      )}
      value={formatTime(punch.punched_at, timezone)}
      onPress={canChange ? () => editor.open(punch) : undefined}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      query={query}
      footer={
        canChange && (
          <Button
            label={t(canEdit ? 'attendance.punch.add' : 'attendance.punch.requestCorrection')}
            onPress={editor.open}
          />
        )
      }
    >
      <HeroCard
        label={attendance.employee_name}
        badge={
          isShiftInProgress(day, punches) && (
            <StatusPill tone="success" label={t('attendance.clock.status.onShift')} />
          )
        }
      >
        <AppText variant="display" color="onHero">
          {formatDuration(getWorkedMinutes(day, punches, now))}
        </AppText>
        <AppText color="onHeroVariant">
          {joinDetails(
            t('attendance.totals.worked'),
            day.punched_overtime_minutes > 0 &&
              t('attendance.day.overtime', {
                duration: formatDuration(day.punched_overtime_minutes),
              }),
            day.leave_day_count > 0 &&
              t('attendance.team.leave', { days: formatDayCount(day.leave_day_count) }),
          )}
        </AppText>
      </HeroCard>
      {attendance.is_locked && <LockedMonthBanner />}
      {day.flags.map((flag) => (
        <Banner
          key={flag}
          tone={flagTones[flag]}
          title={t(`attendance.flags.${flag}.name`)}
          message={t(`attendance.flags.${flag}.hint`)}
        />
      ))}
      <Section title={t('attendance.day.punches')}>
        <RowGroup>
          {punches.map(renderPunch)}
          {punches.length === 0 && (
            <ListRow title={t('attendance.month.noPunches')} titleColor="onSurfaceVariant" />
          )}
        </RowGroup>
      </Section>
      {requests.length > 0 && (
        <Section title={t('attendance.day.requests')}>
          <RowGroup>
            {requests.map((request) => (
              <RequestRow key={request.id} request={request} />
            ))}
          </RowGroup>
        </Section>
      )}
      {editor.isOpen && (
        <PunchSheet
          mode={canEdit ? 'edit' : 'request'}
          employeeId={employeeId}
          timezone={timezone}
          clockMode={clock_mode}
          punch={editor.item ?? buildMissingPunch(attendance, date)}
          onSaved={editor.close}
          onClose={editor.close}
        />
      )}
    </Screen>
  );
}
