import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OrderDetail, RefundQuote, Tender } from '../../../api/generated';
import { refundOrderMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zRefundRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useStoreOrder } from '../../../hooks/sales/useOrder';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { formatMoney } from '../../../utils/money';
import { isPrepaidTender, MONEY_TENDERS } from '../../../utils/sales/orders';
import { formatUseCount } from '../../../utils/sales/prepaid';
import { isAmountAbove, isPositiveAmount, trimAmount } from '../../../utils/sales/pricing';
import { FormSheet, MoneyField, SelectField, TextField } from '../../form';
import { Banner } from '../../ui';

interface RefundSheetProps {
  order: OrderDetail;
  quote: RefundQuote;
  onClose(): void;
}

export function RefundSheet({ order, quote, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const { path, currency } = useBranch();
  const { showToast } = useFeedback();
  const refund = useMutation({ ...refundOrderMutation(), onSuccess: useStoreOrder() });
  const limit = formatMoney(quote.max_amount, currency);
  const { control, submission } = useAppForm({
    schema: zRefundRequest.refine((values) => !isAmountAbove(values.amount, quote.max_amount), {
      path: ['amount'],
      message: t('sales.refund.limit', { limit }),
    }),
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      amount: trimAmount(quote.proposed_amount),
      tender: order.tender ?? undefined,
      reason: '',
    },
    async onSubmit(body) {
      await refund.mutateAsync({ path: { ...path, order_id: order.id }, body });
      onClose();
      showToast({ title: t('sales.refund.done') });
    },
  });
  const amount = useWatch({ control, name: 'amount' });
  const { balance } = order;
  const isRedemption = isPrepaidTender(order.tender);

  function describeConsequence(): string {
    if (balance && isRedemption) {
      return t(`sales.refund.restores.${balance.kind}`, { name: balance.name });
    }
    if (balance && balance.uses_left > 0) {
      return t('sales.refund.removes', { uses: formatUseCount(balance.kind, balance.uses_left) });
    }
    return t('sales.refund.recordsOnly');
  }

  return (
    <FormSheet
      title={t('sales.refund.title')}
      submitLabel={
        isPositiveAmount(amount)
          ? t('sales.refund.submitAmount', { amount: formatMoney(amount, currency) })
          : t('sales.refund.submit')
      }
      submission={submission}
      isDestructive
      onClose={onClose}
    >
      <Banner tone="warning" title={t('sales.irreversible')} message={describeConsequence()} />
      {!isRedemption && (
        <>
          <MoneyField
            control={control}
            name="amount"
            label={t('sales.amount')}
            currency={currency}
            hint={t(balance ? 'sales.refund.unusedShare' : 'sales.refund.limit', {
              share: formatMoney(quote.proposed_amount, currency),
              limit,
            })}
          />
          <SelectField
            control={control}
            name="tender"
            label={t('sales.refund.tender')}
            options={MONEY_TENDERS.map((tender: Tender) => ({
              value: tender,
              label: t(`sales.tenders.${tender}`),
            }))}
          />
        </>
      )}
      <TextField control={control} name="reason" label={t('sales.reason')} />
    </FormSheet>
  );
}
