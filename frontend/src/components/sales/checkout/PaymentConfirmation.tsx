/** The parts that an invoice or an order shows straight after its checkout. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { useToday } from '../../../hooks/useNow';
import { formatMoney } from '../../../utils/money';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { shiftDate } from '../../../utils/time';
import { AppointmentEditorSheet } from '../../appointments/editor/AppointmentEditorSheet';
import { Banner, Button, Row } from '../../ui';

export function PaymentBanner({ order: { status, tender, change } }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  if (status !== 'paid' || tender === null) {
    return null;
  }
  const title =
    change && isPositiveAmount(change)
      ? t('sales.confirmation.cashWithChange', { change: formatMoney(change, currency) })
      : t(`sales.confirmation.${tender}`);
  return <Banner tone="success" title={title} />;
}

export function PaymentFooter({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse } = useBranch();
  const today = useToday();
  const [isBooking, setIsBooking] = useState(false);

  const customer = { id: order.customer_id, name: order.customer_name };
  const sameVisitNextWeek = {
    customer,
    service_id: order.lines[0]?.service_id ?? null,
    staff_id: order.staff_id,
    date: shiftDate(today, { weeks: 1 }),
  };

  return (
    <Row gap="sm">
      {canUse('appointments_own', 'appointments') && (
        <Button
          variant="secondary"
          label={t('sales.confirmation.bookNext')}
          isFlexible
          onPress={() => setIsBooking(true)}
        />
      )}
      <Button label={t('common.actions.done')} isFlexible onPress={navigation.goBack} />
      {isBooking && (
        <AppointmentEditorSheet
          mode="new"
          draft={order.kind === 'appointment' ? sameVisitNextWeek : { customer }}
          onClose={() => setIsBooking(false)}
        />
      )}
    </Row>
  );
}
