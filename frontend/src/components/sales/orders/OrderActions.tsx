import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IssueInvoiceSheet } from './IssueInvoiceSheet';
import { RefundSheet } from './RefundSheet';
import { VoidSheet } from './VoidSheet';
import type { OrderDetail, RefundQuote } from '../../../api/generated';
import { voidOrderMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useStoreOrder } from '../../../hooks/sales/useOrder';
import { isInvoiceMissing, isPrepaidTender, orderKindModules } from '../../../utils/sales/orders';
import { ActionTiles } from '../../ui';

function classifyVoid({ status, tender, kind }: OrderDetail) {
  if (status === 'open') {
    return 'open';
  }
  return isPrepaidTender(tender) ? 'redemption' : kind;
}

export function OrderActions({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { path, canUse } = useBranch();
  const voiding = useMutation({ ...voidOrderMutation(), onSuccess: useStoreOrder() });
  const [openSheet, setOpenSheet] = useState<'invoice' | 'void'>();
  // Held in state, so that the sheet stays open for a retry when a lost refund was recorded.
  const [refundQuote, setRefundQuote] = useState<RefundQuote | null>(null);
  const closeSheet = () => setOpenSheet(undefined);

  const orderModule = orderKindModules[order.balance?.kind ?? order.kind];

  return (
    <>
      <ActionTiles
        actions={[
          isInvoiceMissing(order) &&
            canUse('invoices_issue', 'invoices') && {
              label: t('sales.invoice.submit'),
              icon: 'receipt-outline',
              onPress: () => setOpenSheet('invoice'),
            },
          order.refund_quote !== null &&
            canUse('orders_refund', orderModule) && {
              label: t('sales.refund.title'),
              icon: 'arrow-undo-outline',
              onPress: () => setRefundQuote(order.refund_quote),
            },
          order.is_voidable &&
            canUse('orders_void', orderModule) && {
              label: t('sales.void.title'),
              icon: 'ban-outline',
              onPress: () => setOpenSheet('void'),
            },
        ]}
      />
      {openSheet === 'invoice' && <IssueInvoiceSheet orderId={order.id} onClose={closeSheet} />}
      {openSheet === 'void' && (
        <VoidSheet
          title={t('sales.void.title')}
          consequence={t(`sales.void.consequences.${classifyVoid(order)}`)}
          sendRequest={(body) =>
            voiding.mutateAsync({ path: { ...path, order_id: order.id }, body })
          }
          onClose={closeSheet}
        />
      )}
      {refundQuote && (
        <RefundSheet order={order} quote={refundQuote} onClose={() => setRefundQuote(null)} />
      )}
    </>
  );
}
