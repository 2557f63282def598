import { focusManager, onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../api/errors';
import { punchQueueOptions, sendQueuedPunch } from '../../api/punchQueue';
import { useFeedback } from '../../contexts/FeedbackContext';

const RETRY_INTERVAL_MS = 10_000;

/** Sends the pending punches of `userId` in order. Each result exposes the next punch. */
export function usePunchSync(userId: string | undefined): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const { data: queue } = useQuery(punchQueueOptions);
  const nextPunch = queue?.find((punch) => punch.userId === userId && !punch.refusal);

  useEffect(() => {
    if (!nextPunch) {
      return;
    }
    let isSending = false;
    const sendPunch = async () => {
      if (isSending || !onlineManager.isOnline()) {
        return;
      }
      isSending = true;
      const refusal = await sendQueuedPunch(queryClient, nextPunch).finally(() => {
        isSending = false;
      });
      if (refusal) {
        showToast({
          title: t('attendance.clock.refusedToast'),
          message: describeFailure(refusal),
          isError: true,
        });
      }
    };

    void sendPunch();
    const timer = setInterval(sendPunch, RETRY_INTERVAL_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(sendPunch);
    const unsubscribeFromFocus = focusManager.subscribe(sendPunch);
    return () => {
      clearInterval(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [nextPunch, queryClient, showToast, t]);
}
