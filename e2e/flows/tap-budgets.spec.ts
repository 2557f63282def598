import { addPaidCoach } from '../support/attendance';
import { addBranch, addEmployee, bookAppointment } from '../support/business';
import { addCustomer } from '../support/customers';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

/** Opens Home, and returns a function that reads the number of touches since then. */
async function openHome(phone, actor) {
  await phone.openApp(actor);
  const counter = await phone.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test('checking in the next customer takes 1 tap', async ({ phone, business }) => {
  await bookAppointment(business, '09:00');
  const getTapCount = await openHome(phone, business.owner);

  await phone.tapButton('Check in');

  await expect(phone.getText('Hana Sato is checked in')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('clocking in takes 2 taps', async ({ phone, business }) => {
  const getTapCount = await openHome(phone, await addPaidCoach(business.owner));

  await phone.tapTab('Clock');
  await phone.tapButton(/^Clock in$/);

  await expect
    .poll(async () => (await business.owner.api.get('/home')).attendance.clocked_in)
    .toHaveLength(1);
  expect(await getTapCount()).toBe(2);
});

test('a walk-in with a chosen customer and coach takes 5 taps', async ({
  phone,
  page,
  clock,
  business,
}) => {
  await addEmployee(business.owner, 'Mia Wong', 'Coach');
  await addCustomer(business.owner, 'Hana Sato');
  clock.now = getInstant('10:07');
  const getTapCount = await openHome(phone, business.owner);

  await phone.tapButton('Walk-in');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.insertText('han');
  await phone.tapButton('Hana Sato');
  await phone.selectOption('Personal training');
  await phone.selectOption('Mia Wong');
  await phone.tapButton('Check in now');

  await expect(phone.getText('With Mia Wong until 11:07')).toBeVisible();
  expect(await getTapCount()).toBe(5);
});

test('moving an appointment takes 1 tap and 1 drag', async ({ phone, business }) => {
  await bookAppointment(business, '10:00');
  const getTapCount = await openHome(phone, business.owner);

  await phone.tapTab('Schedule');
  await phone.dragCard(phone.getButton('Hana Sato, Personal training'), { down: 1 });
  await phone.releaseCard();

  await expect(phone.getText('Hana Sato moved to 11:00')).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('taking cash with an invoice takes 3 taps', async ({ phone, business }) => {
  const { id } = await bookAppointment(business, '09:00');
  await business.owner.api.post(`/appointments/${id}/check-in`);
  const getTapCount = await openHome(phone, business.owner);

  await phone.tapButton('Checkout');
  await phone.tapButton('Hana Sato');
  await phone.tapButton('Take NT$1,200 in cash');

  await expect(phone.getText('CEN-000001')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('switching branch takes 2 taps', async ({ phone, business }) => {
  await addBranch(business.owner, 'Riverside');
  const getTapCount = await openHome(phone, business.owner);

  await phone.tapButton('Switch branch');
  await phone.tapButton('Riverside');

  await expect(phone.getButton('Switch branch, now at Riverside')).toBeVisible();
  expect(await getTapCount()).toBe(2);
});
