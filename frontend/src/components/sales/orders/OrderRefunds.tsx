import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatDeduction } from '../../../utils/sales/orders';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { ListRow, RowGroup, Section } from '../../ui';

export function OrderRefunds({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { currency, timezone } = useBranch();
  if (order.refunds.length === 0) {
    return null;
  }
  return (
    <Section title={t('sales.refund.list')}>
      <RowGroup>
        {order.refunds.map(({ id, reason, amount, tender, actor_name, created_at }) => (
          <ListRow
            key={id}
            title={reason || t('sales.reasonErased')}
            subtitle={joinDetails(
              formatDateTime(created_at, timezone),
              t(`sales.tenders.${tender}`),
              actor_name,
            )}
            value={isPositiveAmount(amount) ? formatDeduction(amount, currency) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
