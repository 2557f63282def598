/** Keeps loaded data across restarts, for use offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { Topic } from './generated';
import { getBranchId, hasOperation, hasTopic } from './queryKeys';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

// Android reads at most 2 MB from one entry, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTERS = 600_000;

const OFFLINE_TOPICS: Topic[] = [
  'account',
  'appointments',
  'catalog',
  'clock',
  'customers',
  'home',
  'notifications',
];

// Parts of a customer's profile. The rest of their topic, such as a checkout, needs a connection.
const OFFLINE_OPERATIONS = ['getBalance', 'listBalances', 'listOrders'] as const;

/** No screen opens without the account, and nobody can punch without the clock. */
function isEssential(query: Parameters<typeof hasTopic>[0]): boolean {
  return hasTopic(query, 'account') || hasTopic(query, 'clock');
}

/** Serializes the essential queries, and then the newest ones that fit. */
export function serializeCache(client: PersistedClient): string {
  const byPriority = [...client.clientState.queries].sort(
    (first, second) =>
      Number(isEssential(second)) - Number(isEssential(first)) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of byPriority) {
    // A stored axios error would hold the request's Authorization header.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const storedQuery = { ...query, state };
    characterCount += JSON.stringify(storedQuery).length;
    if (characterCount > MAX_STORED_CHARACTERS) {
      break;
    }
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'foyer.cache',
    serialize: serializeCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // The default would drop a query as soon as one refetch fails.
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined &&
      (OFFLINE_TOPICS.some((topic) => hasTopic(query, topic)) ||
        OFFLINE_OPERATIONS.some((operation) => hasOperation(query, operation))),
  },
};

/** Drops what was loaded from `branchIds`, in memory and, through the persister, in storage. */
export function removeBranchData(queryClient: QueryClient, branchIds: string[]): void {
  queryClient.removeQueries({
    predicate: (query) => branchIds.some((branchId) => branchId === getBranchId(query)),
  });
  // The inbox mixes all branches.
  void queryClient.resetQueries({ predicate: (query) => hasTopic(query, 'notifications') });
}

/** Drops the queries that no mounted screen uses, except for the essential ones. */
export function removeInactiveQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ type: 'inactive', predicate: (query) => !isEssential(query) });
}

/** The session and queued punches are stored elsewhere, and stay. */
export async function deleteStoredCache(): Promise<void> {
  await persistOptions.persister.removeClient();
}
