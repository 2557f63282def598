import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createChangeBatcher } from './invalidation';

let queryClient, batcher;

function observeQuery(topic, branchId, queryFn = jest.fn(async () => 'data')) {
  const queryKey = [{ tags: [topic], path: { branch_id: branchId } }];
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  return queryFn;
}

async function applyChanges(...changes) {
  changes.forEach(batcher.addChange);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  batcher = createChangeBatcher(queryClient);
});

test('a burst of changes causes one refetch', async () => {
  const fetchHome = observeQuery('home', 'central');

  await applyChanges(...Array(20).fill({ topic: 'appointments', branchId: 'central' }), {
    topic: 'catalog',
    branchId: 'central',
  });

  expect(fetchHome).toHaveBeenCalledTimes(2);
});

test('a change at another branch causes no refetch', async () => {
  const fetchSchedule = observeQuery('appointments', 'central');

  await applyChanges({ topic: 'appointments', branchId: 'riverside' });

  expect(fetchSchedule).toHaveBeenCalledTimes(1);
});

test('a query without a branch is refetched for any branch', async () => {
  const fetchUnreadSummary = observeQuery('notifications', undefined);

  await applyChanges({ topic: 'notifications', branchId: 'riverside' });

  expect(fetchUnreadSummary).toHaveBeenCalledTimes(2);
});

test('a first load that started before the change is restarted', async () => {
  const fetchSchedule = observeQuery(
    'appointments',
    'central',
    jest.fn(() => new Promise(() => {})),
  );

  await applyChanges({ topic: 'appointments', branchId: 'central' });

  expect(fetchSchedule).toHaveBeenCalledTimes(2);
});
