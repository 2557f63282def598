import type { Query, QueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';

import { Topic } from './generated';
import { getBranchId, hasTopic } from './queryKeys';

const BATCH_DELAY_MS = 150;
const MAX_BATCH_DELAY_MS = 1500;

/** For a change to a topic, by a mutation or an event: the other topics that it outdates. */
const dependentTopics: Record<Topic, Topic[]> = {
  account: Object.values(Topic),
  appointments: ['customers', 'home', 'sales', 'reports'],
  availability: ['appointments'],
  catalog: ['appointments', 'home', 'sales'],
  customers: ['appointments', 'home', 'sales', 'messaging'],
  employees: ['account', 'appointments', 'attendance', 'clock', 'customers', 'home', 'payroll'],
  contracts: [],
  photos: [],
  attendance: ['appointments', 'clock', 'home', 'payroll', 'reports'],
  clock: ['attendance', 'home', 'payroll', 'reports'],
  payroll: ['attendance', 'home'],
  home: [],
  messaging: [],
  notifications: [],
  reports: [],
  sales: ['appointments', 'customers', 'home', 'reports'],
};

/** Without `branchId`, the change applies to every branch. */
interface Change {
  topic: Topic;
  branchId?: string;
}

function isOutdatedBy(query: Query, { topic, branchId }: Change): boolean {
  const queryBranchId = getBranchId(query);
  if (branchId && queryBranchId && branchId !== queryBranchId) {
    return false;
  }
  return [topic, ...dependentTopics[topic]].some((outdatedTopic) => hasTopic(query, outdatedTopic));
}

export function invalidateTopic(queryClient: QueryClient, topic: Topic): void {
  void queryClient.invalidateQueries({ predicate: (query) => isOutdatedBy(query, { topic }) });
}

/** Collects the changes that the server reports, so that a burst refetches each query once. */
export function createChangeBatcher(queryClient: QueryClient) {
  const pendingChanges: Change[] = [];

  async function applyChanges(): Promise<void> {
    const changes = pendingChanges.splice(0);
    const predicate = (query: Query) => changes.some((change) => isOutdatedBy(query, change));
    // Invalidation restarts a refetch but not a first load, whose response may predate the change.
    await queryClient.cancelQueries({
      type: 'active',
      predicate: (query) => query.state.data === undefined && predicate(query),
    });
    await queryClient.invalidateQueries({ predicate });
  }
  const scheduleChanges = debounce(applyChanges, BATCH_DELAY_MS, { maxWait: MAX_BATCH_DELAY_MS });

  return {
    addChange(change: Change): void {
      pendingChanges.push(change);
      void scheduleChanges();
    },
    cancel: scheduleChanges.cancel,
  };
}
