import { addBranch, createBusiness } from '../../support/business';
import {
  chainSteps,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  selectOption,
  tapButtons,
} from '../steps';
import type { AreaCatalogue } from '../types';

export const settingsScreens = {
  More: { open: openAs('Owner', '/more'), expectedText: 'Switch branch' },
  Settings: {
    open: openAs('Owner', '/settings'),
    expectedText: 'Branch profile',
    needsPermission: true,
  },
  Services: {
    open: openAs('Owner', '/settings/services'),
    expectedText: /Reformer/,
    requestPath: '/catalog',
    needsPermission: true,
    empty: {
      open: async ({ phone, api }) =>
        phone.openApp(
          await addBranch((await createBusiness(api)).owner, 'Harbour'),
          '/settings/services',
        ),
      expectedText: 'No services yet',
    },
    submitInvalid: chainSteps(
      tapButtons('Reformer'),
      fillField('Service name', ''),
      tapButtons(/^Save/),
    ),
    extras: [{ editor: tapButtons('Reformer') }],
  },
  Resources: {
    open: openAs('Owner', '/settings/resources'),
    expectedText: 'Studio A',
    requestPath: '/catalog',
    needsPermission: true,
    empty: { open: openNewBusiness('/settings/resources'), expectedText: 'No resources yet' },
    submitInvalid: chainSteps(
      tapButtons('Studio A'),
      fillField('Resource name', ''),
      tapButtons(/^Save/),
    ),
    extras: [{ editor: tapButtons('Studio A') }],
  },
  BusinessHours: {
    open: openAs('Owner', '/settings/hours'),
    expectedText: 'Monday',
    requestPath: '/business-hours',
    isForm: true,
    needsPermission: true,
    extras: [
      {
        editor: tapButtons('Monday'),
        'validation-error': chainSteps(
          tapButtons(/^Break ends/),
          ({ phone }) => phone.pickTime('11:00'),
          tapButtons('Done', 'Save hours'),
          expectText('A break must end after it starts.'),
        ),
      },
    ],
  },
  Closures: {
    open: openAs('Owner', '/settings/closures'),
    expectedText: /New flooring/,
    requestPath: '/closures',
    needsPermission: true,
    empty: { open: openNewBusiness('/settings/closures'), expectedText: 'No closures planned' },
    submitInvalid: chainSteps(
      tapButtons('New flooring'),
      fillField('Reason', 'New flooring. '.repeat(20)),
      tapButtons(/^Save/),
    ),
    extras: [{ editor: tapButtons('New flooring') }],
  },
  Brand: {
    open: openAs('Owner', '/settings/brand'),
    expectedText: 'Brand name',
    needsPermission: true,
    needsReopen: true,
    submitInvalid: chainSteps(fillField('Brand name', ''), tapButtons(/^Save/)),
    extras: [{ 'custom-color': tapButtons('Mix another colour') }],
  },
  BranchProfile: {
    open: openAs('Owner', '/settings/branch'),
    expectedText: 'Branch name',
    requestPath: '/profile',
    isForm: true,
    needsPermission: true,
    submitInvalid: chainSteps(fillField('Branch name', ''), tapButtons(/^Save/)),
  },
  AddBranch: {
    open: openAs('Owner', '/settings/new-branch'),
    expectedText: 'Branch name',
    requestPath: '/regional-options',
    isForm: true,
    needsPermission: true,
    submitInvalid: tapButtons('Continue'),
  },
  AddBrand: {
    open: openAs('Owner', '/settings/new-brand'),
    expectedText: 'Brand name',
    requestPath: '/regional-options',
    isForm: true,
    needsPermission: true,
    isUnbranded: true,
    submitInvalid: tapButtons('Continue'),
  },
  AuditLog: {
    open: openAs('Owner', '/settings/audit-log'),
    expectedText: /Alex Chen/,
    requestPath: '/audit-log',
    needsPermission: true,
    empty: {
      open: chainSteps(openNewBusiness('/settings/audit-log'), selectOption('Sales')),
      expectedText: 'No matches',
    },
    extras: [{ filter: tapButtons('Filter the log') }],
  },
} satisfies AreaCatalogue;
