import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BalanceSummary, CustomerSummary } from '../../../api/generated';
import { transferTicketMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zTicketTransferRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { formatUseCount } from '../../../utils/sales/prepaid';
import { formatDate } from '../../../utils/time';
import { RowIcon } from '../../appointments/editor/SelectRow';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { FormSheet } from '../../form';
import { AppText, Avatar, ListRow, RowGroup } from '../../ui';

export function TransferSheet({ ticket, onClose }: { ticket: BalanceSummary; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const { showToast } = useFeedback();
  const transfer = useMutation(transferTicketMutation());
  const [recipientName, setRecipientName] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const { control, submission } = useAppForm({
    schema: zTicketTransferRequest,
    defaultValues: { idempotency_key: useIdempotencyKey(), recipient_id: '' },
    async onSubmit(body) {
      const newTicket = await transfer.mutateAsync({
        path: { ...path, ticket_id: ticket.id },
        body,
      });
      onClose();
      showToast({
        title: t('prepaid.transfer.done', {
          uses: formatUseCount('ticket', newTicket.uses_total),
          name: newTicket.customer_name,
        }),
        action: {
          label: t('prepaid.transfer.view'),
          onPress: () =>
            navigation.dispatch(StackActions.push('BalanceDetail', { balanceId: newTicket.id })),
        },
      });
    },
  });
  const { field, fieldState } = useController({ control, name: 'recipient_id' });
  const uses = formatUseCount('ticket', ticket.uses_left);

  function selectRecipient({ id, name }: CustomerSummary): void {
    field.onChange(id);
    setRecipientName(name);
  }

  return (
    <FormSheet
      title={t('prepaid.transfer.title')}
      submission={submission}
      submitLabel={t('prepaid.transfer.submit', { uses })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={ticket.customer_name} />}
          title={ticket.customer_name}
          subtitle={t('prepaid.transfer.sender', { uses, name: ticket.name })}
        />
        <ListRow
          leading={
            recipientName ? <Avatar name={recipientName} /> : <RowIcon name="person-outline" />
          }
          title={recipientName ?? t('prepaid.transfer.chooseRecipient')}
          titleColor={recipientName ? 'onSurface' : 'primary'}
          subtitle={t('prepaid.transfer.recipient', {
            uses,
            date: formatDate(ticket.expires_on, 'dayMonthYear'),
          })}
          errorMessage={fieldState.error?.message}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <AppText variant="small" color="onSurfaceVariant">
        {t('prepaid.transfer.hint')}
      </AppText>
      {isPicking && (
        <CustomerPickerSheet
          title={t('prepaid.transfer.chooseRecipient')}
          excludedId={ticket.customer_id}
          onSelect={selectRecipient}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSheet>
  );
}
