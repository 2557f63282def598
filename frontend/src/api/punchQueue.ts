/**
 * Punches that the server has not stored yet. They have their own storage key, so they outlast a
 * restart, a branch switch, a sign-out and the eviction of the query cache.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { type Failure, type FailureCode, getFailure } from './errors';
import { type ClockPunchRequest, getClock, recordPunch } from './generated';
import { invalidateTopic } from './invalidation';

const STORAGE_KEY = 'foyer.punchQueue';

/** These say nothing about the punch itself, so it stays pending. */
const TRANSIENT_FAILURE_CODES: FailureCode[] = [
  'database_unavailable',
  'internal_error',
  'no_connection',
  'rate_limited',
  'timeout',
  'unauthenticated',
];

export interface QueuedPunch extends ClockPunchRequest {
  userId: string;
  employeeId: string;
  branchId: string;
  /** Why the server refused it. Without one, the punch is pending. */
  refusal?: Failure;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that no update overwrites another. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

async function readQueue(): Promise<QueuedPunch[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

export const punchQueueOptions = queryOptions({
  queryKey: [STORAGE_KEY],
  queryFn: () => runExclusively(readQueue),
  networkMode: 'always',
});

/** Keyed by employee, not by branch, so that the clock still opens after an offline branch switch. */
export function buildClockOptions(employeeId: string, branchId: string) {
  return queryOptions({
    queryKey: [{ tags: ['clock'], employeeId }],
    queryFn: async ({ signal }) => (await getClock({ path: { branch_id: branchId }, signal })).data,
  });
}

/** Screens see the change only after it has been written. */
function updateQueue(
  queryClient: QueryClient,
  transform: (queue: QueuedPunch[]) => QueuedPunch[],
): Promise<void> {
  return runExclusively(async () => {
    const queue = transform(await readQueue());
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(queue));
    queryClient.setQueryData(punchQueueOptions.queryKey, queue);
  });
}

export function enqueuePunch(queryClient: QueryClient, punch: QueuedPunch): Promise<void> {
  return updateQueue(queryClient, (queue) => [...queue, punch]);
}

export function removeQueuedPunch(
  queryClient: QueryClient,
  { idempotency_key }: QueuedPunch,
): Promise<void> {
  return updateQueue(queryClient, (queue) =>
    queue.filter((punch) => punch.idempotency_key !== idempotency_key),
  );
}

/** An undefined `refusal` makes the punch pending again. */
export function setPunchRefusal(
  queryClient: QueryClient,
  { idempotency_key }: QueuedPunch,
  refusal: Failure | undefined,
): Promise<void> {
  return updateQueue(queryClient, (queue) =>
    queue.map((punch) =>
      punch.idempotency_key === idempotency_key ? { ...punch, refusal } : punch,
    ),
  );
}

/** Sends `punch`, and removes it once the server has it. Returns the refusal, if there is one. */
export async function sendQueuedPunch(
  queryClient: QueryClient,
  punch: QueuedPunch,
): Promise<Failure | undefined> {
  const { idempotency_key, kind, punched_at, employeeId, branchId } = punch;
  try {
    const { data: clock } = await recordPunch({
      path: { branch_id: branchId },
      body: { idempotency_key, kind, punched_at },
    });
    queryClient.setQueryData(buildClockOptions(employeeId, branchId).queryKey, clock);
    invalidateTopic(queryClient, 'clock');
    await removeQueuedPunch(queryClient, punch);
    return undefined;
  } catch (error) {
    const failure = getFailure(error);
    if (TRANSIENT_FAILURE_CODES.includes(failure.code)) {
      return undefined;
    }
    await setPunchRefusal(queryClient, punch, failure);
    return failure;
  }
}
