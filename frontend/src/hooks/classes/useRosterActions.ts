import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type {
  ClassSessionDetail,
  CustomerSummary,
  WaitlistEntryResponse,
} from '../../api/generated';
import {
  enrollCustomerMutation,
  getClassSessionQueryKey,
  promoteWaitlistEntryMutation,
  withdrawWaitlistEntryMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { isClassFull } from '../../utils/classes/classState';

export function useRosterActions(classSession: ClassSessionDetail) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const sessionPath = { ...path, class_session_id: classSession.id };
  const callbacks = {
    onSuccess: (saved: ClassSessionDetail) =>
      queryClient.setQueryData(getClassSessionQueryKey({ path: sessionPath }), saved),
    onError: showError,
  };
  const enrollment = useMutation({ ...enrollCustomerMutation(), ...callbacks });
  const promotion = useMutation({ ...promoteWaitlistEntryMutation(), ...callbacks });
  const withdrawal = useMutation({ ...withdrawWaitlistEntryMutation(), ...callbacks });

  function enrollCustomer({ id, name }: CustomerSummary): void {
    const body = {
      idempotency_key: randomUUID(),
      customer_id: id,
      should_join_waitlist: isClassFull(classSession),
    };
    enrollment.mutate(
      { path: sessionPath, body },
      {
        onSuccess({ waitlist }) {
          const isWaiting = waitlist.some((entry) => entry.customer_id === id);
          showToast({
            title: t(isWaiting ? 'classes.waitlist.added' : 'classes.roster.added', { name }),
          });
        },
      },
    );
  }

  function promoteEntry({ id, customer_name: name }: WaitlistEntryResponse): void {
    promotion.mutate(
      { path: { ...path, entry_id: id } },
      { onSuccess: () => showToast({ title: t('classes.roster.added', { name }) }) },
    );
  }

  async function withdrawEntry({ id, customer_name: name }: WaitlistEntryResponse): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('classes.waitlist.removeTitle', { name }),
      message: t('classes.waitlist.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawal.mutate({ path: { ...path, entry_id: id } });
    }
  }

  const isPending = [enrollment, promotion, withdrawal].some((mutation) => mutation.isPending);
  return { isPending, enrollCustomer, promoteEntry, withdrawEntry };
}
