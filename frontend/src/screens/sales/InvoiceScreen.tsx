import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { voidInvoiceMutation } from '../../api/generated/@tanstack/react-query.gen';
import { PaymentBanner, PaymentFooter } from '../../components/sales/checkout/PaymentConfirmation';
import { InvoiceCard } from '../../components/sales/orders/InvoiceCard';
import { IssueInvoiceSheet } from '../../components/sales/orders/IssueInvoiceSheet';
import { VoidSheet } from '../../components/sales/orders/VoidSheet';
import {
  Banner,
  BlockSkeleton,
  Button,
  EmptyState,
  getCurrentData,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  Sheet,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useOrder, useStoreOrder } from '../../hooks/sales/useOrder';
import { isInvoiceMissing } from '../../utils/sales/orders';
import { formatDateTime } from '../../utils/time';

type InvoiceParams = { orderId: string; invoiceId: string; isAfterCheckout?: boolean };

export function InvoiceScreen({ route }: StaticScreenProps<InvoiceParams>) {
  const { orderId, invoiceId, isAfterCheckout } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, timezone, hasPermission } = useBranch();
  const query = useOrder(orderId);
  const voiding = useMutation({ ...voidInvoiceMutation(), onSuccess: useStoreOrder() });
  const [openSheet, setOpenSheet] = useState<'menu' | 'void' | 'issue'>();
  const closeSheet = () => setOpenSheet(undefined);
  const title = t('sales.invoice.title');

  const order = getCurrentData(query);
  const invoice = order?.invoices.find(({ id }) => id === invoiceId);
  if (!order || !invoice) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <QueryView query={query} skeleton={<BlockSkeleton heights={[380, 52]} />}>
          {() => (
            <EmptyState
              illustration="receipt"
              title={t('common.states.errorTitle')}
              message={t('errors.not_found')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  function openOrder(): void {
    closeSheet();
    navigation.navigate('OrderDetail', { orderId });
  }

  const canIssue = hasPermission('invoices_issue');
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('sales.invoice.moreActions')}
      onPress={() => setOpenSheet('menu')}
    />
  );
  const reissueButton = canIssue && isInvoiceMissing(order) && (
    <Button label={t('sales.invoice.reissue')} onPress={() => setOpenSheet('issue')} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} action={menuButton} />}
      footer={reissueButton || (isAfterCheckout && <PaymentFooter order={order} />)}
      query={query}
    >
      {isAfterCheckout && !invoice.voided_at && <PaymentBanner order={order} />}
      {invoice.voided_at && (
        <Banner
          tone="neutral"
          icon="ban-outline"
          title={t('sales.voidedAt', { when: formatDateTime(invoice.voided_at, timezone) })}
          message={invoice.void_reason ?? undefined}
        />
      )}
      <InvoiceCard invoice={invoice} order={order} />
      {openSheet === 'menu' && (
        <Sheet title={invoice.number} onClose={closeSheet}>
          <RowGroup>
            <ListRow
              icon="document-text-outline"
              title={t('sales.order.view')}
              onPress={openOrder}
            />
            {canIssue && !invoice.voided_at && (
              <ListRow
                icon="ban-outline"
                title={t('sales.invoice.void')}
                titleColor="error"
                onPress={() => setOpenSheet('void')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'void' && (
        <VoidSheet
          title={t('sales.invoice.void')}
          consequence={t('sales.invoice.voidConsequence')}
          sendRequest={(body) =>
            voiding.mutateAsync({ path: { ...path, invoice_id: invoiceId }, body })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'issue' && <IssueInvoiceSheet orderId={orderId} onClose={closeSheet} />}
    </Screen>
  );
}
