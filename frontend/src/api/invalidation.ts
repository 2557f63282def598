import type { QueryClient } from '@tanstack/react-query';

import { Topic } from './generated';

/** For a change to a topic, by a mutation or an event: the other topics that it outdates. */
const dependentTopics: Record<Topic, Topic[]> = {
  account: Object.values(Topic),
  appointments: ['customers', 'home'],
  availability: ['appointments'],
  catalog: ['appointments', 'home'],
  customers: ['appointments', 'home'],
  employees: ['account', 'appointments', 'home'],
  home: [],
  notifications: [],
};

export function invalidateTopic(queryClient: QueryClient, topic: Topic): void {
  for (const outdatedTopic of new Set([topic, ...dependentTopics[topic]])) {
    void queryClient.invalidateQueries({ queryKey: [{ tags: [outdatedTopic] }] });
  }
}
