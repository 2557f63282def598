import { useQuery } from '@tanstack/react-query';

import type { GetCheckoutDraftData } from '../../api/generated';
import { getCheckoutDraftOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

export type CheckoutParams =
  | { appointmentId: string }
  | { orderId: string }
  | { customerId: string; programId: string }
  | { customerId: string; ticketProductId: string };

export type CheckoutTarget = NonNullable<GetCheckoutDraftData['query']>;

export function buildCheckoutTarget(params: CheckoutParams): CheckoutTarget {
  if ('appointmentId' in params) {
    return { appointment_id: params.appointmentId };
  }
  if ('orderId' in params) {
    return { order_id: params.orderId };
  }
  return {
    customer_id: params.customerId,
    product_id: 'programId' in params ? params.programId : params.ticketProductId,
  };
}

/** Loads once and then only on `refetch`, so that no price changes just before a tap. */
export function useCheckoutDraft(target: CheckoutTarget) {
  return useQuery({
    ...getCheckoutDraftOptions({ path: useBranch().path, query: target }),
    enabled: (query) => query.state.data === undefined,
    gcTime: 0,
  });
}
