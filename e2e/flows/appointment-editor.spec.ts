import { addEmployee, bookAppointment } from '../support/business';
import { getInstant, TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function fillNewAppointment(phone) {
  await phone.tapButton(/^Book$/);
  await phone.tapButton('Choose a customer');
  await phone.fillSearch('Ivy Chen');
  await phone.tapButton('Add “Ivy Chen”');
  await phone.tapButton('Add customer');
  await phone.tapButton('Choose a service');
  await phone.selectOption('Personal training');
  await phone.selectOption('09:00');
}

async function openAppointment(phone, business) {
  const { id } = await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, `/appointments/${id}`);
}

async function listStartTimes({ owner }) {
  const { appointments } = await owner.api.get(`/schedule?date=${TODAY}`);
  return appointments.map((appointment) => appointment.start_at);
}

test('a phone in Los Angeles books 09:00 in the branch’s time zone', async ({
  phone,
  business,
}) => {
  await phone.openApp(business.owner);
  await fillNewAppointment(phone);

  await phone.tapButton('Book Tue 2 Mar, 09:00');

  await expect(phone.getText('09:00 with Alex · in 1 h')).toBeVisible();
  expect(await listStartTimes(business)).toEqual(['2027-03-02T01:00:00Z']);
});

test('a retry after a lost response books once', async ({ phone, page, business }) => {
  await phone.openApp(business.owner);
  await fillNewAppointment(phone);
  await page.route('**/appointments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await phone.tapButton('Book Tue 2 Mar, 09:00');
  await phone.tapButton('Try again');

  await expect(phone.getText(/Ivy Chen is booked/)).toBeVisible();
  expect(await listStartTimes(business)).toHaveLength(1);
});

test('closing a changed editor asks first', async ({ phone, business }) => {
  await phone.openApp(business.owner);
  await fillNewAppointment(phone);

  await phone.tapButton('Close');

  await expect(phone.getText('Discard your changes?')).toBeVisible();
});

test('an appointment moves without dragging', async ({ phone, business }) => {
  await openAppointment(phone, business);

  await phone.tapButton('Move');
  await phone.tapButton('Next week');
  await phone.selectOption('Friday 12 March');
  await phone.selectOption('14:30');
  await phone.tapButton('Move to Fri 12 Mar, 14:30');

  await expect(phone.getText('14:30–15:30')).toBeVisible();
});

test('a day on which the chosen time is taken shows the conflict before saving', async ({
  phone,
  business,
}) => {
  await bookAppointment(business, '10:30', { date: '2027-03-03' });
  await openAppointment(phone, business);

  await phone.tapButton('Move');
  await phone.selectOption('Wednesday 3 March');

  await expect(phone.getText('Alex Chen is booked 10:30–11:30.')).toBeVisible();
});

test('a staff member who is busy at the chosen time shows the conflict before saving', async ({
  phone,
  business,
}) => {
  const staff = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  await bookAppointment(business, '10:00', { staff });
  await openAppointment(phone, business);

  await phone.tapButton('Move');
  await phone.tapButton('Alex Chen');
  await phone.selectOption('Jonas Berg');

  await expect(phone.getText('Jonas Berg is booked 10:00–11:00.')).toBeVisible();
});

test('choosing an open time clears a refusal', async ({ phone, page, business }) => {
  await bookAppointment(business, '10:00', { date: '2027-03-03' });
  await openAppointment(phone, business);
  await phone.tapButton('Move');
  await phone.selectOption('Wednesday 3 March');
  await Promise.all([
    page.waitForResponse((response) => response.status() === 409),
    phone.tapButton('Move to Wed 3 Mar, 10:00'),
  ]);

  await phone.selectOption('14:30');

  await expect(phone.getText('Alex Chen is booked 10:00–11:00.')).toBeHidden();
});

test('a saved note shows on the detail', async ({ phone, page, business }) => {
  await openAppointment(phone, business);

  await phone.tapButton('Edit');
  await phone.tapButton('Add a note');
  await phone.fillField('Notes', 'No jumping.');
  await phone.tapButton('Save changes');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(phone.getText('No jumping.')).toBeVisible();
});

test('a cancellation can be undone', async ({ phone, business }) => {
  await openAppointment(phone, business);
  await phone.tapButton('Cancel');
  await expect(phone.getText('Cancelled')).toBeVisible();

  await phone.tapButton('Undo');

  await expect(phone.getText('Booked')).toBeVisible();
});

test('a started appointment can be marked as a no-show', async ({ phone, business, clock }) => {
  clock.now = getInstant('10:20');
  await openAppointment(phone, business);

  await phone.tapButton('No-show');

  await expect(phone.getButton('Restore booking')).toBeVisible();
});

test('a started appointment can be completed', async ({ phone, business, clock }) => {
  clock.now = getInstant('11:00');
  await openAppointment(phone, business);

  await phone.tapButton('Complete');
  await phone.tapButton('Mark as completed');

  await expect(phone.getText('Completed')).toBeVisible();
});

test('Back from a linked appointment leads to Home', async ({ phone, business }) => {
  await openAppointment(phone, business);

  await phone.tapButton('Back');

  await expect(phone.getButton('Switch branch')).toBeVisible();
});
