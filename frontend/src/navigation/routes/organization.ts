import { AccountScreen } from '../../screens/auth/AccountScreen';
import { AuditLogScreen } from '../../screens/organization/AuditLogScreen';
import { BranchProfileScreen } from '../../screens/organization/BranchProfileScreen';
import { BrandScreen } from '../../screens/organization/BrandScreen';
import { BusinessHoursScreen } from '../../screens/organization/BusinessHoursScreen';
import { DepartureScreen } from '../../screens/organization/DepartureScreen';
import { EmployeeScreen } from '../../screens/organization/EmployeeScreen';
import { EmployeesScreen } from '../../screens/organization/EmployeesScreen';
import { RoleScreen } from '../../screens/organization/RoleScreen';
import { RolesScreen } from '../../screens/organization/RolesScreen';
import { SETTINGS_PERMISSIONS, SettingsScreen } from '../../screens/organization/SettingsScreen';
import { AddBranchScreen, AddBrandScreen } from '../../screens/organization/SetupScreens';
import { requireAccess } from '../screenLayouts';

const settingsLayout = requireAccess({ permissions: ['settings_edit'] });
const employeesLayout = requireAccess({ permissions: ['employees_edit'] });
const rolesLayout = requireAccess({ permissions: ['roles_edit'] });

export const organizationRoutes = {
  Settings: {
    screen: SettingsScreen,
    linking: 'settings',
    layout: requireAccess({ permissions: SETTINGS_PERMISSIONS }),
  },
  BusinessHours: { screen: BusinessHoursScreen, linking: 'settings/hours', layout: settingsLayout },
  AddBranch: { screen: AddBranchScreen, linking: 'settings/new-branch', layout: settingsLayout },
  AddBrand: { screen: AddBrandScreen, linking: 'settings/new-brand', layout: settingsLayout },
  Account: { screen: AccountScreen, linking: 'account' },
  AuditLog: {
    screen: AuditLogScreen,
    linking: 'settings/audit-log',
    layout: requireAccess({ permissions: ['audit_log_view'] }),
  },
  Brand: { screen: BrandScreen, linking: 'settings/brand', layout: settingsLayout },
  BranchProfile: {
    screen: BranchProfileScreen,
    linking: 'settings/branch',
    layout: settingsLayout,
  },
  Roles: { screen: RolesScreen, linking: 'settings/roles', layout: rolesLayout },
  Role: { screen: RoleScreen, linking: 'settings/role', layout: rolesLayout },
  Departure: {
    screen: DepartureScreen,
    linking: 'settings/employees/:employeeId/departure',
    layout: employeesLayout,
  },
  Employee: {
    screen: EmployeeScreen,
    linking: 'settings/employees/:employeeId',
    layout: employeesLayout,
  },
  Employees: {
    screen: EmployeesScreen,
    linking: 'settings/employees',
    layout: employeesLayout,
  },
};
