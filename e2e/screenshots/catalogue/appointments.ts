import { getInstant } from '../../support/environment';
import { DEMO_DATE } from '../fixtures';
import { getNextAppointment } from '../records';
import {
  chainSteps,
  expectAlert,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  scrollToText,
  selectOption,
  setSmallViewport,
  tapButtons,
  tapFirst,
  tapTab,
} from '../steps';
import type { AreaCatalogue, Step } from '../types';

const BOOKED_CARD = /, 11:00, Booked/;
const openSchedule = openAs('Manager', '/schedule');
const selectTwoAppointments = chainSteps(tapFirst('button', 'Select'), async ({ page }) => {
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
});

function reloadAt(time: string): Step {
  return async ({ phone, page }) => {
    await phone.setTime(getInstant(time, DEMO_DATE));
    await page.reload();
  };
}

const openEmptyClass = openNewBusiness(async ({ api, employeeId }) => {
  const service = await api.post('/services', {
    name: 'Mat Pilates',
    duration_minutes: 60,
    price: '600',
    category_id: null,
    is_resource_required: false,
    class_capacity: 12,
  });
  const { created_ids } = await api.post('/class-sessions', {
    service_id: service.id,
    staff_id: employeeId,
    resource_id: null,
    start_at: getInstant('14:00', DEMO_DATE),
    capacity: 12,
    repeat_week_count: 0,
  });
  return `/classes/${created_ids[0]}`;
});

export const appointmentScreens = {
  Home: {
    open: openAs('Manager', '/home'),
    expectedText: 'Up next',
    requestPath: '/home',
    empty: { open: openNewBusiness('/home'), expectedText: 'Finish setting up' },
    submitInvalid: tapButtons('Walk-in', 'Check in now'),
    extras: [
      {
        'clocked-in': ({ page }) =>
          page.getByLabel(/Jonas Berg, clocked in/).scrollIntoViewIfNeeded(),
        'walk-in': chainSteps(
          openAs('Front desk', '/home'),
          tapButtons('Walk-in'),
          fillField('Name', 'Han'),
          selectOption('Stretch'),
        ),
        checklist: chainSteps(
          openAs('Owner', '/home', 'Garden Street'),
          tapButtons('Finish setting up'),
        ),
        coach: chainSteps(openAs('Coach', '/home'), expectText('Up next')),
        'next-class': chainSteps(reloadAt('13:20'), expectText('Roster')),
      },
    ],
  },
  Schedule: {
    open: openSchedule,
    expectedText: 'Mat Pilates',
    requestPath: '/schedule',
    needsPermission: true,
    empty: {
      open: chainSteps(openNewBusiness('/schedule'), tapTab('List')),
      expectedText: 'Nothing booked yet',
    },
    submitInvalid: tapButtons('New appointment', /^Book$/),
    extras: [
      {
        dragging: ({ phone, page }) =>
          phone.dragCard(page.getByRole('button', { name: BOOKED_CARD }).first(), {
            right: 0.2,
            down: 1,
          }),
        'drag-refused': chainSteps(({ phone }) => phone.releaseCard(), expectAlert),
      },
      {
        blocks: chainSteps(openAs('Owner', '/schedule'), ({ phone }) =>
          phone.getButton('Not working').scrollIntoViewIfNeeded(),
        ),
        'blocked-time': tapButtons('First aid course'),
        'blocked-time-invalid': chainSteps(
          tapButtons(/^Until/),
          ({ phone }) => phone.pickTime('13:00'),
          tapButtons(/^Save/),
          expectAlert,
        ),
      },
      {
        'calendar-small': chainSteps(setSmallViewport, tapTab('Calendar')),
        'other-year': chainSteps(
          openAs('Manager', '/schedule?date=2026-12-30'),
          tapTab('Calendar'),
        ),
        'class-invalid': chainSteps(
          tapButtons('New appointment', 'Schedule a class instead', 'Schedule class'),
          expectAlert,
        ),
      },
      {
        calendar: tapTab('Calendar'),
        list: tapTab('List'),
        'list-selection': selectTwoAppointments,
      },
      {
        options: chainSteps(selectOption('Friday 15 January'), tapButtons('View options')),
        'list-no-matches': chainSteps(
          tapFirst('checkbox', 'No-show'),
          tapFirst('checkbox', 'Priya Nair'),
          tapButtons('Done'),
          tapTab('List'),
        ),
        'calendar-no-matches': tapTab('Calendar'),
      },
      {
        editor: chainSteps(
          openAs('Manager', '/schedule', 'Garden Street'),
          tapButtons('New appointment'),
        ),
        'editor-customers': tapButtons('Choose a customer'),
        'editor-filled': chainSteps(
          tapButtons(/^Ben .* 0900/, 'Choose a service'),
          selectOption('Cut and blow-dry'),
          selectOption('Sunday 17 January'),
          selectOption(/^\d\d:\d\d$/),
        ),
      },
    ],
  },
  AppointmentDetail: {
    open: openAs(
      'Manager',
      async (actor) => `/appointments/${(await getNextAppointment(actor)).id}`,
    ),
    expectedText: 'Move',
    requestPath: '/appointments/*',
    needsPermission: true,
    extras: [
      {
        'check-in-code': tapButtons('Check-in code'),
        early: chainSteps(
          openSchedule,
          tapFirst('button', /, 13:00, Booked/),
          expectText(/^Check-in opens/),
        ),
      },
      {
        'time-taken': chainSteps(
          tapButtons('Move', 'Other time'),
          ({ phone }) => phone.pickTime('11:45'),
          expectAlert,
        ),
      },
      {
        started: chainSteps(async ({ phone, page, demo }) => {
          await phone.setTime((await getNextAppointment(await demo.signInAs('Manager'))).start_at);
          await page.reload();
        }, expectText('Complete')),
      },
    ],
  },
  ClassRoster: {
    open: chainSteps(openSchedule, tapButtons('Mat Pilates')),
    expectedText: /^Attendees/,
    requestPath: '/class-sessions/*',
    needsPermission: true,
    empty: { open: openEmptyClass, expectedText: 'Nobody is booked yet' },
    extras: [
      {
        editor: tapButtons('Repeat'),
        waitlist: chainSteps(
          openSchedule,
          tapButtons('HIIT circuit'),
          scrollToText('Cancel class'),
        ),
        cancellation: tapButtons('Cancel class'),
      },
      {
        ended: chainSteps(setSmallViewport, reloadAt('14:35'), expectText('Ended')),
        completion: tapButtons('Finish class'),
      },
    ],
  },
  CopyAppointments: {
    open: chainSteps(
      openSchedule,
      tapTab('List'),
      selectTwoAppointments,
      tapButtons('Copy 2 appointments'),
    ),
    expectedText: 'Thu 21 Jan',
    requestPath: '/appointment-copies/preview',
    isForm: true,
    needsPermission: true,
    extras: [
      {
        'four-weeks': chainSteps(
          tapButtons('Increase Weeks', 'Increase Weeks', 'Increase Weeks'),
          expectText('Thu 11 Feb'),
        ),
      },
    ],
  },
} satisfies AreaCatalogue;
