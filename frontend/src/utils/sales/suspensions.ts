import type { BalanceSummary } from '../../api/generated';
import { countDays, type DateRange } from '../dateRange';

type SuspensionFields = Pick<BalanceSummary, 'suspension_first_date' | 'suspension_last_date'>;

export function getSuspensionRange({
  suspension_first_date: first_date,
  suspension_last_date: last_date,
}: SuspensionFields): DateRange | undefined {
  return first_date && last_date ? { first_date, last_date } : undefined;
}

/** Counts the suspended days from `today` on, as the server does when a suspension is ended. */
export function countRemainingSuspensionDays(balance: SuspensionFields, today: string): number {
  const range = getSuspensionRange(balance);
  if (!range || range.last_date < today) {
    return 0;
  }
  return countDays(range.first_date < today ? { ...range, first_date: today } : range);
}
