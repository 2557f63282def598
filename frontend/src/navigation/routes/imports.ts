import { CustomerImportScreen } from '../../screens/imports/CustomerImportScreen';
import { requireAccess } from '../screenLayouts';

export const importRoutes = {
  CustomerImport: {
    screen: CustomerImportScreen,
    linking: 'import',
    layout: requireAccess({ permissions: ['data_import'] }),
  },
};
