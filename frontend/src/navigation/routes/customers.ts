import { CustomerDetailScreen } from '../../screens/customers/CustomerDetailScreen';
import { CustomerMergeScreen } from '../../screens/customers/CustomerMergeScreen';
import { MergeSuggestionsScreen } from '../../screens/customers/MergeSuggestionsScreen';
import { requireAccess } from '../screenLayouts';

const mergeLayout = requireAccess({ permissions: ['customers_merge'] });

export const customerRoutes = {
  MergeSuggestions: {
    screen: MergeSuggestionsScreen,
    linking: 'duplicate-customers',
    layout: mergeLayout,
  },
  CustomerMerge: { screen: CustomerMergeScreen, layout: mergeLayout },
  CustomerDetail: {
    screen: CustomerDetailScreen,
    linking: 'customers/:customerId',
    layout: requireAccess({ permissions: ['customers_own'] }),
  },
};
