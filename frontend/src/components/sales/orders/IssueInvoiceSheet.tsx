import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { issueInvoiceMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zInvoiceIssueRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useStoreOrder } from '../../../hooks/sales/useOrder';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { FormSheet, TextField } from '../../form';

export function IssueInvoiceSheet({ orderId, onClose }: { orderId: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const issuance = useMutation({ ...issueInvoiceMutation(), onSuccess: useStoreOrder() });
  const { control, submission } = useAppForm({
    schema: zInvoiceIssueRequest,
    defaultValues: { idempotency_key: useIdempotencyKey(), buyer_tax_id: '' },
    async onSubmit(body) {
      const order = await issuance.mutateAsync({ path: { ...path, order_id: orderId }, body });
      const [newestInvoice] = order.invoices;
      onClose();
      if (newestInvoice) {
        navigation.navigate('Invoice', { orderId, invoiceId: newestInvoice.id });
      }
    },
  });

  return (
    <FormSheet
      title={t('sales.invoice.issue')}
      submitLabel={t('sales.invoice.submit')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="buyer_tax_id"
        label={t('sales.invoice.taxId')}
        placeholder={t('common.optional')}
        hint={t('sales.invoice.issueHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
