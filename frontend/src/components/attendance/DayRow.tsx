import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceDay, AttendanceMonthResponse, DayFlag } from '../../api/generated';
import { spacing, type Tone } from '../../theme';
import { describePunchTimes, getDayRecords, isShiftInProgress } from '../../utils/attendance/days';
import { describeDayWithoutPunches, getRequestTitle } from '../../utils/attendance/text';
import { joinDetails } from '../../utils/text';
import { formatDate, formatDuration } from '../../utils/time';
import { AppText, Icon, Row, Stack, StatusPill, Touchable } from '../ui';

export const flagTones: Record<DayFlag, Tone> = {
  unpaired: 'error',
  absent: 'error',
  sent_late: 'warning',
  edited: 'neutral',
};

export function DayRow({
  day,
  attendance,
}: {
  day: AttendanceDay;
  attendance: AttendanceMonthResponse;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { punches, requests } = getDayRecords(attendance, day.date);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('AttendanceDay', { employeeId: attendance.employee_id, date: day.date })
      }
      style={styles.row}
    >
      <Stack align="center" style={styles.date}>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatDate(day.date, 'weekday')}
        </AppText>
        <AppText weight="semiBold">{formatDate(day.date, 'day')}</AppText>
      </Stack>
      <Stack isFlexible>
        {punches.length > 0 ? (
          <>
            <AppText weight="medium">
              {isShiftInProgress(day, punches)
                ? t('attendance.clock.status.onShift')
                : formatDuration(day.worked_minutes)}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {describePunchTimes(punches, attendance.timezone)}
            </AppText>
          </>
        ) : (
          <AppText color="onSurfaceVariant">{describeDayWithoutPunches(day)}</AppText>
        )}
        {requests.length + day.flags.length > 0 && (
          <Row gap="xs" style={styles.pills}>
            {day.flags.map((flag) => (
              <StatusPill
                key={flag}
                tone={flagTones[flag]}
                label={t(`attendance.flags.${flag}.name`)}
              />
            ))}
            {requests.map((request) => (
              <StatusPill
                key={request.id}
                tone={request.status === 'pending' ? 'warning' : 'primary'}
                label={joinDetails(
                  getRequestTitle(request),
                  request.status === 'pending' && t('attendance.requests.status.pending'),
                )}
              />
            ))}
          </Row>
        )}
      </Stack>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  date: { minWidth: spacing.xxl },
  pills: { flexWrap: 'wrap', paddingTop: spacing.xs },
});
