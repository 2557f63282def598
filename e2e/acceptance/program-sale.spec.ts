import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { sellTicket } from '../support/prepaid';

test('a 10-session program sold for 3000 in cash gives a paid order, 10 sessions and the next invoice', async ({
  phone,
  business: { owner },
}) => {
  const earlierOrder = await sellTicket(owner, (await addCustomer(owner, 'Leo Martin')).id);
  expect(earlierOrder.invoices).toMatchObject([{ number: 'CEN-000001' }]);
  const customer = await addCustomer(owner, 'Noor Aziz');
  await phone.openApp(owner);

  await phone.tapButton('Programs');
  await phone.tapButton('Sell a program');
  await phone.tapButton('New program');
  await phone.fillField('Name', '10 stretch sessions');
  await phone.fillField('Price', '3000');
  await phone.fillField('Sessions', '10');
  await phone.tapButton('Add program');
  await phone.tapButton('10 stretch sessions');
  await phone.tapButton('Noor Aziz');
  await phone.tapButton('Take NT$3,000 in cash');

  await expect(phone.getText('CEN-000002')).toBeVisible();
  const orders = await owner.api.get(`/orders?customer_id=${customer.id}`);
  expect(orders.items).toMatchObject([
    { kind: 'program', status: 'paid', tender: 'cash', total: '3000.00' },
  ]);
  await phone.openApp(owner, `/customers/${customer.id}`);
  await expect(phone.getButton(/10 stretch sessions.* 10 of 10 left/)).toBeVisible();
});
