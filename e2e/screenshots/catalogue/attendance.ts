import { expect } from '@playwright/test';

import { addPaidCoach, recordSlots } from '../../support/attendance';
import { DEMO_DATE } from '../fixtures';
import {
  chainSteps,
  disconnectNetwork,
  expectAlert,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  savePdf,
  selectOption,
  tapButtons,
} from '../steps';
import type { AreaCatalogue } from '../types';

export const attendanceScreens = {
  Clock: {
    open: openAs('Coach', '/clock'),
    expectedText: 'Start break',
    requestPath: '/clock',
    needsPermission: true,
    extras: [
      {
        'clocked-out': chainSteps(
          openNewBusiness(async (owner) => {
            await recordSlots(owner, DEMO_DATE, ['06:00']);
            return '/clock';
          }),
          tapButtons(/^Clock out$/),
          ({ phone }) => expect(phone.getButton('Clock in again')).toBeEnabled(),
        ),
        overtime: chainSteps(tapButtons('Start overtime'), expectText('On overtime')),
      },
      {
        'queued-punch': chainSteps(
          disconnectNetwork,
          tapButtons(/^Start break$/),
          expectText(/^No connection.*punch/),
        ),
      },
    ],
  },
  Attendance: {
    open: openAs('Coach', '/attendance'),
    expectedText: 'Days',
    requestPath: '/employees/*/attendance/*',
    needsPermission: true,
    empty: {
      open: openAs('Coach', '/attendance?month=2027-03'),
      expectedText: 'This month hasn’t started',
    },
  },
  AttendanceDay: {
    open: openAs('Coach', ({ employeeId }) => `/attendance/${employeeId}/${DEMO_DATE}`),
    expectedText: 'Punches',
    requestPath: '/employees/*/attendance/*',
    needsPermission: true,
    empty: {
      open: openNewBusiness(({ employeeId }) => `/attendance/${employeeId}/${DEMO_DATE}`),
      expectedText: 'No punches',
    },
    submitInvalid: tapButtons('Request a correction', 'Send request'),
    extras: [
      { 'missing-punch': chainSteps(openAs('Coach', '/attendance'), tapButtons('Missing punch')) },
    ],
  },
  TeamAttendance: {
    open: openAs('Owner', '/team-attendance'),
    expectedText: 'Jonas Berg',
    requestPath: '/attendance/*',
    needsPermission: true,
    empty: {
      open: chainSteps(openNewBusiness('/team-attendance'), tapButtons('Previous month')),
      expectedText: 'No employees that month',
    },
  },
  AttendanceRequests: {
    open: openAs('Coach', '/requests'),
    expectedText: /^(Approved|Pending)/,
    requestPath: '/requests',
    needsPermission: true,
    empty: { open: openNewBusiness('/requests'), expectedText: 'No requests yet' },
    submitInvalid: tapButtons(/^Leave$/, 'Send request'),
    extras: [
      { leave: tapButtons(/^Leave$/) },
      {
        overtime: tapButtons(/^Overtime$/),
        'overtime-error': chainSteps(tapButtons('Send request'), expectAlert),
      },
    ],
  },
  AttendanceRequest: {
    open: chainSteps(openAs('Owner', '/approvals'), tapButtons('Priya Nair')),
    expectedText: 'Reason',
    requestPath: '/requests/*',
    needsPermission: true,
  },
  Approvals: {
    open: openAs('Owner', '/approvals'),
    expectedText: /Priya Nair/,
    requestPath: '/approvals',
    needsPermission: true,
    empty: { open: openNewBusiness('/approvals'), expectedText: 'Nothing to approve' },
  },
  LeaveReassignment: {
    open: openAs('Manager', '/staff-reassignment'),
    expectedText: 'Someone can’t come in?',
    requestPath: '/staff',
    isForm: true,
    needsPermission: true,
    submitInvalid: chainSteps(
      tapButtons('Who is away?'),
      selectOption('Theo'),
      tapButtons(/^Record leave/),
    ),
    extras: [
      {
        filled: chainSteps(
          tapButtons('Who is away?'),
          selectOption('Theo'),
          selectOption('Sick leave'),
        ),
      },
    ],
  },
  LeaveTypes: {
    open: openAs('Owner', '/settings/leave-types'),
    expectedText: 'Sick leave',
    requestPath: '/leave-types',
    needsPermission: true,
    empty: {
      open: openNewBusiness(async ({ api }) => {
        for (const { id } of await api.get('/leave-types')) {
          await api.delete(`/leave-types/${id}`);
        }
        return '/settings/leave-types';
      }),
      expectedText: /^No leave types/,
    },
    submitInvalid: chainSteps(tapButtons('Sick leave'), fillField('Name', ''), tapButtons(/^Save/)),
  },
  Payslip: {
    open: openAs('Coach', '/payslip?month=2026-12'),
    expectedText: /^Confirm Dec/,
    requestPath: '/employees/*/payslips/*',
    needsPermission: true,
    empty: {
      open: openNewBusiness('/payslip?month=2026-12'),
      expectedText: 'No payslip for this month',
    },
    extras: [
      {
        shared: savePdf('Share PDF', 'payslip'),
        'no-pay-terms': chainSteps(openNewBusiness('/payslip'), expectText('Set pay')),
      },
    ],
  },
  Settlement: {
    open: openAs('Owner', '/settlement'),
    expectedText: 'Total net pay',
    requestPath: '/settlements/*',
    needsPermission: true,
    empty: {
      open: openNewBusiness('/settlement?month=2026-12'),
      expectedText: 'No employees that month',
    },
    extras: [
      {
        lock: tapButtons('Review and lock'),
        'lock-with-absences': chainSteps(
          openNewBusiness(async (owner) => {
            await addPaidCoach(owner);
            return '/settlement?month=2027-01';
          }),
          tapButtons('Review and lock'),
        ),
      },
    ],
  },
} satisfies AreaCatalogue;
