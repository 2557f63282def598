import { CashReconciliationScreen } from '../../screens/sales/CashReconciliationScreen';
import { CheckoutScreen } from '../../screens/sales/CheckoutScreen';
import { InvoiceScreen } from '../../screens/sales/InvoiceScreen';
import { OrderDetailScreen } from '../../screens/sales/OrderDetailScreen';
import { OrdersScreen } from '../../screens/sales/OrdersScreen';
import { ReconciliationHistoryScreen } from '../../screens/sales/ReconciliationHistoryScreen';
import { UnpaidVisitsScreen } from '../../screens/sales/UnpaidVisitsScreen';
import { requireAccess } from '../screenLayouts';

const layout = requireAccess({ module: 'checkout', permissions: ['orders_checkout'] });
const reconciliationLayout = requireAccess({ module: 'checkout', permissions: ['cash_reconcile'] });

export const salesRoutes = {
  CashReconciliation: {
    screen: CashReconciliationScreen,
    linking: 'cash-reconciliation',
    layout: reconciliationLayout,
  },
  ReconciliationHistory: { screen: ReconciliationHistoryScreen, layout: reconciliationLayout },
  UnpaidVisits: { screen: UnpaidVisitsScreen, linking: 'unpaid-visits', layout },
  Checkout: { screen: CheckoutScreen, linking: 'checkout', layout },
  Orders: { screen: OrdersScreen, linking: 'orders', layout },
  OrderDetail: { screen: OrderDetailScreen, linking: 'orders/:orderId', layout },
  Invoice: {
    screen: InvoiceScreen,
    linking: 'orders/:orderId/invoices/:invoiceId',
    layout: requireAccess({ module: 'invoices', permissions: ['orders_checkout'] }),
  },
};
