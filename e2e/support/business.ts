import { type ApiClient, generateEmail } from './api';
import { getInstant } from './environment';

/** An employee at one branch. `api` sends requests under `/branches/<id>`. */
export interface Actor {
  employeeId: string;
  branchId: string;
  email: string;
  api: ApiClient;
}

export interface Business {
  owner: Actor;
  serviceId: string;
}

const WEEKLY_HOURS = Array.from({ length: 7 }, (_, weekday) => ({
  weekday,
  open_minute: 9 * 60,
  close_minute: 18 * 60,
  breaks: [{ start_minute: 12 * 60, end_minute: 13 * 60 }],
}));

function buildBranchBody(name: string) {
  return {
    branch: { name, address: '18 Quay Road', timezone: 'Asia/Taipei' },
    weekly_hours: WEEKLY_HOURS,
  };
}

export async function signInActor(
  api: ApiClient,
  email: string,
  branchName: string,
): Promise<Actor> {
  const userApi = await api.signIn(email);
  const { memberships } = await userApi.get('/account');
  const { branch, employee } = memberships.find(
    (membership: { branch: { name: string } }) => membership.branch.name === branchName,
  );
  return {
    employeeId: employee.id,
    branchId: branch.id,
    email,
    api: userApi.scopeToBranch(branch.id),
  };
}

/** Sets up "Northside" with the branch "Central", owner Alex Chen and one 60-minute service. */
export async function createBusiness(api: ApiClient): Promise<Business> {
  const email = generateEmail();
  const userApi = await api.signIn(email);
  await userApi.post('/organizations', {
    owner_name: 'Alex Chen',
    brand: { name: 'Northside', primary_color: '#0E7466', currency: 'TWD', phone_region: 'TW' },
    service: { name: 'Personal training', duration_minutes: 60, price: '1200' },
    ...buildBranchBody('Central'),
  });
  const owner = await signInActor(api, email, 'Central');
  const { services } = await owner.api.get('/catalog');
  return { owner, serviceId: services[0].id };
}

/** Returns the owner at the new branch. */
export async function addBranch(owner: Actor, name: string): Promise<Actor> {
  await owner.api.post('/brand/branches', buildBranchBody(name));
  return signInActor(owner.api, owner.email, name);
}

export async function addEmployee(owner: Actor, name: string, roleName: string): Promise<Actor> {
  const email = generateEmail();
  const roles: { id: string; name: string }[] = await owner.api.get('/roles');
  const roleIds = roles.filter((role) => role.name === roleName).map((role) => role.id);
  const employee = await owner.api.post('/employees', {
    name,
    email,
    is_bookable: true,
    role_ids: roleIds,
  });
  const api = (await owner.api.signIn(email)).scopeToBranch(owner.branchId);
  return { employeeId: employee.id, branchId: owner.branchId, email, api };
}

interface BookingOptions {
  customerName?: string;
  date?: string;
  staff?: Actor;
}

/** Books a new customer, by default Hana Sato with the owner today. */
export async function bookAppointment(
  { owner, serviceId }: Business,
  time: string,
  { customerName = 'Hana Sato', date, staff = owner }: BookingOptions = {},
) {
  const customer = await owner.api.post('/customers', { name: customerName, phone: '' });
  return owner.api.post('/appointments', {
    customer_id: customer.id,
    service_id: serviceId,
    staff_id: staff.employeeId,
    resource_id: null,
    start_at: getInstant(time, date),
    notes: '',
  });
}
