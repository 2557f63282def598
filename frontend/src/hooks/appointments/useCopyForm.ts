import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { CopyResponse } from '../../api/generated';
import {
  copyAppointmentsMutation,
  previewCopiesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zCopyRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { describeUnexpectedSkips } from '../../utils/appointments/copies';
import { shiftDate } from '../../utils/time';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

export const COPY_MUTATION_KEY = ['copyAppointments'];

const weekCountSchema = zCopyRequest.shape.week_count.unwrap().unwrap();

export const MAX_WEEK_COUNT = weekCountSchema.maxValue ?? Infinity;

const copySchema = z.object({
  mode: z.enum(['date', 'weekly']),
  target_date: z.string(),
  week_count: weekCountSchema,
});

function getTarget({ mode, target_date, week_count }: Partial<z.infer<typeof copySchema>>) {
  return mode === 'date' ? { target_date } : { week_count };
}

/** Where to copy the appointments, with a preview that follows each change. */
export function useCopyForm(appointment_ids: string[], onCopied: () => void) {
  const { t } = useTranslation();
  const { path, timezone } = useBranch();
  const { showToast } = useFeedback();
  const idempotency_key = useIdempotencyKey();
  const copying = useMutation({ ...copyAppointmentsMutation(), mutationKey: COPY_MUTATION_KEY });

  const { control, submission } = useAppForm({
    schema: copySchema,
    defaultValues: {
      mode: 'weekly',
      target_date: shiftDate(useToday(), { days: 1 }),
      week_count: 1,
    },
    async onSubmit(values) {
      const body = { appointment_ids, idempotency_key, ...getTarget(values) };
      reportResult(await copying.mutateAsync({ path, body }));
      onCopied();
    },
  });

  const target = getTarget(useWatch({ control }));
  const previewQuery = useQuery({
    ...previewCopiesOptions({ path, query: { appointment_ids, ...target } }),
    // Once the copies exist, a new preview would show each as conflicting with itself.
    enabled: !copying.isPending && !copying.isSuccess,
    placeholderData: keepPreviousData,
    // Offline, a paused query would keep showing the preview of the previous target.
    networkMode: 'always',
    gcTime: 0,
  });

  function reportResult({ created_count, skipped_copies }: CopyResponse): void {
    const skippedCount = skipped_copies.length;
    const unexpectedSkips = previewQuery.data
      ? describeUnexpectedSkips(previewQuery.data, skipped_copies, timezone)
      : '';
    showToast({
      title: t(`schedule.copy.${skippedCount > 0 ? 'createdAndSkipped' : 'created'}`, {
        count: created_count,
        skippedCount,
      }),
      message: unexpectedSkips,
      isError: unexpectedSkips !== '',
    });
  }

  return { control, submission, previewQuery };
}
