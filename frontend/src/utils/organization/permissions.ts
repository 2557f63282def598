import { Permission, type RoleRequest } from '../../api/generated';
import { i18n } from '../../i18n';
import { joinDetails } from '../text';

export const PERMISSION_GROUPS = [
  'appointments',
  'customers',
  'checkout',
  'prepaid',
  'attendance',
  'payroll',
  'administration',
] as const;

type PermissionGroup = (typeof PERMISSION_GROUPS)[number];

const groupsByPermission: Record<Permission, PermissionGroup> = {
  appointments_own: 'appointments',
  appointments_all: 'appointments',
  appointments_check_in: 'appointments',
  appointments_cancel: 'appointments',
  customers_own: 'customers',
  customers_all: 'customers',
  customers_merge: 'customers',
  messages_send: 'customers',
  orders_checkout: 'checkout',
  orders_discount: 'checkout',
  orders_void: 'checkout',
  orders_refund: 'checkout',
  invoices_issue: 'checkout',
  cash_reconcile: 'checkout',
  orders_sell: 'prepaid',
  tickets_transfer: 'prepaid',
  balances_adjust: 'prepaid',
  programs_edit: 'prepaid',
  punches_own: 'attendance',
  punches_edit: 'attendance',
  requests_own: 'attendance',
  requests_approve: 'attendance',
  payslips_own: 'payroll',
  salaries_manage: 'payroll',
  settlements_lock: 'payroll',
  settlements_unlock: 'payroll',
  settings_edit: 'administration',
  employees_edit: 'administration',
  roles_edit: 'administration',
  data_import: 'administration',
  data_export: 'administration',
  audit_log_view: 'administration',
};

/** As `IMPLIED_PERMISSIONS` on the server. */
const impliedPermissions: Partial<Record<Permission, Permission>> = {
  appointments_all: 'appointments_own',
  customers_all: 'customers_own',
};

export function listGroupPermissions(group: PermissionGroup): Permission[] {
  return Object.values(Permission).filter((permission) => groupsByPermission[permission] === group);
}

/** Ticking a permission also ticks what it implies. Unticking one also unticks what implies it. */
export function togglePermission(permissions: Permission[], permission: Permission): Permission[] {
  if (permissions.includes(permission)) {
    return permissions.filter(
      (other) => other !== permission && impliedPermissions[other] !== permission,
    );
  }
  return [...new Set([...permissions, permission, impliedPermissions[permission] ?? permission])];
}

export function summarizeRole({ permissions, report_groups }: RoleRequest): string {
  return joinDetails(
    i18n.t('roles.permissionCount', { count: permissions.length }),
    report_groups.length > 0 && i18n.t('roles.reportCount', { count: report_groups.length }),
  );
}
