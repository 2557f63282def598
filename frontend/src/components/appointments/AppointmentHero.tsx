import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDate, formatMinute, formatTime, getLocalTime } from '../../utils/time';
import { AppText, HeroCard, HeroPerson, IconButton, Stack } from '../ui';
import { AppointmentStatusPill } from './AppointmentRow';

export function AppointmentHero({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const { timezone, currency } = useBranch();
  const start = getLocalTime(appointment.start_at, timezone);
  const { customer_name: name, customer_phone: phone } = appointment;

  const customer = (
    <HeroPerson
      name={name}
      description={t('appointments.detail.visitCount', { count: appointment.customer_visit_count })}
    >
      {phone && (
        <IconButton
          icon="call-outline"
          color="onHero"
          label={t('appointments.detail.call', { name })}
          onPress={() => openURL(`tel:${phone}`)}
        />
      )}
    </HeroPerson>
  );

  return (
    <HeroCard
      label={formatDate(start.date, 'long')}
      badge={<AppointmentStatusPill status={appointment.status} />}
      footer={customer}
    >
      <Stack>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.15}>
          {formatMinute(start.minute)}–{formatTime(appointment.end_at, timezone)}
        </AppText>
        <AppText color="onHeroVariant">
          {joinDetails(appointment.service_name, formatMoney(appointment.price, currency))}
        </AppText>
      </Stack>
    </HeroCard>
  );
}
