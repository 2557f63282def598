import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderStatus, OrderSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import type { Tone } from '../../theme';
import { formatOrderCost, formatOrderStatus } from '../../utils/sales/orders';
import { joinDetails } from '../../utils/text';
import { formatDateTime, formatTime } from '../../utils/time';
import { AppText, ListRow, Stack, StatusPill } from '../ui';

const statusTones: Record<OrderStatus, Tone> = {
  open: 'warning',
  paid: 'success',
  void: 'neutral',
  refunded: 'error',
};

export function OrderStatusPill({ order }: { order: OrderSummary }) {
  return <StatusPill tone={statusTones[order.status]} label={formatOrderStatus(order)} />;
}

interface OrderRowProps {
  order: OrderSummary;
  /** False in a list of one customer's orders. */
  hasCustomer?: boolean;
  /** False below a title that names the day. */
  hasDate?: boolean;
}

export function OrderRow({ order, hasCustomer = true, hasDate = true }: OrderRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, timezone } = useBranch();
  const time = hasDate
    ? formatDateTime(order.effective_at, timezone, 'dayMonth')
    : formatTime(order.effective_at, timezone);

  return (
    <ListRow
      title={hasCustomer ? order.customer_name : order.title}
      subtitle={joinDetails(time, hasCustomer && order.title)}
      trailing={
        <Stack align="flex-end">
          <AppText weight="semiBold" style={order.status === 'void' && styles.voidAmount}>
            {formatOrderCost(order, currency)}
          </AppText>
          {order.status === 'paid' && order.tender ? (
            <AppText variant="small" color="onSurfaceVariant">
              {t(`sales.tenders.${order.tender}`)}
            </AppText>
          ) : (
            <OrderStatusPill order={order} />
          )}
        </Stack>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

const styles = StyleSheet.create({
  voidAmount: { textDecorationLine: 'line-through' },
});
