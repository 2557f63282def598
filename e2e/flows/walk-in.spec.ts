import { addEmployee } from '../support/business';
import { getInstant, TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';

const TAP_BUDGET = 5;

/** Opens Home at 10:07, and returns a function that reads the number of taps since then. */
async function openHomeWithTapCounter(phone, clock, actor) {
  clock.now = getInstant('10:07');
  await phone.openApp(actor);
  const counter = await phone.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

async function listAppointments({ owner }) {
  return (await owner.api.get(`/schedule?date=${TODAY}`)).appointments;
}

test('a new customer is checked in within the tap budget', async ({
  phone,
  page,
  clock,
  business,
}) => {
  const getTapCount = await openHomeWithTapCounter(phone, clock, business.owner);

  await phone.tapButton('Walk-in');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.insertText('Ivy Chen');
  await phone.selectOption('Personal training');
  await phone.tapButton('Check in now');

  await expect(phone.getText('With Alex Chen until 11:07')).toBeVisible();
  expect(await listAppointments(business)).toMatchObject([
    { customer_name: 'Ivy Chen', status: 'checked_in' },
  ]);
  expect(await getTapCount()).toBeLessThanOrEqual(TAP_BUDGET);
});

test('choosing an existing customer and a coach stays within the tap budget', async ({
  phone,
  clock,
  business,
}) => {
  await addEmployee(business.owner, 'Mia Wong', 'Coach');
  const customer = await business.owner.api.post('/customers', { name: 'Hana Sato', phone: '' });
  const getTapCount = await openHomeWithTapCounter(phone, clock, business.owner);

  await phone.tapButton('Walk-in');
  await phone.fillField('Name', 'han');
  await phone.tapButton('Hana Sato');
  await phone.selectOption('Personal training');
  await phone.selectOption('Mia Wong');
  await phone.tapButton('Check in now');

  await expect(phone.getText('With Mia Wong until 11:07')).toBeVisible();
  expect(await listAppointments(business)).toMatchObject([{ customer_id: customer.id }]);
  expect(await getTapCount()).toBe(TAP_BUDGET);
});
