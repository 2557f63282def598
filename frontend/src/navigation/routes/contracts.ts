import { ContractScreen } from '../../screens/contracts/ContractScreen';
import { TemplateEditorScreen } from '../../screens/contracts/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/contracts/TemplatesScreen';
import { IdCardScreen } from '../../screens/identity/IdCardScreen';
import { requireAccess } from '../screenLayouts';

const templatesLayout = requireAccess({ module: 'contracts', permissions: ['settings_edit'] });

export const contractRoutes = {
  Templates: { screen: TemplatesScreen, linking: 'settings/contracts', layout: templatesLayout },
  TemplateEditor: { screen: TemplateEditorScreen, layout: templatesLayout },
  Contract: {
    screen: ContractScreen,
    linking: 'contracts/:contractId',
    layout: requireAccess({ module: 'contracts' }),
  },
  IdCard: { screen: IdCardScreen, linking: 'id-cards/:employeeId' },
};
