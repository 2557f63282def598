import { type BalanceSummary, PrepaidKind } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { isUsableBalance, PREPAID_ACCESS } from '../../utils/sales/prepaid';

/** What the user's roles and the branch's modules allow with programs and tickets. */
export function usePrepaidAccess() {
  const { canUse, hasModule, hasPermission } = useBranch();
  const enabledKinds = Object.values(PrepaidKind).filter((kind) =>
    hasModule(PREPAID_ACCESS[kind].module),
  );
  const canCheckOut = canUse('orders_checkout', 'checkout');
  const canReadBalances = enabledKinds.length > 0 && hasPermission('customers_own');

  return {
    enabledKinds,
    canReadBalances,
    canReadOrders: canCheckOut,
    canSell: canReadBalances && canCheckOut && hasPermission('orders_sell'),
    canEditProducts: hasPermission('programs_edit'),
    canOpenScreen: (kind: PrepaidKind) =>
      enabledKinds.includes(kind) && PREPAID_ACCESS[kind].permissions.some(hasPermission),
    canRedeem: (balance: BalanceSummary) =>
      isUsableBalance(balance) && canCheckOut && canUse('appointments_own', 'appointments'),
    canTransfer: (balance: BalanceSummary) =>
      isUsableBalance(balance) && balance.kind === 'ticket' && hasPermission('tickets_transfer'),
  };
}
