import { useMutation } from '@tanstack/react-query';

import { requestLeaveMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zLeaveSubmission } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import {
  buildDefaultPeriod,
  buildPeriodFields,
  leavePeriodSchema,
} from '../../utils/attendance/leavePeriod';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

const leaveSchema = zLeaveSubmission
  .pick({ leave_type_id: true, reason: true })
  .extend({ period: leavePeriodSchema });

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
      period: buildDefaultPeriod({ first_date: today, last_date: today }),
    },
    async onSubmit({ period, ...values }) {
      await creation.mutateAsync({
        path,
        body: { ...values, ...buildPeriodFields(period), idempotency_key: idempotencyKey },
      });
      onSent();
    },
  });
}
