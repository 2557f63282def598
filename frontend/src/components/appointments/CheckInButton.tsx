import { useTranslation } from 'react-i18next';

import type { AppointmentSummary } from '../../api/generated';
import { useStatusActions } from '../../hooks/appointments/useStatusActions';
import { useNow } from '../../hooks/useNow';
import { getCheckInOpeningTime } from '../../utils/appointments/checkIn';
import { Button, type ButtonProps } from '../ui';

interface CheckInButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'isFlexible'> {
  appointment: AppointmentSummary;
}

/** The button is disabled until check-in opens. */
export function CheckInButton({ appointment, ...buttonProps }: CheckInButtonProps) {
  const { t } = useTranslation();
  const { checkInAppointment, isPending } = useStatusActions(appointment.id);
  const isTooEarly = useNow() < getCheckInOpeningTime(appointment);

  return (
    <Button
      {...buttonProps}
      label={t('checkIn.action')}
      isDisabled={isTooEarly}
      isLoading={isPending}
      onPress={checkInAppointment}
    />
  );
}
