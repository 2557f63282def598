import { signOpenContract } from '../../support/contracts';
import { addCustomer } from '../../support/customers';
import { sellTicket } from '../../support/prepaid';
import { getFirstItem, getNextAppointment } from '../records';
import {
  chainSteps,
  disconnectNetwork,
  expectAlert,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  restoreNetwork,
  savePdf,
  selectOption,
  tapButtons,
  tapFirst,
} from '../steps';
import type { AreaCatalogue } from '../types';

/** Sells the next customer a ticket for every service, and opens the checkout of their visit. */
const openCheckoutWithTicket = openAs('Manager', async (manager) => {
  const appointment = await getNextAppointment(manager);
  const tickets: { id: string; price: string; service_keys: string[] }[] =
    await manager.api.get('/products?kind=ticket');
  const ticket = tickets.find(({ service_keys }) => service_keys.length === 0)!;
  await manager.api.post('/checkout', {
    customer_id: appointment.customer_id,
    product_id: ticket.id,
    expected_total: ticket.price,
    payment: { tender: 'terminal' },
  });
  return `/checkout?appointmentId=${appointment.id}`;
});

const openInvoice = openNewBusiness(async (owner) => {
  const order = await sellTicket(owner, (await addCustomer(owner, 'Hana Sato')).id);
  return `/orders/${order.id}/invoices/${order.invoices[0].id}`;
});

export const salesScreens = {
  UnpaidVisits: {
    open: openAs('Manager', '/unpaid-visits'),
    expectedText: /\$\d/,
    requestPath: '/unpaid-visits',
    needsPermission: true,
    empty: { open: openNewBusiness('/unpaid-visits'), expectedText: 'Everyone has paid' },
  },
  Checkout: {
    open: chainSteps(openAs('Manager', '/unpaid-visits'), tapFirst('button', /\$\d/)),
    expectedText: 'Add a discount',
    requestPath: '/checkout',
    isForm: true,
    needsPermission: true,
    submitInvalid: chainSteps(
      tapButtons('Add a discount'),
      fillField('Discount', '999999'),
      tapButtons('Apply discount'),
    ),
    extras: [
      {
        discount: chainSteps(tapButtons('Add a discount'), fillField('Discount', '300')),
        cash: chainSteps(tapButtons('Apply discount'), fillField('Cash received', '2000')),
        'offline-payment': chainSteps(
          disconnectNetwork,
          tapButtons(/^Take/),
          expectText('Try again'),
        ),
        paid: chainSteps(restoreNetwork, tapButtons('Try again'), expectText('Share PDF')),
      },
      {
        redemption: chainSteps(openCheckoutWithTicket, expectText('Add an item')),
        'extra-line': tapButtons('Add an item'),
        contract: chainSteps(
          openAs(
            'Manager',
            async (actor) => `/customers/${(await getFirstItem(actor, '/customers')).id}`,
          ),
          tapButtons('Sell', 'Monthly all-access'),
        ),
        'contract-signed': chainSteps(tapButtons('Read and sign'), ({ phone }) =>
          signOpenContract(phone),
        ),
      },
    ],
  },
  Orders: {
    open: openAs('Manager', '/orders'),
    expectedText: 'Yesterday',
    requestPath: '/orders',
    needsPermission: true,
    empty: { open: openNewBusiness('/orders'), expectedText: 'No orders yet' },
    extras: [
      {
        filter: chainSteps(tapButtons('Filter orders'), selectOption('Not paid')),
        'open-order': tapButtons('Done', '10 personal sessions'),
      },
    ],
  },
  OrderDetail: {
    open: openAs(
      'Manager',
      async (actor) =>
        `/orders/${(await getFirstItem(actor, '/orders?tender=cash&status=paid')).id}`,
    ),
    expectedText: /^Refund/,
    requestPath: '/orders/*',
    needsPermission: true,
    submitInvalid: chainSteps(
      tapButtons('Refund'),
      fillField('Amount', '999999'),
      fillField('Reason', 'Injury'),
      tapButtons(/^Refund NT/),
    ),
    extras: [
      {
        refund: tapButtons('Refund'),
        void: tapButtons('Close', 'Void order'),
        'void-error': chainSteps(tapButtons('Void order'), expectAlert),
      },
    ],
  },
  Invoice: {
    open: openInvoice,
    expectedText: 'Share PDF',
    requestPath: '/orders/*',
    needsPermission: true,
    extras: [{ actions: chainSteps(savePdf('Share PDF', 'invoice'), tapButtons('More actions')) }],
  },
  CashReconciliation: {
    open: openAs('Manager', '/cash-reconciliation'),
    expectedText: 'Counted cash',
    requestPath: '/business-days/*',
    needsPermission: true,
    submitInvalid: tapButtons(/^Close /),
    extras: [{ counted: fillField('Counted cash', '2900') }],
  },
  ReconciliationHistory: {
    open: chainSteps(openAs('Manager', '/cash-reconciliation'), tapButtons('Past days')),
    expectedText: /short/,
    requestPath: '/cash-reconciliations',
    needsPermission: true,
    empty: {
      open: chainSteps(openNewBusiness('/cash-reconciliation'), tapButtons('Past days')),
      expectedText: 'No day closed yet',
    },
    extras: [{ 'closed-day': tapButtons('short') }],
  },
} satisfies AreaCatalogue;
