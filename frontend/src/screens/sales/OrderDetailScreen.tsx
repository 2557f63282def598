import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PaymentBanner, PaymentFooter } from '../../components/sales/checkout/PaymentConfirmation';
import { OrderActions } from '../../components/sales/orders/OrderActions';
import { OrderFacts } from '../../components/sales/orders/OrderFacts';
import { OrderHero } from '../../components/sales/orders/OrderHero';
import { OrderLines } from '../../components/sales/orders/OrderLines';
import { OrderLinks } from '../../components/sales/orders/OrderLinks';
import { OrderRefunds } from '../../components/sales/orders/OrderRefunds';
import {
  Banner,
  BlockSkeleton,
  Button,
  getCurrentData,
  PendingScreen,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useOrder } from '../../hooks/sales/useOrder';
import { orderKindModules } from '../../utils/sales/orders';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/time';

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ orderId: string; isAfterCheckout?: boolean }>) {
  const { orderId, isAfterCheckout } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, hasModule } = useBranch();
  const query = useOrder(orderId);
  const title = t('sales.order.title');

  const order = getCurrentData(query);
  if (!order) {
    return (
      <PendingScreen
        title={title}
        query={query}
        skeleton={<BlockSkeleton heights={[204, 104, 104]} />}
      />
    );
  }

  const payButton = order.status === 'open' && hasModule(orderKindModules[order.kind]) && (
    <Button
      label={t('sales.order.pay')}
      onPress={() => navigation.dispatch(StackActions.replace('Checkout', { orderId }))}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={isAfterCheckout ? <PaymentFooter order={order} /> : payButton}
      query={query}
    >
      {isAfterCheckout && <PaymentBanner order={order} />}
      {order.voided_at && (
        <Banner
          tone="neutral"
          icon="ban-outline"
          title={joinDetails(
            t('sales.voidedAt', { when: formatDateTime(order.voided_at, timezone) }),
            order.voided_by_name,
          )}
          message={order.void_reason ?? t('appointments.detail.cancelled')}
        />
      )}
      <OrderHero order={order} />
      <OrderActions order={order} />
      <OrderLines order={order} />
      <OrderLinks order={order} />
      <OrderFacts order={order} />
      <OrderRefunds order={order} />
    </Screen>
  );
}
