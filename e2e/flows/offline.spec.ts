import { bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';
import { readStoredCache, setAirplaneMode } from '../support/network';

const AGE_TEXT = /No connection\. Last updated 2[56] min ago\./;

test.describe(() => {
  test.use({ needsOwnContext: true });

  test('the loaded schedule and customers outlast an offline restart, with their age', async ({
    phone,
    page,
    business,
  }) => {
    await bookAppointment(business, '10:00');
    await business.owner.api.post('/customers', { name: 'Leo Martin', phone: '' });
    await phone.openApp(business.owner, '/schedule');
    await phone.tapButton('New appointment');
    await phone.tapButton('Choose a customer');
    await expect.poll(() => readStoredCache(phone)).toContain('Leo Martin');

    await setAirplaneMode(phone, true);
    await page.clock.setSystemTime(Date.now() + 25 * 60_000);
    await page.reload();

    await expect(phone.getButton(/Hana Sato.*10:00/)).toBeVisible();
    await expect(phone.getText(AGE_TEXT)).toBeVisible();
    await phone.tapButton('New appointment');
    await phone.tapButton('Choose a customer');
    await expect(phone.getButton('Leo Martin')).toBeVisible();
    await expect(page.getByRole('dialog').last()).toContainText(AGE_TEXT);
  });
});

test('an offline move is refused and does not run when the connection returns', async ({
  phone,
  business,
}) => {
  const { id } = await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/schedule');
  await expect(phone.getButton('Hana Sato')).toBeVisible();
  await setAirplaneMode(phone, true);

  await phone.dragCard(phone.getButton('Hana Sato'), { down: 0.25 });
  await phone.releaseCard();
  await expect(phone.getText('No connection, try again')).toBeVisible();

  // This booking's arrival shows that the app has caught up.
  await bookAppointment(business, '09:00', { customerName: 'Leo Martin' });
  await setAirplaneMode(phone, false);
  await expect(phone.getButton('Leo Martin')).toBeVisible();
  expect((await business.owner.api.get(`/appointments/${id}`)).version).toBe(1);
});
