import { z } from 'zod/v3';

import type { LeaveSubmission } from '../../api/generated';
import { zLeaveSubmission, zPartOfDay } from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import type { DateRange } from '../dateRange';
import { getInstant, MINUTES_PER_DAY } from '../time';

const DEFAULT_PART_OF_DAY = { start_minute: 9 * 60, end_minute: 13 * 60 };

export const leavePeriodSchema = z
  .object({
    isAllDay: z.boolean(),
    dates: zLeaveSubmission.pick({ first_date: true, last_date: true }),
    hours: zPartOfDay,
  })
  .refine(
    ({ isAllDay, hours }) => isAllDay || hours.start_minute < hours.end_minute,
    () => ({
      path: ['hours', 'end_minute'],
      message: i18n.t('errors.period_end_before_start'),
    }),
  );

export type LeavePeriodValues = z.infer<typeof leavePeriodSchema>;

export function buildDefaultPeriod(dates: DateRange): LeavePeriodValues {
  return { isAllDay: true, dates, hours: DEFAULT_PART_OF_DAY };
}

export function buildPeriodFields({
  isAllDay,
  dates,
  hours,
}: LeavePeriodValues): DateRange & Pick<LeaveSubmission, 'part_of_day'> {
  return isAllDay ? dates : { ...dates, last_date: dates.first_date, part_of_day: hours };
}

export function getPeriodInstants(
  period: LeavePeriodValues,
  timezone: string,
): { start_at: string; end_at: string } {
  const { first_date, last_date, part_of_day } = buildPeriodFields(period);
  return {
    start_at: getInstant(first_date, part_of_day?.start_minute ?? 0, timezone),
    end_at: getInstant(last_date, part_of_day?.end_minute ?? MINUTES_PER_DAY, timezone),
  };
}
