import type { OrderDetail } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatMoney } from '../../../utils/money';
import { formatDeduction, formatDiscountLabel, formatLineName } from '../../../utils/sales/orders';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { ListRow, RowGroup } from '../../ui';

export function OrderLines({ order }: { order: OrderDetail }) {
  const { currency } = useBranch();
  return (
    <RowGroup>
      {order.lines.map((line, index) => (
        <ListRow
          key={index}
          title={formatLineName(line)}
          value={formatMoney(line.amount, currency)}
        />
      ))}
      {isPositiveAmount(order.discount) && (
        <ListRow
          title={formatDiscountLabel(order.discount_percent)}
          value={formatDeduction(order.discount, currency)}
        />
      )}
    </RowGroup>
  );
}
