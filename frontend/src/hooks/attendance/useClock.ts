import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useClockOutTime } from './useClockOutTime';
import { describeFailure } from '../../api/errors';
import type { PunchKind } from '../../api/generated';
import { buildClockOptions, enqueuePunch, punchQueueOptions } from '../../api/punchQueue';
import { useAccount } from '../../contexts/AccountContext';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { mergePendingPunches } from '../../utils/attendance/clockState';
import { evaluatePunch } from '../../utils/attendance/punchRules';

export interface PunchOptions {
  /** The punch ends the day, although its slot is the start of a break. */
  isEarlyClockOut?: boolean;
}

/** The user's clock. Online or not, a punch is first written to the queue and sent from there. */
export function useClock() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const deviceClock = useAdapters().clock;
  const userId = useAccount().account?.user_id;
  const { branch, employee } = useBranch();
  const { showToast, dismissToast } = useFeedback();
  const query = useQuery(buildClockOptions(employee.id, branch.id));
  const { data: queue = [] } = useQuery(punchQueueOptions);
  const { clockOutTime, saveClockOutTime } = useClockOutTime(employee.id);

  const ownPunches = queue.filter((punch) => punch.employeeId === employee.id);
  const pendingPunches = ownPunches.filter((punch) => !punch.refusal);
  const clock = query.data && mergePendingPunches(query.data, pendingPunches);

  async function recordPunch(
    kind: PunchKind,
    { isEarlyClockOut }: PunchOptions = {},
  ): Promise<void> {
    if (!clock || !userId) {
      return;
    }
    const punch = { kind, punched_at: deviceClock.getNow().toISOString() };
    const evaluation = evaluatePunch(clock, punch);
    if (evaluation.status === 'refused') {
      showToast({ title: describeFailure({ code: evaluation.code, params: {} }), isError: true });
    } else if (evaluation.status === 'accepted') {
      dismissToast();
      try {
        if (isEarlyClockOut) {
          await saveClockOutTime(punch.punched_at);
        }
        await enqueuePunch(queryClient, {
          ...punch,
          idempotency_key: randomUUID(),
          userId,
          employeeId: employee.id,
          branchId: branch.id,
        });
      } catch {
        showToast({ title: t('attendance.clock.storageFailed'), isError: true });
      }
    }
  }

  return {
    query: { ...query, data: clock },
    pendingCount: pendingPunches.length,
    refusedPunches: ownPunches.filter((punch) => punch.refusal),
    clockOutTime,
    recordPunch,
  };
}
