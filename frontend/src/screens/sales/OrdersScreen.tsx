import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../../api/generated';
import {
  listOrdersInfiniteOptions,
  listOrderStaffOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { OrdersExportButton } from '../../components/exports/ExportButtons';
import { OrderRow } from '../../components/sales/OrderRow';
import { OrderFilterSheet } from '../../components/sales/orders/OrderFilterSheet';
import { RevenueCard } from '../../components/sales/orders/RevenueCard';
import {
  EmptyState,
  FilterBar,
  IconButton,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDaySections } from '../../hooks/useDaySections';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDateRange } from '../../utils/dateRange';
import {
  buildOrderQuery,
  getFilterDateRange,
  isOrderFilterActive,
  type OrderFilter,
} from '../../utils/sales/orderFilter';
import { joinDetails } from '../../utils/text';

export function OrdersScreen({ route }: StaticScreenProps<OrderFilter | undefined>) {
  const { t } = useTranslation();
  const { path, report_groups } = useBranch();
  const [filter, setFilter] = useState(route.params ?? {});
  const [isFiltering, setIsFiltering] = useState(false);
  const query = usePagedQuery(listOrdersInfiniteOptions({ path, query: buildOrderQuery(filter) }));
  const { data: staff = [] } = useQuery({
    ...listOrderStaffOptions({ path }),
    enabled: isFiltering || filter.staffId !== undefined,
  });
  const buildSections = useDaySections((order: OrderSummary) => order.effective_at);

  const isFiltered = isOrderFilterActive(filter);
  const dateRange = getFilterDateRange(filter);
  // The branch's revenue would not add up with a list that is narrowed by anything but dates.
  const hasRevenue =
    report_groups.includes('revenue') &&
    !isOrderFilterActive({ ...filter, firstDate: undefined, lastDate: undefined });
  const summary = joinDetails(
    filter.status && t(`sales.statuses.${filter.status}`),
    filter.kind && t(`sales.filter.kinds.${filter.kind}`),
    filter.tender && t(`sales.tenders.${filter.tender}`),
    filter.customerId && (filter.customerName ?? t('sales.filter.oneCustomer')),
    staff.find(({ id }) => id === filter.staffId)?.name,
    dateRange && formatDateRange(dateRange),
  );
  const clearFilter = () => setFilter({});
  const headerActions = (
    <Row>
      <OrdersExportButton filter={filter} />
      <IconButton
        icon="options-outline"
        label={t('sales.filter.title')}
        onPress={() => setIsFiltering(true)}
      />
    </Row>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('sales.orders.title')} action={headerActions} />}
      query={query}
      isScrollable={false}
    >
      {isFiltered && <FilterBar summary={summary} onClear={clearFilter} />}
      <PagedList
        query={query}
        header={hasRevenue ? <RevenueCard range={dateRange} /> : undefined}
        buildSections={buildSections}
        renderRow={(order) => <OrderRow order={order} hasDate={false} />}
        emptyState={isFiltered ? <NoMatchingOrders onClearFilter={clearFilter} /> : <NoOrders />}
      />
      {isFiltering && (
        <OrderFilterSheet
          filter={filter}
          staff={staff}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

function NoMatchingOrders({ onClearFilter }: { onClearFilter(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="telescope"
      title={t('common.states.noResultsTitle')}
      message={t('sales.filter.noResults')}
      action={{ label: t('sales.filter.showAll'), onPress: onClearFilter }}
    />
  );
}

function NoOrders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkoutAction = {
    label: t('sales.orders.emptyAction'),
    onPress: () => navigation.navigate('UnpaidVisits', undefined, { pop: true }),
  };
  return (
    <EmptyState
      illustration="receipt"
      title={t('sales.orders.emptyTitle')}
      message={t('sales.orders.emptyMessage')}
      action={useBranch().hasModule('appointments') ? checkoutAction : undefined}
    />
  );
}
