import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CardFace } from './CardFace';
import type { AppointmentSource, AppointmentStatus } from '../../../api/generated';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { LIFT_DELAY_MS } from '../../../hooks/appointments/useCardDrag';
import { ANIMATION_DURATION_MS, type ColorPair, toneColors } from '../../../theme';
import type { Rectangle } from '../../../utils/appointments/gridGeometry';
import { isOpenStatus } from '../../../utils/appointments/status';
import { formatMinute } from '../../../utils/time';
import type { IconName } from '../../ui';

const statusAppearances: Record<AppointmentStatus, ColorPair & { icon?: IconName }> = {
  booked: toneColors.primary,
  checked_in: { background: 'primary', foreground: 'onPrimary', icon: 'checkmark-circle' },
  completed: { ...toneColors.neutral, icon: 'checkmark-done' },
  cancelled: { ...toneColors.neutral, icon: 'ban-outline' },
  no_show: { ...toneColors.error, icon: 'close-circle' },
};

/** Primitive values only, so that a card re-renders only when its own appointment changes. */
interface AppointmentCardProps extends Rectangle {
  appointmentId: string;
  customerName: string;
  serviceName: string;
  startMinute: number;
  status: AppointmentStatus;
  source: AppointmentSource;
  isLifted: boolean;
}

export const AppointmentCard = memo(function AppointmentCard({
  appointmentId,
  customerName,
  serviceName,
  startMinute,
  status,
  source,
  isLifted,
  ...rectangle
}: AppointmentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const transitionDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const time = formatMinute(startMinute);

  // The grid's gesture does the lifting. Handling the long press here keeps it from being a tap.
  function handleLongPress(): void {
    if (!isOpenStatus(status)) {
      showToast({ isError: true, title: t('errors.appointment_not_movable') });
    }
  }

  return (
    <Animated.View
      style={[
        styles.card,
        rectangle,
        isLifted && styles.lifted,
        { transitionProperty: ['top', 'left'], transitionDuration },
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('appointments.schedule.cardLabel', {
          customer: customerName,
          service: serviceName,
          time,
          status: t(`appointments.status.${status}`),
        })}
        delayLongPress={LIFT_DELAY_MS - 50}
        onLongPress={handleLongPress}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
        style={({ pressed }) => [styles.pressable, pressed && styles.pressed]}
      >
        <CardFace
          icon={source === 'visitor' ? 'globe-outline' : undefined}
          lines={[customerName, serviceName, time]}
          height={rectangle.height}
          {...statusAppearances[status]}
        />
      </Pressable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', padding: 2, paddingLeft: 3 },
  lifted: { opacity: 0.4 },
  pressable: { flex: 1 },
  pressed: { opacity: 0.8 },
});
