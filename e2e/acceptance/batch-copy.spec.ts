import { bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('2 appointments copied weekly ×4 around one taken slot give 7 copies and 1 skipped', async ({
  phone,
  page,
  business,
}) => {
  await bookAppointment(business, '11:00');
  await bookAppointment(business, '13:00', { customerName: 'Noor Aziz' });
  await bookAppointment(business, '10:30', { customerName: 'Leo Martin', date: '2027-03-16' });
  await phone.openApp(business.owner, '/schedule');
  await phone.tapTab('Calendar');
  await phone.tapButton('Select');
  await page.getByRole('checkbox', { name: 'Hana Sato' }).click();
  await page.getByRole('checkbox', { name: 'Noor Aziz' }).click();
  await phone.tapButton('Copy 2 appointments');
  await phone.tapTab('Repeat weekly');
  for (let weekCount = 1; weekCount < 4; weekCount++) {
    await phone.tapButton('Increase Weeks');
  }
  await expect(phone.getText('Alex Chen is booked 10:30–11:30.')).toBeVisible();

  await phone.tapButton('Create 7 copies, skip 1');

  await expect(phone.getText('7 copies created, 1 skipped')).toBeVisible();
  await expect(phone.getButton('New appointment')).toBeVisible();
  const { items } = await business.owner.api.get('/appointments?first_date=2027-03-03');
  expect(items.filter((item) => item.customer_name !== 'Leo Martin')).toHaveLength(7);
});
