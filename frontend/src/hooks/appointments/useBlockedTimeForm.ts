import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useAvailabilityFeedback } from './useAvailabilityFeedback';
import type { BlockedTimeRequest } from '../../api/generated';
import {
  createBlockedTimeMutation,
  removeBlockedTimeMutation,
  updateBlockedTimeMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zBlockedTimeRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { i18n } from '../../i18n';
import {
  buildDefaultPeriod,
  getDefaultStartMinute,
  getInstantRange,
  getLocalPeriod,
} from '../../utils/appointments/blockedTime';
import { getLocalTime } from '../../utils/time';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useNow } from '../useNow';
import { useUndoableRemoval } from '../useUndoableRemoval';

const blockedTimeSchema = zBlockedTimeRequest
  .pick({ staff_id: true, reason: true })
  .extend({
    isAllDay: z.boolean(),
    dates: z.object({ first_date: z.string(), last_date: z.string() }),
    startMinute: z.number(),
    endMinute: z.number(),
  })
  .refine(
    ({ isAllDay, startMinute, endMinute }) => isAllDay || startMinute < endMinute,
    () => ({
      path: ['endMinute'],
      message: i18n.t('errors.period_end_before_start'),
    }),
  );

type StoredBlockedTime = BlockedTimeRequest & { id: string };

/** The values that new blocked time starts with. */
interface BlockedTimeDraft {
  staff_id: string | null;
  date: string;
  minute: number | null;
}

export interface BlockedTimeFormOptions {
  target: StoredBlockedTime | BlockedTimeDraft;
  onClose(): void;
}

export function useBlockedTimeForm({ target, onClose }: BlockedTimeFormOptions) {
  const { t } = useTranslation();
  const { path, timezone, employee, hasPermission } = useBranch();
  const now = getLocalTime(useNow(), timezone);
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(createBlockedTimeMutation());
  const update = useMutation(updateBlockedTimeMutation());
  const removal = useMutation(removeBlockedTimeMutation());
  const { affected, reportSaved } = useAvailabilityFeedback(onClose);
  const removeWithUndo = useUndoableRemoval(onClose);

  function getDefaultValues(): z.input<typeof blockedTimeSchema> {
    if ('id' in target) {
      return {
        staff_id: target.staff_id,
        reason: target.reason,
        ...getLocalPeriod(target, timezone),
      };
    }
    return {
      staff_id: target.staff_id ?? (hasPermission('appointments_all') ? '' : employee.id),
      reason: '',
      ...buildDefaultPeriod(target.date, target.minute ?? getDefaultStartMinute(target.date, now)),
    };
  }

  const createBlockedTime = (body: BlockedTimeRequest) =>
    creation.mutateAsync({ path, body: { ...body, idempotency_key: idempotencyKey } });

  const removeBlockedTime = ({ id, ...body }: StoredBlockedTime) =>
    removeWithUndo({
      toastTitle: t('availability.blockedTime.removed'),
      sendRemoval: () => removal.mutateAsync({ path: { ...path, blocked_time_id: id } }),
      sendUndo: () => createBlockedTime(body),
    });

  const { control, submission } = useAppForm({
    schema: blockedTimeSchema,
    defaultValues: getDefaultValues(),
    async onSubmit({ staff_id, reason, ...period }) {
      const body = { staff_id, reason, ...getInstantRange(period, timezone) };
      const result = await ('id' in target
        ? update.mutateAsync({ path: { ...path, blocked_time_id: target.id }, body })
        : createBlockedTime(body));
      reportSaved(result, t('availability.blockedTime.saved'));
    },
  });

  return { control, submission, affected, removeBlockedTime };
}
