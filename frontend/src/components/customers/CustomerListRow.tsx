import type { CustomerSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatPhone } from '../../utils/phone';
import { Avatar, ListRow } from '../ui';

interface CustomerListRowProps {
  customer: CustomerSummary;
  hasChevron?: boolean;
  onSelect?(customer: CustomerSummary): void;
}

export function CustomerListRow({ customer, hasChevron, onSelect }: CustomerListRowProps) {
  const { brand } = useBranch();
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={customer.phone ? formatPhone(customer.phone, brand.phone_region) : undefined}
      hasChevron={hasChevron}
      onPress={onSelect && (() => onSelect(customer))}
    />
  );
}
