import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import type { CheckoutTarget } from './useCheckoutDraft';
import { useStoreOrder } from './useOrder';
import { type Failure, getFailure, isConnectionError } from '../../api/errors';
import type {
  CheckoutDraft,
  NamedSignature,
  OrderDetail,
  PaymentRequest,
} from '../../api/generated';
import { checkOutOrderMutation } from '../../api/generated/@tanstack/react-query.gen';
import {
  zDiscountRequest,
  zExtraLineRequest,
  zInvoiceIssueRequest,
} from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { MONEY_TENDERS } from '../../utils/sales/orders';
import { amountSchema, calculateTotals } from '../../utils/sales/pricing';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

const checkoutSchema = z.object({
  extra_lines: z.array(zExtraLineRequest),
  discount: zDiscountRequest.nullable(),
  // Applies whenever `balance_id` is null or cannot pay for the order.
  money_tender: z.enum(MONEY_TENDERS),
  balance_id: z.string().nullable(),
  cash_received: amountSchema.or(z.literal('')),
  should_issue_invoice: z.boolean(),
  buyer_tax_id: zInvoiceIssueRequest.shape.buyer_tax_id,
  is_paying_later: z.boolean(),
  signature: z.custom<NamedSignature | null>(),
});

export interface CheckoutFormOptions {
  target: CheckoutTarget;
  draft: CheckoutDraft;
  refetchDraft(): Promise<{ data: CheckoutDraft | undefined }>;
  onSaved(order: OrderDetail): void;
}

export type Checkout = ReturnType<typeof useCheckoutForm>;

export function useCheckoutForm({ target, draft, refetchDraft, onSaved }: CheckoutFormOptions) {
  const { path, canUse } = useBranch();
  const idempotencyKey = useIdempotencyKey();
  const mutation = useMutation({ ...checkOutOrderMutation(), onSuccess: useStoreOrder() });
  const { form, control, submission } = useAppForm({
    schema: checkoutSchema,
    defaultValues: {
      extra_lines: draft.extra_lines,
      discount: draft.discount,
      money_tender: 'cash',
      balance_id: draft.preselected_balance_id,
      cash_received: '',
      should_issue_invoice: true,
      buyer_tax_id: '',
      is_paying_later: false,
      signature: null,
    },
    onSubmit: sendCheckout,
  });
  const values = useWatch({ control, compute: (formValues) => formValues });

  const lines = [draft.main_line, ...values.extra_lines];
  const totals = calculateTotals(lines, values.discount, draft.minor_unit_digits);
  const canIssueInvoice = canUse('invoices_issue', 'invoices');
  const canRedeem = lines.length === 1 && values.discount === null;
  const balance = canRedeem ? draft.balances.find(({ id }) => id === values.balance_id) : undefined;
  const signature = values.signature?.digest === draft.contract?.digest ? values.signature : null;

  function buildPayment(): PaymentRequest {
    if (balance) {
      return { tender: balance.kind, balance_id: balance.id };
    }
    return {
      tender: values.money_tender,
      cash_received: values.cash_received || null,
      should_issue_invoice: canIssueInvoice && values.should_issue_invoice,
      buyer_tax_id: values.buyer_tax_id,
    };
  }

  /** After a refusal, shows the prices, lines and balances that the server now holds. */
  async function refreshOrder({ params }: Failure): Promise<void> {
    const { data: freshDraft = draft } = await refetchDraft();
    if (freshDraft.order_version !== draft.order_version) {
      form.setValue('extra_lines', freshDraft.extra_lines);
      form.setValue('discount', freshDraft.discount);
    } else if (params.service_id) {
      const repricedLines = values.extra_lines.map((line) =>
        line.service_id === params.service_id
          ? { ...line, unit_price: String(params.price) }
          : line,
      );
      form.setValue('extra_lines', repricedLines);
    }
  }

  async function sendCheckout({ is_paying_later }: z.output<typeof checkoutSchema>): Promise<void> {
    const body = {
      ...(draft.order_id ? { order_id: draft.order_id } : target),
      idempotency_key: idempotencyKey,
      order_version: draft.order_version,
      extra_lines: values.extra_lines,
      discount: values.discount,
      expected_total: totals.total,
      payment: is_paying_later ? null : buildPayment(),
      signature,
    };
    try {
      onSaved(await mutation.mutateAsync({ path, body }));
    } catch (error) {
      if (!isConnectionError(error)) {
        await refreshOrder(getFailure(error));
      }
      throw error;
    }
  }

  function submitOrder(isPayingLater: boolean): Promise<void> {
    form.setValue('is_paying_later', isPayingLater);
    if (balance) {
      // The field is hidden, so its validation error would be too.
      form.setValue('cash_received', '');
    }
    return submission.submit();
  }

  return {
    draft,
    form,
    submission,
    values,
    lines,
    totals,
    /** The selected program or ticket. Undefined means `values.money_tender`. */
    balance,
    /** Null until the draft's contract, in its current text, has been signed. */
    signature,
    canRedeem,
    canIssueInvoice,
    payNow: () => submitOrder(false),
    payLater: () => submitOrder(true),
  };
}
