import { ResourcesScreen } from '../../screens/catalog/ResourcesScreen';
import { ServicesScreen } from '../../screens/catalog/ServicesScreen';
import { requireAccess } from '../screenLayouts';

const layout = requireAccess({ permissions: ['settings_edit'] });

export const catalogRoutes = {
  Services: { screen: ServicesScreen, linking: 'settings/services', layout },
  Resources: { screen: ResourcesScreen, linking: 'settings/resources', layout },
};
