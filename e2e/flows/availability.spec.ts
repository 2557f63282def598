import { addEmployee, bookAppointment } from '../support/business';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a coach blocks an empty time, then extends the block', async ({ phone, page, business }) => {
  await phone.openApp(await addEmployee(business.owner, 'Mia Wong', 'Coach'), '/schedule');
  const { y } = await phone.getText('14:00').boundingBox();
  await page.mouse.click(200, y + 5);
  await phone.tapButton('Block time instead');
  await phone.fillField('Reason', 'Dentist');
  await phone.tapButton('Block 14:00–15:00');

  await phone.tapButton('Blocked · Dentist, 14:00–15:00');
  await phone.tapButton(/^Until/);
  await phone.pickTime('15:30');
  await phone.tapButton('Save changes');

  await expect(phone.getButton('Blocked · Dentist, 14:00–15:30')).toBeVisible();
});

test('the removal of a block can be undone', async ({ phone, business }) => {
  const { owner } = business;
  await owner.api.post('/blocked-times', {
    staff_id: owner.employeeId,
    start_at: getInstant('10:00'),
    end_at: getInstant('11:00'),
    reason: '',
  });
  await phone.openApp(owner, '/schedule');
  const block = phone.getButton('Blocked, 10:00–11:00');
  await block.click();
  await phone.tapButton('Remove block');
  await expect(block).toBeHidden();

  await phone.tapButton('Undo');

  await expect(block).toBeVisible();
});

test('an employee’s own hours are drawn on the grid', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/schedule');
  await phone.tapButton('Alex Chen, availability');
  await phone.tapButton('Hours and services');

  await phone.toggleSwitch('Same hours as the branch');
  await phone.tapButton('Tuesday');
  await phone.tapButton(/^From/);
  await phone.pickTime('11:00');
  await phone.tapButton('Done');
  await phone.toggleSwitch('Offers every service');
  await phone.tapButton('Save changes');

  await expect(phone.getButton('Not working, 09:00–11:00')).toBeVisible();
  expect(await business.owner.api.get('/staff')).toMatchObject([
    { service_ids: [business.serviceId] },
  ]);
});

test('a closure lists its bookings and can be removed from the grid', async ({
  phone,
  page,
  business,
}) => {
  await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/settings/closures');
  await phone.tapButton('Add a closure');
  await phone.fillField('Reason', 'Typhoon');
  await phone.tapButton('Close Tue 2 Mar');
  await expect(page.getByRole('dialog', { name: '1 booking needs a look' })).toContainText(
    'Hana Sato',
  );
  await phone.tapButton('Done');
  await phone.tapButton('Back');
  await phone.tapTab('Schedule');

  await phone.tapButton('Branch closed · Typhoon');
  await phone.tapButton('Remove closure');

  await expect(phone.getText('Break 12:00–13:00')).toBeVisible();
});
