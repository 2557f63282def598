import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFace } from './CardFace';
import { CardFrame } from './CardFrame';
import type { AppointmentSource, AppointmentStatus } from '../../../api/generated';
import { type ColorPair, toneColors } from '../../../theme';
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
  const time = formatMinute(startMinute);

  return (
    <CardFrame
      label={t('appointments.schedule.cardLabel', {
        customer: customerName,
        service: serviceName,
        time,
        status: t(`appointments.status.${status}`),
      })}
      rectangle={rectangle}
      isLifted={isLifted}
      moveRefusal={isOpenStatus(status) ? undefined : t('errors.appointment_not_movable')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
    >
      <CardFace
        icon={source === 'visitor' ? 'globe-outline' : undefined}
        lines={[customerName, serviceName, time]}
        height={rectangle.height}
        {...statusAppearances[status]}
      />
    </CardFrame>
  );
});
