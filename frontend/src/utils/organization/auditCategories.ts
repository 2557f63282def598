import { AuditAction } from '../../api/generated';

export const AUDIT_CATEGORIES = [
  'sales',
  'team',
  'attendance',
  'pay',
  'customers',
  'settings',
] as const;

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** A new action also needs its text under `actions` in i18n/en/audit.json. */
export const categoriesByAction: Record<AuditAction, AuditCategory> = {
  order_saved: 'sales',
  order_paid: 'sales',
  order_voided: 'sales',
  order_refunded: 'sales',
  invoice_issued: 'sales',
  invoice_voided: 'sales',
  ticket_transferred: 'sales',
  program_suspended: 'sales',
  suspension_ended: 'sales',
  expiry_extended: 'sales',
  balance_adjusted: 'sales',
  cash_reconciled: 'sales',
  product_created: 'sales',
  product_updated: 'sales',
  product_removed: 'sales',

  employee_added: 'team',
  employee_updated: 'team',
  employee_photo_changed: 'team',
  employee_roles_changed: 'team',
  employee_rehired: 'team',
  employment_updated: 'team',
  employment_ended: 'team',
  departure_cancelled: 'team',
  role_created: 'team',
  role_updated: 'team',
  role_deleted: 'team',
  default_merchant_changed: 'team',

  punch_added: 'attendance',
  punch_updated: 'attendance',
  punch_removed: 'attendance',
  request_decided: 'attendance',
  leave_type_created: 'attendance',
  leave_type_updated: 'attendance',
  leave_type_removed: 'attendance',

  pay_terms_saved: 'pay',
  pay_terms_removed: 'pay',
  payslips_sent: 'pay',
  settlement_confirmed: 'pay',
  month_locked: 'pay',
  month_unlocked: 'pay',

  customers_merged: 'customers',
  customer_deleted: 'customers',

  data_imported: 'customers',
  customers_exported: 'customers',
  orders_exported: 'sales',
  report_exported: 'sales',
  attendance_exported: 'attendance',
  payroll_exported: 'pay',

  brand_created: 'settings',
  brand_updated: 'settings',
  brand_logo_changed: 'settings',
  branch_created: 'settings',
  branch_updated: 'settings',
  hours_changed: 'settings',
  module_switched: 'settings',
  booking_code_regenerated: 'settings',
  booking_settings_changed: 'settings',
  message_channel_changed: 'settings',
  staff_availability_changed: 'settings',
  closure_created: 'settings',
  closure_updated: 'settings',
  closure_removed: 'settings',
  services_copied: 'settings',
  service_created: 'settings',
  service_updated: 'settings',
  service_removed: 'settings',
  resource_created: 'settings',
  resource_updated: 'settings',
  resource_removed: 'settings',
  template_created: 'settings',
  template_updated: 'settings',
  template_archived: 'settings',
  template_restored: 'settings',
};

export function listCategoryActions(category: AuditCategory): AuditAction[] {
  return Object.values(AuditAction).filter((action) => categoriesByAction[action] === category);
}
