import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { type FailureCode, getFailure, isConnectionError } from './errors';
import type { Topic } from './generated';
import { getAccountQueryKey } from './generated/@tanstack/react-query.gen';
import { invalidateTopic } from './invalidation';
import { CACHE_LIFETIME_MS } from './persistence';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { topics: Topic[] };
  }
}

const STALE_TIME_MS = 15_000;

const OUTDATED_ACCESS_CODES: FailureCode[] = [
  'branch_access_denied',
  'module_disabled',
  'onboarding_required',
  'permission_denied',
];

export function createQueryClient(): QueryClient {
  function refreshOutdatedAccess(error: unknown): void {
    if (OUTDATED_ACCESS_CODES.includes(getFailure(error).code)) {
      void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() });
    }
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refreshOutdatedAccess }),
    mutationCache: new MutationCache({
      onError: refreshOutdatedAccess,
      // Also after a failure: a refusal often means that the screen was out of date.
      onSettled: (_data, _error, _variables, _result, mutation) =>
        mutation.meta?.topics.forEach((topic) => invalidateTopic(queryClient, topic)),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isConnectionError(error),
      },
      // By default an offline mutation would wait and then run later by itself.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
