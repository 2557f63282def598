import { CustomerDetailScreen } from '../../screens/customers/CustomerDetailScreen';
import { requireAccess } from '../screenLayouts';

export const customerRoutes = {
  CustomerDetail: {
    screen: CustomerDetailScreen,
    linking: 'customers/:customerId',
    layout: requireAccess({ permissions: ['customers_own'] }),
  },
};
