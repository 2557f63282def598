import type { ClassSessionSummary } from '../../api/generated';

export type ClassState = 'open' | 'full' | 'ended' | 'cancelled';

export function isClassFull({ booked_count, capacity }: ClassSessionSummary): boolean {
  return booked_count >= capacity;
}

export function getClassState(classSession: ClassSessionSummary, now: Date): ClassState {
  if (classSession.is_cancelled) {
    return 'cancelled';
  }
  if (new Date(classSession.end_at) <= now) {
    return 'ended';
  }
  return isClassFull(classSession) ? 'full' : 'open';
}
