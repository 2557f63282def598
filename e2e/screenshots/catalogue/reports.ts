import { bookAppointment, createBusiness } from '../../support/business';
import {
  chainSteps,
  openAs,
  openNewBusiness,
  scrollToText,
  selectOption,
  tapButtons,
  tapTab,
} from '../steps';
import type { AreaCatalogue, Step } from '../types';

const openReports = openAs('Manager', '/reports?month=2026-12');

const openDayWithoutAppointments: Step = async ({ phone, page, api }) => {
  const business = await createBusiness(api);
  await bookAppointment(business, '10:00', { date: '2027-01-13' });
  await phone.openApp(business.owner, '/reports?group=appointments');
  await page.getByRole('slider').click({ position: { x: 4, y: 60 } });
  await phone.tapButton('Fri 1 Jan');
};

export const reportScreens = {
  Reports: {
    open: openReports,
    expectedText: 'Bank transfer',
    requestPath: '/reports/revenue',
    needsPermission: true,
    empty: { open: openNewBusiness('/reports'), expectedText: /^Nothing in/ },
    extras: [
      {
        'revenue-breakdowns': scrollToText('Bank transfer'),
        bookings: tapTab('Bookings'),
        attendance: tapTab('Attendance'),
        performance: chainSteps(tapTab('Performance'), selectOption(/^All \d branches/)),
        'performance-staff': scrollToText('By staff'),
        'month-picker': tapButtons('Choose a month'),
      },
    ],
  },
  ReportAppointments: {
    open: chainSteps(openReports, tapTab('Bookings'), tapButtons(/^No-show/)),
    expectedText: /\d\d:\d\d/,
    requestPath: '/appointments',
    needsPermission: true,
    empty: { open: openDayWithoutAppointments, expectedText: 'No matches' },
  },
  PrepaidReport: {
    open: openAs('Manager', '/reports/prepaid'),
    expectedText: 'Due to renew',
    requestPath: '/reports/prepaid',
    needsPermission: true,
    empty: { open: openNewBusiness('/reports/prepaid'), expectedText: 'Nothing prepaid right now' },
  },
} satisfies AreaCatalogue;
