import type { ApiClient } from '../support/api';
import { type Actor, addEmployee } from '../support/business';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { listSentPushes, registerDevice } from '../support/push';

async function expectVisitorBooking(api: ApiClient, coach: Actor, deviceToken: string) {
  const { appointments } = await coach.api.get(`/schedule?date=${TODAY}`);
  expect(appointments).toMatchObject([
    { customer_name: 'Ivy Lin', source: 'visitor', start_at: '2027-03-02T02:00:00Z' },
  ]);
  await expect
    .poll(async () => JSON.stringify(await listSentPushes(api, deviceToken)))
    .toContain('Ivy Lin');
}

test('a visitor scans the branch code in the app and books, and the coach gets a push', async ({
  phone,
  page,
  api,
  business,
}) => {
  const coach = await addEmployee(business.owner, 'Mia Wong', 'Coach');
  const deviceToken = await registerDevice(coach);
  const { booking_url } = await coach.api.get('/booking-settings');
  await phone.openApp();

  await phone.tapButton('Book a visit');
  await phone.scanCode(booking_url);
  await phone.tapButton('Personal training');
  await phone.tapButton('Anyone who is free');
  await phone.selectOption('Mia Wong');
  await phone.selectOption('10:00');
  await phone.tapButton('Continue with Tue 2 Mar, 10:00');
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0900 123 456');
  await phone.tapButton('Book Tue 2 Mar, 10:00');

  await expect(page.getByRole('img', { name: 'Check-in code' })).toBeVisible();
  await expectVisitorBooking(api, coach, deviceToken);
});

test.describe('without the app and without JavaScript', () => {
  test.use({ javaScriptEnabled: false, needsOwnContext: true });

  test('a visitor books on the web page, and the coach gets a push', async ({
    phone,
    page,
    api,
    business,
  }) => {
    const coach = await addEmployee(business.owner, 'Mia Wong', 'Coach');
    const deviceToken = await registerDevice(coach);
    const { booking_url } = await coach.api.get('/booking-settings');
    await phone.openWebPage(booking_url);

    await page.getByRole('link', { name: 'Personal training' }).click();
    await phone.getText('Choose').click();
    await page.getByRole('link', { name: 'Mia Wong' }).click();
    await page.getByRole('link', { name: '10:00' }).click();
    await phone.fillField('Name', 'Ivy Lin');
    await phone.fillField('Phone', '0900 123 456');
    await phone.tapButton('Book Tue 2 Mar, 10:00');

    await expect(page.getByRole('img', { name: 'Check-in code' })).toBeVisible();
    await expectVisitorBooking(api, coach, deviceToken);
  });
});
