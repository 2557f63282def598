import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceRow } from './BalanceRow';
import { type PrepaidTabProps, SalesListTab } from './SalesListTab';
import { BalanceState, OrderStatus } from '../../../api/generated';
import {
  listBalancesInfiniteOptions,
  listOrdersInfiniteOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { OrderRow } from '../OrderRow';

export function BalancesTab({ kind, header }: PrepaidTabProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const [state, setState] = useState<BalanceState>();
  // Only a program can be suspended.
  const states = Object.values(BalanceState).filter(
    (value) => kind === 'program' || value !== 'suspended',
  );
  const query = usePagedQuery(
    listBalancesInfiniteOptions({ path, query: { kind, states: state && [state] } }),
  );
  return (
    <SalesListTab
      kind={kind}
      header={header}
      query={query}
      renderRow={(balance) => <BalanceRow balance={balance} />}
      filterOptions={states.map((value) => ({
        value,
        label: t(`prepaid.states.${value}`),
      }))}
      filter={state}
      onChangeFilter={setState}
    />
  );
}

export function OrdersTab({ kind, header }: PrepaidTabProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const [status, setStatus] = useState<OrderStatus>();
  const query = usePagedQuery(listOrdersInfiniteOptions({ path, query: { kind, status } }));
  return (
    <SalesListTab
      kind={kind}
      header={header}
      query={query}
      renderRow={(order) => <OrderRow order={order} />}
      filterOptions={Object.values(OrderStatus).map((value) => ({
        value,
        label: t(`sales.statuses.${value}`),
      }))}
      filter={status}
      onChangeFilter={setStatus}
    />
  );
}
