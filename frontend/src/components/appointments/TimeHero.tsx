import type { ReactNode } from 'react';

import type { AppointmentDetail } from '../../api/generated';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDate, formatMinute, formatTime, getLocalTime } from '../../utils/time';
import { AppText, HeroCard, Stack } from '../ui';

interface TimeHeroProps {
  appointment: Pick<AppointmentDetail, 'start_at' | 'end_at' | 'service_name' | 'price'>;
  timezone: string;
  currency: string;
  badge: ReactNode;
  footer?: ReactNode;
}

/** The date, time and service of an appointment or a class, for staff and for visitors. */
export function TimeHero({ appointment, timezone, currency, badge, footer }: TimeHeroProps) {
  const start = getLocalTime(appointment.start_at, timezone);
  return (
    <HeroCard label={formatDate(start.date, 'long')} badge={badge} footer={footer}>
      <Stack>
        <AppText variant="display" color="onHero">
          {formatMinute(start.minute)}–{formatTime(appointment.end_at, timezone)}
        </AppText>
        <AppText color="onHeroVariant">
          {joinDetails(appointment.service_name, formatMoney(appointment.price, currency))}
        </AppText>
      </Stack>
    </HeroCard>
  );
}
