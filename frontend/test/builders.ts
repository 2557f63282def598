import {
  type AppointmentSummary,
  type BalanceSummary,
  type ClassSessionSummary,
  type Membership,
  Module,
  Permission,
} from '../src/api/generated';

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    brand: {
      id: 'brand',
      name: 'Northside',
      logo_file_id: null,
      primary_color: '#0E7466',
      currency: 'TWD',
      phone_region: 'TW',
      language: 'en',
    },
    branch: {
      id: 'branch',
      name: 'Riverside',
      address: '',
      timezone: 'Asia/Taipei',
      is_head_office: false,
    },
    employee: { id: 'mia', name: 'Mia Wong', status: 'active', home_branch_id: 'branch' },
    role_names: ['Owner'],
    permissions: Object.values(Permission),
    report_groups: [],
    modules: Object.values(Module),
    is_default_merchant: false,
    is_organization_creator: false,
    ...overrides,
  };
}

export function buildAppointment(
  startTime: string,
  endTime: string,
  overrides: Partial<AppointmentSummary> = {},
): AppointmentSummary {
  return {
    id: `${startTime}-${endTime}`,
    customer_id: 'hana',
    customer_name: 'Hana Sato',
    service_id: 'training',
    service_name: 'Personal training',
    staff_id: 'mia',
    staff_name: 'Mia Wong',
    resource_id: null,
    class_session_id: null,
    start_at: `2027-03-02T${startTime}:00+08:00`,
    end_at: `2027-03-02T${endTime}:00+08:00`,
    status: 'booked',
    source: 'staff',
    version: 1,
    visitor_name: null,
    ...overrides,
  };
}

export function buildClassSession(
  overrides: Partial<ClassSessionSummary> = {},
): ClassSessionSummary {
  return {
    id: 'class',
    service_id: 'pilates',
    service_name: 'Mat Pilates',
    staff_id: 'mia',
    staff_name: 'Mia Wong',
    resource_id: null,
    start_at: '2027-03-02T10:00:00+08:00',
    end_at: '2027-03-02T11:00:00+08:00',
    capacity: 12,
    booked_count: 0,
    waitlist_count: 0,
    seat_statuses: [],
    is_cancelled: false,
    version: 1,
    ...overrides,
  };
}

export function buildBalance(overrides: Partial<BalanceSummary> = {}): BalanceSummary {
  return {
    id: 'balance',
    kind: 'ticket',
    name: 'Stretch ticket',
    customer_id: 'hana',
    customer_name: 'Hana Sato',
    product_id: null,
    service_keys: [],
    service_names: [],
    uses_total: 5,
    uses_left: 4,
    expires_on: '2027-05-31',
    suspension_first_date: null,
    suspension_last_date: null,
    state: 'active',
    ...overrides,
  };
}
