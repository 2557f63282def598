/** Reads the keys of the generated queries. */
import { partialMatchKey, type Query } from '@tanstack/react-query';

import type { Topic } from './generated';
import type * as operations from './generated/sdk.gen';

type KeyedQuery = Pick<Query, 'queryKey'>;

export function hasTopic({ queryKey }: KeyedQuery, topic: Topic): boolean {
  return partialMatchKey(queryKey, [{ tags: [topic] }]);
}

export function hasOperation(
  { queryKey }: KeyedQuery,
  operation: keyof typeof operations,
): boolean {
  return partialMatchKey(queryKey, [{ _id: operation }]);
}

export function getBranchId({ queryKey }: KeyedQuery): string | undefined {
  return (queryKey[0] as { path?: { branch_id?: string } }).path?.branch_id;
}

export function isCustomerQuery({ queryKey }: KeyedQuery, customerId: string): boolean {
  const parameters = { customer_id: customerId };
  return (
    partialMatchKey(queryKey, [{ path: parameters }]) ||
    partialMatchKey(queryKey, [{ query: parameters }])
  );
}
