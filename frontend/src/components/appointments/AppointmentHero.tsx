import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { usePhoneCall } from '../../hooks/customers/usePhoneCall';
import { useSessionsLeftText } from '../../hooks/sales/useCustomerBalances';
import { joinDetails } from '../../utils/text';
import { HeroPerson, IconButton } from '../ui';
import { AppointmentStatusPill } from './AppointmentRow';
import { TimeHero } from './TimeHero';

export function AppointmentHero({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, currency, hasPermission } = useBranch();
  const startCall = usePhoneCall();
  const { customer_id: customerId, customer_name: name, customer_phone: phone } = appointment;
  const sessionsLeftText = useSessionsLeftText(customerId, appointment.service_id);
  const visitCountText = t('appointments.detail.visitCount', {
    count: appointment.customer_visit_count,
  });
  const openProfile = () => navigation.navigate('CustomerDetail', { customerId });
  const canOpenProfile = hasPermission('customers_own');

  const customer = (
    <HeroPerson
      name={name}
      description={joinDetails(visitCountText, sessionsLeftText)}
      hasChevron={canOpenProfile}
      onPress={canOpenProfile ? openProfile : undefined}
    >
      {phone && (
        <IconButton
          icon="call-outline"
          color="onHero"
          label={t('appointments.detail.call', { name })}
          onPress={() => startCall(phone)}
        />
      )}
    </HeroPerson>
  );

  return (
    <TimeHero
      appointment={appointment}
      timezone={timezone}
      currency={currency}
      badge={<AppointmentStatusPill status={appointment.status} />}
      footer={customer}
    />
  );
}
