import { addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('the staff and status filters hold across the three views', async ({
  phone,
  page,
  business,
}) => {
  const staff = await addEmployee(business.owner, 'Mia Wong', 'Coach');
  const cancelledAppointments = [
    await bookAppointment(business, '09:00', { staff }),
    await bookAppointment(business, '10:00', { customerName: 'Leo Martin' }),
  ];
  for (const { id } of cancelledAppointments) {
    await business.owner.api.post(`/appointments/${id}/cancel`);
  }
  await bookAppointment(business, '11:00', { customerName: 'Noor Aziz', staff });
  await phone.openApp(business.owner, '/schedule');

  await phone.tapButton('View options');
  await page.getByRole('checkbox', { name: 'Cancelled' }).click();
  await page.getByRole('checkbox', { name: 'Mia Wong' }).click();
  await phone.tapButton('Done');

  for (const view of ['List', 'Calendar', 'Day']) {
    await phone.tapTab(view);
    await expect(page.getByRole('button', { name: 'Personal training' })).toHaveText([/Hana Sato/]);
  }
});

test('a copy to a date appears on that day of the calendar', async ({ phone, business }) => {
  await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/schedule');
  await phone.tapTab('Calendar');
  await phone.tapButton('Hana Sato');

  await phone.tapButton(/^Copy$/);
  await phone.tapTab('To a date');
  await phone.tapButton(/^Copy to/);
  await phone.selectOption('Friday 12 March');
  await phone.tapButton('Create 1 copy');
  await expect(phone.getText('1 copy created')).toBeVisible();
  await phone.tapButton('Back');

  await phone.selectOption('Friday 12 March · 1 appointment');
  await expect(phone.getText('Fri 12 Mar · 1 booking')).toBeVisible();
  await expect(phone.getButton('10:00 Hana Sato')).toBeVisible();
});

test('a swipe across the calendar shows the next month', async ({ phone, page, business }) => {
  await phone.openApp(business.owner, '/schedule');
  await phone.tapTab('Calendar');
  const { x, y } = await page.getByRole('radio', { name: 'Saturday 20 March' }).boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 10, { steps: 6 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: 'Friday 2 April' })).toBeChecked();
});

test('scrolling the list loads its next page', async ({ phone, page, business }) => {
  const appointment_ids = [];
  for (const time of ['09:00', '10:00', '11:00', '13:00', '14:00']) {
    appointment_ids.push((await bookAppointment(business, time)).id);
  }
  await business.owner.api.post('/appointment-copies', { appointment_ids, week_count: 12 });
  await phone.openApp(business.owner, '/schedule');
  await phone.tapTab('List');
  await phone.getText('Today · Tue 2 Mar').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(phone.getText('Tue 25 May')).toBeInViewport({ timeout: 250 });
  }).toPass();
});
