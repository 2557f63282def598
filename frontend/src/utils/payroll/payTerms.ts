import type { PayTermsRequest, PayTermsResponse } from '../../api/generated';
import { shiftMonth } from '../time';

const EMPTY_TERMS: PayTermsRequest = {
  monthly_salary: '',
  hourly_overtime_rate: '',
  working_weekdays: [1, 2, 3, 4, 5],
  minutes_per_day: 8 * 60,
};

/** The first terms start in `month`. A change starts after both `month` and the latest terms. */
export function buildNewTerms(latestTerms: PayTermsResponse | undefined, month: string) {
  if (!latestTerms) {
    return { ...EMPTY_TERMS, first_month: month };
  }
  const latestMonth = latestTerms.first_month > month ? latestTerms.first_month : month;
  return { ...latestTerms, first_month: shiftMonth(latestMonth, 1) };
}
