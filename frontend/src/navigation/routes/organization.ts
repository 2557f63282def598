import { BusinessHoursScreen } from '../../screens/organization/BusinessHoursScreen';
import { EmployeeScreen } from '../../screens/organization/EmployeeScreen';
import { EmployeesScreen } from '../../screens/organization/EmployeesScreen';
import { SETTINGS_PERMISSIONS, SettingsScreen } from '../../screens/organization/SettingsScreen';
import { AddBranchScreen, AddBrandScreen } from '../../screens/organization/SetupScreens';
import { requireAccess } from '../screenLayouts';

const settingsLayout = requireAccess({ permissions: ['settings_edit'] });

export const organizationRoutes = {
  Settings: {
    screen: SettingsScreen,
    linking: 'settings',
    layout: requireAccess({ permissions: SETTINGS_PERMISSIONS }),
  },
  BusinessHours: { screen: BusinessHoursScreen, linking: 'settings/hours', layout: settingsLayout },
  AddBranch: { screen: AddBranchScreen, linking: 'settings/new-branch', layout: settingsLayout },
  AddBrand: { screen: AddBrandScreen, linking: 'settings/new-brand', layout: settingsLayout },
  Employee: {
    screen: EmployeeScreen,
    linking: 'settings/employees/:employeeId',
    layout: requireAccess({ permissions: ['employees_edit'] }),
  },
  Employees: {
    screen: EmployeesScreen,
    linking: 'settings/employees',
    layout: requireAccess({ permissions: ['employees_edit'] }),
  },
};
