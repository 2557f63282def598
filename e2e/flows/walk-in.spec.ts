import { addCustomer } from '../support/customers';
import { getInstant, TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, clock, business }) => {
  clock.now = getInstant('10:07');
  await phone.openApp(business.owner);
  await phone.tapButton('Walk-in');
});

/** Submits the open form, and returns today's appointments. */
async function submitWalkIn(phone, { owner }) {
  await phone.selectOption('Personal training');
  await phone.tapButton('Check in now');
  await expect(phone.getText('With Alex Chen until 11:07')).toBeVisible();
  return (await owner.api.get(`/schedule?date=${TODAY}`)).appointments;
}

test('a new customer is checked in', async ({ phone, business }) => {
  await phone.fillField('Name', 'Ivy Chen');

  expect(await submitWalkIn(phone, business)).toMatchObject([
    { customer_name: 'Ivy Chen', status: 'checked_in' },
  ]);
});

test('a suggested customer is not added again', async ({ phone, business }) => {
  const customer = await addCustomer(business.owner, 'Hana Sato');

  await phone.fillField('Name', 'han');
  await phone.tapButton('Hana Sato');

  expect(await submitWalkIn(phone, business)).toMatchObject([{ customer_id: customer.id }]);
});
