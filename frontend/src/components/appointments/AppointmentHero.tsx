import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { HeroPerson, IconButton } from '../ui';
import { TimeHero } from './TimeHero';

export function AppointmentHero({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const { timezone, currency } = useBranch();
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
    <TimeHero appointment={appointment} timezone={timezone} currency={currency} footer={customer} />
  );
}
