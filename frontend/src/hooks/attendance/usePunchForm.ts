import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { ClockPunch } from '../../api/generated';
import {
  addPunchMutation,
  requestCorrectionMutation,
  updatePunchMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zManualPunchRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { getInstant, getLocalTime, shiftDate } from '../../utils/time';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

const punchSchema = zManualPunchRequest
  .omit({ punched_at: true })
  .extend({ minute: z.number(), isAfterMidnight: z.boolean() });

export interface PunchFormOptions {
  /** `edit` writes the punch at once. `request` asks a manager to. */
  mode: 'edit' | 'request';
  employeeId: string;
  /** That of the employee's home branch. */
  timezone: string;
  /** A stored punch, or without `id` the values that a new one starts with. */
  punch: ClockPunch & { id?: string };
  onSaved(): void;
}

export function usePunchForm({ mode, employeeId, timezone, punch, onSaved }: PunchFormOptions) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const { showToast } = useFeedback();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(addPunchMutation());
  const update = useMutation(updatePunchMutation());
  const correction = useMutation(requestCorrectionMutation());
  const localTime = getLocalTime(punch.punched_at, timezone);

  return useAppForm({
    schema: punchSchema,
    defaultValues: {
      kind: punch.kind,
      work_date: punch.work_date,
      minute: localTime.minute,
      isAfterMidnight: localTime.date > punch.work_date,
      reason: '',
    },
    async onSubmit({ minute, isAfterMidnight, ...values }) {
      const date = shiftDate(values.work_date, { days: isAfterMidnight ? 1 : 0 });
      const body = {
        ...values,
        punched_at: getInstant(date, minute, timezone),
        idempotency_key: idempotencyKey,
      };
      if (mode === 'request') {
        await correction.mutateAsync({ path, body: { ...body, punch_id: punch.id } });
      } else if (punch.id) {
        await update.mutateAsync({ path: { ...path, punch_id: punch.id }, body });
      } else {
        await creation.mutateAsync({ path: { ...path, employee_id: employeeId }, body });
      }
      onSaved();
      showToast({
        title: t(mode === 'request' ? 'attendance.requests.sent' : 'attendance.punch.saved'),
      });
    },
  });
}
