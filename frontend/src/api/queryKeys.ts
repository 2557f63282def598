/** Reads the keys of the generated queries. */
import { partialMatchKey, type Query } from '@tanstack/react-query';

import type { Topic } from './generated';

type KeyedQuery = Pick<Query, 'queryKey'>;

export function hasTopic({ queryKey }: KeyedQuery, topic: Topic): boolean {
  return partialMatchKey(queryKey, [{ tags: [topic] }]);
}

export function getBranchId({ queryKey }: KeyedQuery): string | undefined {
  return (queryKey[0] as { path?: { branch_id?: string } }).path?.branch_id;
}
