import { useQuery } from '@tanstack/react-query';

import type { CheckoutDraft, GetCheckoutDraftData } from '../../api/generated';
import { getCheckoutDraftOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

export type CheckoutParams =
  | { appointmentId: string; balanceId?: string }
  | { orderId: string }
  | { customerId: string; productId: string };

export type CheckoutTarget = NonNullable<GetCheckoutDraftData['query']>;

export function buildCheckoutTarget(params: CheckoutParams): CheckoutTarget {
  if ('appointmentId' in params) {
    return { appointment_id: params.appointmentId };
  }
  if ('orderId' in params) {
    return { order_id: params.orderId };
  }
  return { customer_id: params.customerId, product_id: params.productId };
}

/** Preselects the balance that the checkout was opened from, if it can pay for the order. */
export function preselectBalance(draft: CheckoutDraft, params: CheckoutParams): CheckoutDraft {
  const balance = draft.balances.find(({ id }) => 'balanceId' in params && id === params.balanceId);
  return balance ? { ...draft, preselected_balance_id: balance.id } : draft;
}

/** Loads once and then only on `refetch`, so that no price changes just before a tap. */
export function useCheckoutDraft(target: CheckoutTarget) {
  return useQuery({
    ...getCheckoutDraftOptions({ path: useBranch().path, query: target }),
    enabled: (query) => query.state.data === undefined,
    gcTime: 0,
  });
}
