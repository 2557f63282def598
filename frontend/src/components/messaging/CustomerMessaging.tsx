import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MessageLogRow } from './MessageLogRow';
import type { CustomerDetail } from '../../api/generated';
import {
  getCustomerQueryKey,
  setCustomerOptOutMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { RowGroup, Section, SwitchRow } from '../ui';

/** The opt-out switch and the message history on a customer's profile. */
export function CustomerMessaging({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path: branchPath, hasPermission } = useBranch();
  const path = { ...branchPath, customer_id: customer.id };
  const { mutate, isPending, variables } = useMutation({
    ...setCustomerOptOutMutation(),
    onSuccess: (saved) => queryClient.setQueryData(getCustomerQueryKey({ path }), saved),
    onError: useFeedback().showError,
  });
  const isOptedOut = (isPending ? variables.body : customer).is_opted_out;

  return (
    <Section title={t('messaging.customer.title')}>
      <RowGroup>
        <SwitchRow
          title={t('messaging.customer.accepts')}
          subtitle={t(
            isOptedOut ? 'messaging.customer.optedOutHint' : 'messaging.customer.acceptsHint',
          )}
          isOn={!isOptedOut}
          onChange={(isOn) => mutate({ path, body: { is_opted_out: !isOn } })}
        />
        {hasPermission('messages_send') && <MessageLogRow customer={customer} />}
      </RowGroup>
    </Section>
  );
}
