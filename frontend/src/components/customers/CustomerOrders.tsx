import { useTranslation } from 'react-i18next';

import type { CustomerListTabProps } from './CustomerVisits';
import { listOrdersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildMonthSections } from '../../utils/monthSections';
import { OrderRow } from '../sales/OrderRow';
import { EmptyState, PagedList } from '../ui';

export function CustomerOrders({ customerId, header }: CustomerListTabProps) {
  const { t } = useTranslation();
  const { path, branch, timezone } = useBranch();
  const query = usePagedQuery(
    listOrdersInfiniteOptions({ path, query: { customer_id: customerId } }),
  );

  return (
    <PagedList
      query={query}
      header={header}
      buildSections={(orders) =>
        buildMonthSections(orders, (order) => order.effective_at, timezone)
      }
      renderRow={(order) => <OrderRow order={order} hasCustomer={false} />}
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t('customers.orders.emptyTitle')}
          message={t('customers.orders.emptyMessage', { branch: branch.name })}
        />
      }
    />
  );
}
