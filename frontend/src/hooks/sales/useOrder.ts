import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { OrderDetail } from '../../api/generated';
import { getOrderOptions, getOrderQueryKey } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

export function useOrder(orderId: string) {
  return useQuery(getOrderOptions({ path: { ...useBranch().path, order_id: orderId } }));
}

/** Returns a mutation's `onSuccess`, which shows the order in its response without a refetch. */
export function useStoreOrder(): (order: OrderDetail) => void {
  const queryClient = useQueryClient();
  const { path } = useBranch();
  return (order) => {
    queryClient.setQueryData(getOrderQueryKey({ path: { ...path, order_id: order.id } }), order);
  };
}
