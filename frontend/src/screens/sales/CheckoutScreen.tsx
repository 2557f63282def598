import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeFailure, getFailure } from '../../api/errors';
import type { OrderDetail } from '../../api/generated';
import { CheckoutForm } from '../../components/sales/checkout/CheckoutForm';
import {
  BlockSkeleton,
  EmptyState,
  PendingScreen,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  buildCheckoutTarget,
  type CheckoutParams,
  preselectBalance,
  useCheckoutDraft,
} from '../../hooks/sales/useCheckoutDraft';

export function CheckoutScreen({ route }: StaticScreenProps<CheckoutParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  // A link can omit every param. The server then refuses the empty target.
  const target = buildCheckoutTarget({ ...route.params });
  const query = useCheckoutDraft(target);
  const title = t('sales.checkout.title');

  function showResult({ id: orderId, status, invoices: [invoice] }: OrderDetail): void {
    if (status === 'open') {
      navigation.goBack();
      showToast({ title: t('sales.checkout.savedOpen') });
    } else if (invoice) {
      navigation.dispatch(
        StackActions.replace('Invoice', { orderId, invoiceId: invoice.id, isAfterCheckout: true }),
      );
    } else {
      navigation.dispatch(StackActions.replace('OrderDetail', { orderId, isAfterCheckout: true }));
    }
  }

  const failure = getFailure(query.error);
  const closedOrderId = failure.params.order_id;
  if (closedOrderId) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState
          illustration="receipt"
          title={t('sales.checkout.closedTitle')}
          message={describeFailure(failure)}
          action={{
            label: t('sales.order.view'),
            onPress: () =>
              navigation.dispatch(StackActions.replace('OrderDetail', { orderId: closedOrderId })),
          }}
        />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <PendingScreen
        title={title}
        query={query}
        skeleton={<BlockSkeleton heights={[160, 44, 112, 104]} />}
      />
    );
  }
  return (
    <CheckoutForm
      target={target}
      draft={preselectBalance(query.data, route.params)}
      refetchDraft={query.refetch}
      onSaved={showResult}
    />
  );
}
