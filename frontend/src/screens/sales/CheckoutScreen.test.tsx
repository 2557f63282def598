import { screen, userEvent } from '@testing-library/react-native';

import { CheckoutScreen } from './CheckoutScreen';
import { buildAppointment } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { buildRefusal, dropConnection, stubServer } from '../../../test/server';

const TICKET = {
  id: 'ticket',
  kind: 'ticket',
  name: '4 visits',
  uses_left: 4,
  uses_total: 4,
  expires_on: '2027-03-31',
};
const WITH_TICKET = { balances: [TICKET], preselected_balance_id: TICKET.id };

function buildDraft(price, overrides = {}) {
  return {
    data: {
      kind: 'appointment',
      order_id: null,
      order_version: 0,
      customer_name: 'Hana Sato',
      appointment: buildAppointment('10:00', '11:00'),
      main_line: { name: 'Personal training', unit_price: price, quantity: 1, amount: price },
      extra_lines: [],
      discount: null,
      balances: [],
      preselected_balance_id: null,
      minor_unit_digits: 2,
      contract: null,
      ...overrides,
    },
  };
}

/** Returns the list that records each checkout's body. `laterDraft` applies after the first one. */
async function renderCheckout({
  draft = buildDraft('1200'),
  laterDraft = draft,
  answerCheckout = dropConnection,
  membership,
} = {}) {
  const bodies = [];
  stubServer(({ method, data }) => {
    if (method === 'get') {
      return bodies.length === 0 ? draft : laterDraft;
    }
    bodies.push(JSON.parse(data));
    return answerCheckout();
  });
  await renderScreen(<CheckoutScreen route={{ params: { appointmentId: 'visit' } }} />, {
    membership,
  });
  await screen.findByText('Hana Sato');
  return bodies;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a changed price is shown for confirmation', async () => {
  await renderCheckout({
    laterDraft: buildDraft('1500'),
    answerCheckout: () => buildRefusal('price_changed'),
  });

  await pressButton('Take NT$1,200 in cash');

  expect(await screen.findByRole('button', { name: 'Take NT$1,500 in cash' })).toBeOnTheScreen();
  expect(await screen.findByText(/A price has just changed/)).toBeOnTheScreen();
});

test('a visit that a colleague has just paid leads to their order', async () => {
  const refusal = buildRefusal('order_already_paid', { order_id: 'order' });
  await renderCheckout({ laterDraft: refusal, answerCheckout: () => refusal });

  await pressButton('Take NT$1,200 in cash');

  expect(await screen.findByRole('button', { name: 'View order' })).toBeOnTheScreen();
});

test('the refusal of an expired ticket names its last day', async () => {
  const refusal = buildRefusal('balance_expired', { kind: 'ticket', expires_on: '2027-03-31' });
  await renderCheckout({ draft: buildDraft('1200', WITH_TICKET), answerCheckout: () => refusal });

  await pressButton('Redeem 1 ticket use');

  expect(await screen.findByText('This ticket expired on 31 March.')).toBeOnTheScreen();
});

test('a discount rules out the preselected ticket', async () => {
  const discount = { kind: 'amount', value: '200' };

  await renderCheckout({ draft: buildDraft('1200', { ...WITH_TICKET, discount }) });

  expect(screen.getByRole('button', { name: 'Take NT$1,000 in cash' })).toBeOnTheScreen();
});

test('a retry of "Pay later" takes no payment', async () => {
  const bodies = await renderCheckout();
  await pressButton('Pay later');

  await pressButton('Try again');

  expect(bodies.map(({ payment }) => payment)).toEqual([null, null]);
});

test('no invoice is requested while its module is off', async () => {
  const bodies = await renderCheckout({ membership: { modules: ['appointments', 'checkout'] } });

  await pressButton('Take NT$1,200 in cash');

  expect(bodies[0].payment.should_issue_invoice).toBe(false);
});

test('a role without the permission is offered no discount', async () => {
  await renderCheckout({ membership: { permissions: ['orders_checkout'] } });

  expect(screen.queryByRole('button', { name: 'Add a discount' })).toBeNull();
});

test('an unfinished cash amount does not block a ticket that applies again', async () => {
  const discount = { kind: 'amount', value: '200' };
  const bodies = await renderCheckout({ draft: buildDraft('1200', { ...WITH_TICKET, discount }) });
  await userEvent.paste(screen.getByLabelText('Cash received'), '10.');
  await pressButton(/^Discount/);
  await pressButton('Remove discount');

  await pressButton('Redeem 1 ticket use');

  expect(bodies).toMatchObject([{ payment: { tender: 'ticket' } }]);
});
