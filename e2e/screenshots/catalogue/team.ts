import { addEmployee, bookAppointment, createBusiness, signInActor } from '../../support/business';
import { DEMO_DATE } from '../fixtures';
import {
  chainSteps,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  tapButtons,
  tapFirst,
  toggleSwitch,
} from '../steps';
import type { AreaCatalogue, Step } from '../types';

/** Opens the owner's view of the demo coach, or the screen at `subpath` below it. */
function openCoach(subpath = ''): Step {
  return async (context) => {
    const { employeeId } = await context.demo.signInAs('Coach');
    await openAs('Owner', `/settings/employees/${employeeId}${subpath}`)(context);
  };
}

const openFormerEmployeeWithBooking: Step = async ({ phone, api }) => {
  const business = await createBusiness(api);
  const coach = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  await bookAppointment(business, '10:00', { staff: coach, date: '2027-01-15' });
  await business.owner.api.put(`/employees/${coach.employeeId}/departure`, {
    last_day: DEMO_DATE,
    should_end_access_now: true,
    reassignments: [],
    customer_handovers: [],
  });
  await phone.openApp(business.owner, `/settings/employees/${coach.employeeId}`);
};

/** Opens `path` in a second brand that has no roles, as its default merchant, who needs none. */
function openUnstaffedBrand(path: string): Step {
  return async ({ phone, api }) => {
    const { owner } = await createBusiness(api);
    await owner.api.post('/organization/brands', {
      brand: { name: 'Lumi', primary_color: '#9C3D54', currency: 'TWD', phone_region: 'TW' },
      branch: { name: 'Harbour', address: '', timezone: 'Asia/Taipei' },
      weekly_hours: [],
      service: { name: 'Haircut', duration_minutes: 60, price: '1200' },
    });
    const merchant = await signInActor(api, owner.email, 'Harbour');
    await merchant.api.put(`/employees/${merchant.employeeId}/roles`, { role_ids: [] });
    for (const { id } of await merchant.api.get('/roles')) {
      await merchant.api.delete(`/roles/${id}`);
    }
    await phone.openApp(merchant, path);
  };
}

export const teamScreens = {
  Employees: {
    open: openAs('Owner', '/settings/employees'),
    expectedText: 'Jonas Berg',
    requestPath: '/employees',
    needsPermission: true,
    empty: {
      open: openUnstaffedBrand('/settings/employees'),
      expectedText: 'Nobody works here yet',
    },
    submitInvalid: tapButtons('Add an employee', 'Add employee'),
    extras: [
      {
        invitation: tapButtons('Add an employee'),
        'owner-only': chainSteps(openNewBusiness('/settings/employees'), expectText('Alex Chen')),
      },
    ],
  },
  Employee: {
    open: openCoach(),
    expectedText: 'End employment',
    requestPath: '/employees/*',
    needsPermission: true,
    submitInvalid: chainSteps(
      tapButtons('Change pay'),
      fillField('Monthly salary', ''),
      tapButtons(/^Save/),
    ),
    extras: [{ 'pay-terms': tapButtons('Change pay') }],
  },
  StaffAvailability: {
    open: openCoach('/availability'),
    expectedText: 'Weekly hours',
    requestPath: '/employees/*/availability',
    isForm: true,
    needsPermission: true,
    submitInvalid: chainSteps(
      openNewBusiness(({ employeeId }) => `/settings/employees/${employeeId}/availability`),
      toggleSwitch('Offers every service'),
      tapFirst('checkbox', 'Personal training'),
      tapButtons(/^Save/),
    ),
    extras: [
      {
        'own-hours': chainSteps(
          openAs('Owner', '/schedule'),
          tapButtons('Not working'),
          expectText('Weekly hours'),
        ),
      },
    ],
  },
  Departure: {
    open: openCoach('/departure'),
    expectedText: 'Last day',
    requestPath: '/employees/*',
    isForm: true,
    needsPermission: true,
  },
  Reassignment: {
    open: chainSteps(openFormerEmployeeWithBooking, tapButtons(/^1 booking/)),
    expectedText: /Hana Sato/,
    requestPath: '/reassignments/options',
    empty: {
      // As when a colleague has handed the booking over in the meantime.
      open: chainSteps(
        openFormerEmployeeWithBooking,
        ({ page }) =>
          page.route(/reassignments\/options/, (route) =>
            route.fulfill({ json: { staff: [], bookings: [] } }),
          ),
        tapButtons(/^1 booking/),
      ),
      expectedText: 'No bookings to hand over',
    },
  },
  Roles: {
    open: openAs('Owner', '/settings/roles'),
    expectedText: 'Front desk',
    requestPath: '/roles',
    needsPermission: true,
    empty: { open: openUnstaffedBrand('/settings/roles'), expectedText: 'No roles yet' },
  },
  Role: {
    open: openAs('Owner', async ({ api }) => {
      const roles: { id: string; name: string }[] = await api.get('/roles');
      return `/settings/role?roleId=${roles.find(({ name }) => name === 'Front desk')!.id}`;
    }),
    expectedText: 'Role name',
    requestPath: '/roles',
    isForm: true,
    needsPermission: true,
    submitInvalid: chainSteps(fillField('Role name', ''), tapButtons(/^Save/)),
  },
} satisfies AreaCatalogue;
