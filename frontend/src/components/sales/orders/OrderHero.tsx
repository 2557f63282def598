import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatMoney } from '../../../utils/money';
import { formatOrderCost } from '../../../utils/sales/orders';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { AppText, HeroCard, HeroPerson, Stack } from '../../ui';
import { OrderStatusPill } from '../OrderRow';

export function OrderHero({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, timezone, hasPermission } = useBranch();
  const openProfile = () =>
    navigation.navigate('CustomerDetail', { customerId: order.customer_id });
  const payment = joinDetails(
    order.tender && t(`sales.tenders.${order.tender}`),
    isPositiveAmount(order.refunded_total) &&
      t('sales.refund.total', { amount: formatMoney(order.refunded_total, currency) }),
  );

  return (
    <HeroCard
      label={formatDateTime(order.effective_at, timezone, 'dayMonthYear')}
      badge={<OrderStatusPill order={order} />}
      footer={
        <HeroPerson
          name={order.customer_name}
          description={t(`sales.orderKinds.${order.kind}`)}
          onPress={hasPermission('customers_own') ? openProfile : undefined}
        />
      }
    >
      <Stack>
        <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatOrderCost(order, currency)}
        </AppText>
        {payment !== '' && <AppText color="onHeroVariant">{payment}</AppText>}
      </Stack>
    </HeroCard>
  );
}
