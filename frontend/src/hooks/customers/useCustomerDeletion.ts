import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CustomerDeletionPreview,
  type CustomerSummary,
  previewCustomerDeletion,
} from '../../api/generated';
import { deleteCustomerMutation } from '../../api/generated/@tanstack/react-query.gen';
import { isCustomerQuery } from '../../api/queryKeys';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { i18n } from '../../i18n';
import { formatUseCount } from '../../utils/sales/prepaid';

/** Keeps the confirmation within a small screen. */
const MAX_NAMED_BALANCE_COUNT = 3;

function describeConsequences({
  balances,
  future_booking_count,
  will_anonymize,
}: CustomerDeletionPreview): string {
  const warnings: string[] = balances
    .slice(0, MAX_NAMED_BALANCE_COUNT)
    .map(({ kind, name, uses_left }) =>
      i18n.t('customers.deletion.balance', { name, uses: formatUseCount(kind, uses_left) }),
    );
  if (balances.length > MAX_NAMED_BALANCE_COUNT) {
    warnings.push(
      i18n.t('customers.deletion.moreBalances', {
        count: balances.length - MAX_NAMED_BALANCE_COUNT,
      }),
    );
  }
  if (future_booking_count > 0) {
    warnings.push(i18n.t('customers.deletion.bookings', { count: future_booking_count }));
  }
  const outcome = i18n.t(
    will_anonymize ? 'customers.deletion.anonymizeMessage' : 'customers.deletion.deleteMessage',
  );
  return warnings.length > 0 ? `${warnings.join('\n')}\n\n${outcome}` : outcome;
}

/** Confirms the deletion with its consequences, sends it and leaves the screen. */
export function useCustomerDeletion({ id, name }: CustomerSummary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { confirmAction, showError, showToast } = useFeedback();
  const path = { ...useBranch().path, customer_id: id };
  const deletion = useMutation(deleteCustomerMutation());
  const [isPending, setIsPending] = useState(false);

  async function confirmDeletion(): Promise<boolean> {
    const { data: preview } = await previewCustomerDeletion({ path });
    return confirmAction({
      title: t('customers.deletion.title', { name }),
      message: describeConsequences(preview),
      confirmLabel: t('customers.deletion.confirm'),
      isDestructive: true,
    });
  }

  async function requestDeletion(): Promise<void> {
    setIsPending(true);
    try {
      if (await confirmDeletion()) {
        await deletion.mutateAsync({ path });
        navigation.goBack();
        // The offline cache would otherwise keep the profile on this phone.
        queryClient.removeQueries({ predicate: (query) => isCustomerQuery(query, id) });
        showToast({ title: t('customers.deletion.done') });
      }
    } catch (error) {
      showError(error);
    }
    setIsPending(false);
  }

  return { isPending, requestDeletion };
}
