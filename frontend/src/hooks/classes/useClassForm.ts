import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { ClassSeriesResponse, ClassSessionSummary } from '../../api/generated';
import {
  createClassSessionsMutation,
  updateClassSessionMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zClassSessionCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { type ToastContent, useFeedback } from '../../contexts/FeedbackContext';
import { joinDetails } from '../../utils/text';
import { formatDate, getInstant, getLocalTime } from '../../utils/time';
import { buildEmptySlot, slotSchema } from '../appointments/slotSchema';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

const requestFields = zClassSessionCreateRequest.shape;

export const CAPACITY_RANGE = { min: 1, max: requestFields.capacity.maxValue! };
export const DEFAULT_CAPACITY = 12;
export const MAX_WEEK_COUNT = requestFields.repeat_week_count.maxValue! + 1;
const DEFAULT_WEEK_COUNT = 8;

const classSchema = slotSchema.extend({
  capacity: requestFields.capacity,
  isWeekly: z.boolean(),
  // Includes the first week.
  weekCount: z.number(),
});

type ClassDraft = Partial<z.input<typeof classSchema>>;

export type ClassForm = ReturnType<typeof useClassForm>['form'];

export function getClassValues(classSession: ClassSessionSummary, timezone: string) {
  const { service_id, staff_id, resource_id, capacity, start_at } = classSession;
  return { service_id, staff_id, resource_id, capacity, ...getLocalTime(start_at, timezone) };
}

export interface ClassFormOptions {
  /** The session to edit. Without one, the form creates sessions from `draft`. */
  classSession?: ClassSessionSummary;
  draft?: ClassDraft;
  onClose(): void;
}

export function useClassForm({ classSession, draft, onClose }: ClassFormOptions) {
  const { t } = useTranslation();
  const { path, timezone } = useBranch();
  const { showToast } = useFeedback();
  const today = useToday();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(createClassSessionsMutation());
  const update = useMutation(updateClassSessionMutation());
  // Kept as it was when the form opened: a refetched version would hide a colleague's change.
  const [original] = useState(classSession);

  function describeSeries({ created_ids, skipped_start_times }: ClassSeriesResponse): ToastContent {
    const count = created_ids.length;
    const skippedDates = skipped_start_times.map((startAt) =>
      formatDate(getLocalTime(startAt, timezone).date, 'dayMonth'),
    );
    if (skippedDates.length === 0) {
      return { title: t('classes.editor.created', { count }) };
    }
    return {
      title: t('classes.editor.createdAndSkipped', { count, skippedCount: skippedDates.length }),
      message: t('classes.editor.skippedDates', { dates: joinDetails(...skippedDates) }),
    };
  }

  return useAppForm({
    schema: classSchema,
    footerErrorField: 'minute',
    defaultValues: {
      ...buildEmptySlot(today),
      capacity: DEFAULT_CAPACITY,
      isWeekly: false,
      weekCount: DEFAULT_WEEK_COUNT,
      ...(original ? getClassValues(original, timezone) : draft),
    },
    async onSubmit({ service_id, date, minute, isWeekly, weekCount, ...values }) {
      const fields = { ...values, start_at: getInstant(date, minute, timezone) };
      if (original) {
        await update.mutateAsync({
          path: { ...path, class_session_id: original.id },
          body: { ...fields, version: original.version },
        });
      } else {
        const body = {
          ...fields,
          service_id,
          repeat_week_count: isWeekly ? weekCount - 1 : 0,
          idempotency_key: idempotencyKey,
        };
        showToast(describeSeries(await creation.mutateAsync({ path, body })));
      }
      onClose();
    },
  });
}
