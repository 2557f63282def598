import { addCustomer } from '../../support/customers';
import { chooseImportFile } from '../../support/imports';
import { sellTicket } from '../../support/prepaid';
import { getFirstItem } from '../records';
import {
  chainSteps,
  expectAlert,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  scrollToText,
  setSmallViewport,
  tapButtons,
  tapTab,
  toggleSwitch,
} from '../steps';
import type { AreaCatalogue } from '../types';

const MEMBER_LIST = [
  'Client Name;Mobile;Email;Birthday;Pricing option;Visits Remaining;Expiration Date',
  'Müller-Featherstonehaugh, Zoë Alexandra;0900123401;zoe@example.com;3 May;10 sessions;7;04/05/2027',
  "O'Neil, Sean;8.869E+11;;;10 sessions;1;06/07/2027",
  'Lin, Mei;900123403;mei@example.com;;20 sessions;12;',
  'Wu, Sam;0900123404;;;Monthly pass;Unlimited;',
].join('\n');

const openCustomerWithLongName = openNewBusiness(async (owner) => {
  await addCustomer(owner, 'Ken Sato', { phone: '0900123456' });
  const customer = await addCustomer(owner, 'Maximiliana Featherstonehaugh-Villanueva', {
    phone: '0900123456',
  });
  await sellTicket(owner, customer.id);
  return `/customers/${customer.id}`;
});

export const customerScreens = {
  Customers: {
    open: openAs('Manager', '/customers'),
    expectedText: /0900/,
    requestPath: '/customers',
    needsPermission: true,
    empty: { open: openNewBusiness('/customers'), expectedText: 'No customers yet' },
    submitInvalid: tapButtons('New customer', 'Add customer'),
    extras: [
      {
        'no-matches': chainSteps(({ phone }) => phone.fillSearch('Xyz'), expectText('No matches')),
      },
    ],
  },
  CustomerDetail: {
    open: openAs('Manager', async (actor) => {
      const { customer_name } = await getFirstItem(actor, '/orders?tender=program');
      const customer = await getFirstItem(actor, `/customers?search=${customer_name}`);
      return `/customers/${customer.id}`;
    }),
    expectedText: 'Visits',
    requestPath: '/customers/*',
    needsPermission: true,
    submitInvalid: chainSteps(tapButtons('Edit'), fillField('Name', ''), tapButtons(/^Save/)),
    extras: [
      {
        messaging: scrollToText('Delete customer'),
        visits: tapTab('Visits'),
        orders: tapTab('Orders'),
        contracts: tapTab('Contracts'),
        'message-invalid': chainSteps(tapButtons(/^Message$/, 'Send message'), expectAlert),
        message: fillField('Message', 'You left your towel here. It’s at the desk.'),
      },
      {
        'long-name': chainSteps(
          setSmallViewport,
          openCustomerWithLongName,
          expectText('Stretch ticket'),
        ),
        deletion: chainSteps(tapButtons('Delete customer'), expectText('Cancel')),
        editor: chainSteps(tapButtons('Cancel', 'Edit'), expectText('Ken Sato')),
      },
    ],
  },
  MergeSuggestions: {
    open: openAs('Manager', '/duplicate-customers'),
    expectedText: /Looks like/,
    requestPath: '/customer-merges/suggestions',
    needsPermission: true,
    empty: { open: openNewBusiness('/duplicate-customers'), expectedText: 'No duplicates found' },
  },
  CustomerMerge: {
    open: chainSteps(openAs('Manager', '/duplicate-customers'), tapButtons('Looks like')),
    expectedText: /^Merge into/,
    requestPath: '/customer-merges/preview',
    needsPermission: true,
  },
  CustomerImport: {
    open: openNewBusiness('/import'),
    expectedText: 'Choose a file',
    needsPermission: true,
    submitInvalid: ({ phone }) => chooseImportFile(phone, 'members.csv', '\n'),
    extras: [
      {
        columns: chainSteps(
          ({ phone }) => chooseImportFile(phone, 'members.csv', MEMBER_LIST),
          expectText('Check the columns'),
        ),
        'date-order': chainSteps(tapButtons('Preview the import'), expectText(/4 May 2027/)),
        preview: chainSteps(tapButtons('4 May 2027'), toggleSwitch('Leave these rows out')),
        'preview-rows': scrollToText('12 sessions'),
        result: chainSteps(tapButtons(/^Import 2 customers/), expectText('Import complete')),
      },
    ],
  },
} satisfies AreaCatalogue;
