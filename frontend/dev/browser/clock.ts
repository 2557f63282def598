import type { Clock } from '../../src/adapters/types';

/** End-to-end tests fix the time by storing an ISO instant under this key. */
const FIXED_TIME_KEY = 'dev.time';

export const clock: Clock = {
  getNow: () => new Date(localStorage.getItem(FIXED_TIME_KEY) ?? Date.now()),
};
