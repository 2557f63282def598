import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { requestLeaveMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zLeaveSubmission, zPartOfDay } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { i18n } from '../../i18n';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

const DEFAULT_PART_OF_DAY = { start_minute: 9 * 60, end_minute: 13 * 60 };

const leaveSchema = zLeaveSubmission
  .pick({ leave_type_id: true, reason: true })
  .extend({
    isAllDay: z.boolean(),
    dates: zLeaveSubmission.pick({ first_date: true, last_date: true }),
    hours: zPartOfDay,
  })
  .refine(({ isAllDay, hours }) => isAllDay || hours.start_minute < hours.end_minute, {
    path: ['hours', 'end_minute'],
    error: () => i18n.t('errors.period_end_before_start'),
  });

export function useLeaveForm(onSent: () => void) {
  const { path } = useBranch();
  const today = useToday();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(requestLeaveMutation());

  return useAppForm({
    schema: leaveSchema,
    defaultValues: {
      leave_type_id: '',
      reason: '',
      isAllDay: true,
      dates: { first_date: today, last_date: today },
      hours: DEFAULT_PART_OF_DAY,
    },
    async onSubmit({ isAllDay, dates, hours, ...values }) {
      const period = isAllDay
        ? dates
        : { ...dates, last_date: dates.first_date, part_of_day: hours };
      await creation.mutateAsync({
        path,
        body: { ...values, ...period, idempotency_key: idempotencyKey },
      });
      onSent();
    },
  });
}
