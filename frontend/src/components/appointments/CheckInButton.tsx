import { useTranslation } from 'react-i18next';

import type { AppointmentSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useStatusActions } from '../../hooks/appointments/useStatusActions';
import { useNow } from '../../hooks/useNow';
import { getCheckInOpeningTime } from '../../utils/appointments/checkIn';
import { formatDateTime } from '../../utils/time';
import { Button, type ButtonProps } from '../ui';

interface CheckInButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'isFlexible'> {
  appointment: AppointmentSummary;
}

/** Until check-in opens, the button is disabled and names the opening time. */
export function CheckInButton({ appointment, ...buttonProps }: CheckInButtonProps) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const { checkInAppointment, isPending } = useStatusActions(appointment.id);
  const openingTime = getCheckInOpeningTime(appointment);
  const isTooEarly = useNow() < openingTime;

  return (
    <Button
      {...buttonProps}
      label={
        isTooEarly
          ? t('checkIn.opensAt', { when: formatDateTime(openingTime, timezone) })
          : t('checkIn.action')
      }
      isDisabled={isTooEarly}
      isLoading={isPending}
      onPress={checkInAppointment}
    />
  );
}
