import { addBranch, bookAppointment, createBusiness } from '../../support/business';
import { getInstant } from '../../support/environment';
import { bookAsVisitor } from '../../support/visitors';
import { DEMO_DATE } from '../fixtures';
import {
  chainSteps,
  expectText,
  fillField,
  openAs,
  savePdf,
  scanCode,
  scrollToText,
  selectOption,
  tapButtons,
} from '../steps';
import type { AreaCatalogue, Step } from '../types';

/** Opens the branch's booking screen without a login. */
function openVisitorBooking(branchName: string): Step {
  return async ({ phone, demo }) => {
    const manager = await demo.signInAs('Manager', branchName);
    const { booking_code } = await manager.api.get('/booking-settings');
    await phone.openApp(undefined, `/book/${booking_code}`);
  };
}

const openBranchWithoutServices: Step = async ({ phone, api }) => {
  const owner = await addBranch((await createBusiness(api)).owner, 'Harbour');
  const { booking_code } = await owner.api.get('/booking-settings');
  await phone.openApp(undefined, `/book/${booking_code}`);
};

const fillVisitorDetails = chainSteps(
  tapButtons('Continue with'),
  fillField('Name', 'Ivy Lin'),
  fillField('Phone', '0988 123 456'),
);

export const visitorScreens = {
  CheckInScan: {
    open: openAs('Manager', '/scan'),
    expectedText: 'Scan to check in',
    needsPermission: true,
    submitInvalid: scanCode('NOSUCHCODE'),
    extras: [
      {
        'id-card': chainSteps(
          async ({ phone, demo }) =>
            phone.scanCode(`foyer-employee/${(await demo.signInAs('Coach')).employeeId}`),
          expectText(/Jonas Berg/),
        ),
        'checked-in': chainSteps(async ({ phone, api }) => {
          const business = await createBusiness(api);
          const appointment = await bookAppointment(business, '11:00', { date: DEMO_DATE });
          await phone.openApp(business.owner, '/scan');
          await phone.scanCode(appointment.check_in_code);
        }, expectText('Checked in at 10:42')),
        'camera-blocked': chainSteps(async ({ phone, page }) => {
          await phone.refuseCamera('blocked');
          await page.reload();
        }, expectText('Camera access is off')),
      },
      {
        'manual-code': tapButtons('Enter a code instead'),
        'manual-code-invalid': chainSteps(
          tapButtons(/^Check in$/),
          expectText('This is required.'),
        ),
      },
    ],
  },
  BookingCode: {
    open: openAs('Owner', '/booking-code'),
    expectedText: 'Print poster',
    requestPath: '/booking-settings',
    extras: [
      {
        settings: chainSteps(savePdf('Print poster', 'poster'), scrollToText('Replace this code')),
      },
    ],
  },
  VisitorScan: {
    open: chainSteps(({ phone }) => phone.openApp(), tapButtons(/Book a visit|預約/)),
    expectedText: 'Scan to book',
    isUnbranded: true,
    needsReopen: true,
    submitInvalid: scanCode('https://example.com/menu'),
  },
  VisitorBooking: {
    open: openVisitorBooking('Riverside'),
    expectedText: 'HIIT circuit',
    requestPath: '/public/branches/*',
    isForm: true,
    needsReopen: true,
    empty: { open: openBranchWithoutServices, expectedText: 'Nothing to book yet' },
    submitInvalid: chainSteps(
      tapButtons('HIIT circuit'),
      selectOption('17:00'),
      tapButtons('Continue with', 'Join the waitlist'),
    ),
    extras: [
      {
        'class-time': chainSteps(tapButtons('HIIT circuit'), selectOption('17:00')),
        waitlisted: chainSteps(
          fillVisitorDetails,
          tapButtons('Join the waitlist'),
          expectText('You’re on the waitlist'),
        ),
      },
      {
        time: chainSteps(
          openVisitorBooking('Garden Street'),
          tapButtons('Cut and blow-dry'),
          selectOption('Sunday 17 January'),
          selectOption(/^\d\d:\d\d$/),
        ),
        details: fillVisitorDetails,
        booked: chainSteps(tapButtons('Book Sun 17 Jan'), expectText('You’re booked')),
        saved: chainSteps(tapButtons('Back'), expectText('Here as a customer?')),
      },
    ],
  },
  VisitorConfirmation: {
    open: async ({ phone, api }) => {
      await phone.openApp();
      await phone.setTime(getInstant('08:00'));
      const { token } = await bookAsVisitor(api, await createBusiness(api), '10:00');
      await phone.openApp(undefined, `/book/manage/${token}`);
    },
    expectedText: 'You’re booked',
    requestPath: '/public/bookings/*',
    needsReopen: true,
    extras: [
      {
        cancellation: tapButtons('Cancel booking'),
        cancelled: chainSteps(tapButtons('Yes, cancel it'), expectText('Book again')),
      },
    ],
  },
} satisfies AreaCatalogue;
