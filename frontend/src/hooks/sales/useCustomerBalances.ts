import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePrepaidAccess } from './usePrepaidAccess';
import { useServiceCoverage } from './useServiceCoverage';
import type { BalanceState } from '../../api/generated';
import { listBalancesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { USABLE_STATES } from '../../utils/sales/prepaid';

const MAX_PAGE_SIZE = 200;

export function useCustomerBalances(customerId: string | undefined, states: BalanceState[]) {
  const { path } = useBranch();
  const { canReadBalances } = usePrepaidAccess();
  return useQuery({
    ...listBalancesOptions({
      path,
      query: { customer_id: customerId, states, limit: MAX_PAGE_SIZE },
    }),
    enabled: canReadBalances && customerId !== undefined,
    select: (page) => page.items,
  });
}

/** Returns a text such as "4 sessions left", or undefined if no balance can pay for the service. */
export function useSessionsLeftText(
  customerId: string | undefined,
  serviceId: string | null,
): string | undefined {
  const { t } = useTranslation();
  const { enabledKinds } = usePrepaidAccess();
  const coversService = useServiceCoverage();
  const { data: balances = [] } = useCustomerBalances(customerId, USABLE_STATES);
  const count = balances
    .filter(
      (balance) =>
        enabledKinds.includes(balance.kind) &&
        (serviceId === null || coversService(balance, serviceId)),
    )
    .reduce((sum, balance) => sum + balance.uses_left, 0);
  return count > 0 ? t('prepaid.balance.sessionsLeft', { count }) : undefined;
}
