import type { PrepaidKind, ProductResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatMoney } from '../../../utils/money';
import { formatProductTerms } from '../../../utils/sales/prepaid';
import { type FilledIconName, ListRow } from '../../ui';

export const PREPAID_ICONS: Record<PrepaidKind, FilledIconName> = {
  program: 'ribbon',
  ticket: 'ticket',
};

export function ProductRow({ product, onPress }: { product: ProductResponse; onPress?(): void }) {
  const { currency } = useBranch();
  return (
    <ListRow
      title={product.name}
      subtitle={formatProductTerms(product)}
      value={formatMoney(product.price, currency)}
      onPress={onPress}
    />
  );
}
