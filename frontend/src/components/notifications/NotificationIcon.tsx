import { StyleSheet } from 'react-native';

import type { NotificationKind } from '../../api/generated';
import { radius, type Tone, toneColors, useColors } from '../../theme';
import { Icon, type IconName, Stack } from '../ui';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const UNKNOWN_KIND_APPEARANCE: Appearance = { icon: 'notifications-outline', tone: 'neutral' };

const kindAppearances: Record<NotificationKind, Appearance> = {
  appointment_booked: { icon: 'calendar-outline', tone: 'primary' },
  appointment_booked_by_visitor: { icon: 'globe-outline', tone: 'primary' },
  appointment_batch_booked: { icon: 'copy-outline', tone: 'primary' },
  appointment_moved: { icon: 'swap-horizontal-outline', tone: 'warning' },
  appointment_reassigned: { icon: 'people-outline', tone: 'warning' },
  appointment_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  appointment_restored: { icon: 'refresh-outline', tone: 'primary' },
  appointment_checked_in: { icon: 'checkmark-circle-outline', tone: 'success' },
  class_scheduled: { icon: 'people-outline', tone: 'primary' },
  class_moved: { icon: 'swap-horizontal-outline', tone: 'warning' },
  class_reassigned: { icon: 'people-outline', tone: 'warning' },
  class_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  day_summary: { icon: 'stats-chart-outline', tone: 'neutral' },
  leave_requested: { icon: 'sunny-outline', tone: 'warning' },
  overtime_requested: { icon: 'hourglass-outline', tone: 'warning' },
  correction_requested: { icon: 'create-outline', tone: 'warning' },
  request_approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  request_rejected: { icon: 'close-circle-outline', tone: 'error' },
  request_cancelled: { icon: 'arrow-undo-outline', tone: 'error' },
  settlement_ready: { icon: 'wallet-outline', tone: 'primary' },
  message_failed: { icon: 'chatbubble-ellipses-outline', tone: 'error' },
};

export function NotificationIcon({ kind }: { kind: NotificationKind }) {
  const { icon, tone } = kindAppearances[kind] ?? UNKNOWN_KIND_APPEARANCE;
  const { background, foreground } = toneColors[tone];
  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.circle, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: radius.pill },
});
