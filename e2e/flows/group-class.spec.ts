import { bookAppointment } from '../support/business';
import { addCustomer } from '../support/customers';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

/** Schedules a class for two at 09:00 today, and enrolls `customerNames` in order. */
async function scheduleClass({ owner }, customerNames, repeatWeekCount = 0) {
  const service = await owner.api.post('/services', {
    name: 'Mat Pilates',
    duration_minutes: 60,
    price: '600',
    category_id: null,
    is_resource_required: false,
    class_capacity: 2,
  });
  const series = await owner.api.post('/class-sessions', {
    service_id: service.id,
    staff_id: owner.employeeId,
    resource_id: null,
    start_at: getInstant('09:00'),
    capacity: 2,
    repeat_week_count: repeatWeekCount,
  });
  const [id] = series.created_ids;
  for (const name of customerNames) {
    const customer = await addCustomer(owner, name);
    await owner.api.post(`/class-sessions/${id}/enrollments`, {
      customer_id: customer.id,
      should_join_waitlist: true,
    });
  }
  return owner.api.get(`/class-sessions/${id}`);
}

test('a new class is scheduled weekly, and a taken week is skipped', async ({
  phone,
  page,
  business,
}) => {
  await bookAppointment(business, '10:00', { date: '2027-03-16' });
  await phone.openApp(business.owner, '/settings');
  await phone.tapButton(/^Services/);
  await phone.tapButton('Add a service');
  await phone.fillField('Service name', 'Mat Pilates');
  await phone.fillField('Price', '600');
  await phone.toggleSwitch('Group class');
  await phone.tapButton('Decrease Seats');
  await phone.tapButton('Add service');
  await expect(phone.getText(/Class for 11/)).toBeVisible();

  await page.goto('/schedule');
  await phone.tapButton('New appointment');
  await phone.tapButton('Schedule a class instead');
  await phone.tapButton('Choose a class');
  await phone.selectOption('Mat Pilates');
  await phone.toggleSwitch('Repeat weekly');
  await phone.selectOption('10:00');
  await phone.tapButton('Schedule 8 weeks from Tue 2 Mar');

  await expect(phone.getText('7 classes scheduled, 1 skipped')).toBeVisible();
  await expect(phone.getButton('Mat Pilates, 0 of 11 booked, 10:00')).toBeVisible();
});

test('a class drags as one card, and Undo moves its seats back', async ({ phone, business }) => {
  const { id } = await scheduleClass(business, ['Ann Wu', 'Ben Adler']);
  const listSeatTimes = async () =>
    (await business.owner.api.get(`/class-sessions/${id}`)).seats.map((seat) => seat.start_at);
  await phone.openApp(business.owner, '/schedule');

  await phone.dragCard(phone.getButton('Mat Pilates, 2 of 2 booked'), { down: 1 });
  await phone.releaseCard();
  await expect(phone.getText('Mat Pilates moved to 10:00')).toBeVisible();
  expect(await listSeatTimes()).toEqual(['2027-03-02T02:00:00Z', '2027-03-02T02:00:00Z']);

  await phone.tapButton('Undo');
  await expect(phone.getText('Mat Pilates moved to 09:00')).toBeVisible();
  expect(await listSeatTimes()).toEqual(['2027-03-02T01:00:00Z', '2027-03-02T01:00:00Z']);
});

test('a freed seat goes to the waitlist, whose customer is messaged and checks in', async ({
  phone,
  page,
  api,
  business,
}) => {
  const { owner } = business;
  await scheduleClass(business, ['Ann Wu', 'Ben Adler']);
  const waitingCustomer = await addCustomer(owner, 'Cal Reed');
  await owner.api.put('/message-channel', { credential_ref: 'LINE', disabled_kinds: [] });
  await phone.openApp(owner, '/schedule');
  await phone.tapButton('Mat Pilates');
  await phone.tapButton('Add to waitlist');
  await phone.tapButton('Cal Reed');
  await expect(phone.getText('Cal Reed is on the waitlist')).toBeVisible();

  await phone.tapButton('Remove Ann Wu');
  await phone.tapButton(/^Remove$/);
  const row = page.getByRole('group', { name: 'Cal Reed' });
  await expect
    .poll(async () =>
      JSON.stringify(await api.get(`/dev/customers/${waitingCustomer.id}/messages`)),
    )
    .toContain('a seat opened up');
  await row.getByRole('button', { name: 'Check in' }).click();

  await expect(row.getByText('Checked in')).toBeVisible();
});

test('a class is cancelled from the list together with its later weeks', async ({
  phone,
  page,
  business,
}) => {
  await scheduleClass(business, ['Ann Wu'], 2);
  await phone.openApp(business.owner, '/schedule');
  await phone.tapTab('List');
  await phone.tapButton('1 of 2 booked');

  await phone.tapButton('Cancel class');
  await phone.toggleSwitch('Also cancel the 2 later weeks');
  await phone.tapButton('Cancel 3 classes');
  await expect(phone.getText('3 classes cancelled')).toBeVisible();
  await phone.tapButton('Back');

  await expect(page.getByRole('button', { name: /Mat Pilates.*Cancelled/ })).toHaveCount(3);
});

test('a visitor who loses the last seat joins the waitlist and is promoted', async ({
  phone,
  page,
  business,
}) => {
  const { owner } = business;
  const { id, seats } = await scheduleClass(business, ['Ann Wu']);
  const { booking_code } = await owner.api.get('/booking-settings');
  await phone.openApp(undefined, `/book/${booking_code}`);
  await phone.tapButton('Mat Pilates');
  await phone.selectOption('1 seat left');
  await phone.tapButton('Continue with');
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0900 123 456');
  const fasterCustomer = await addCustomer(owner, 'Ben Adler');
  await owner.api.post(`/class-sessions/${id}/enrollments`, { customer_id: fasterCustomer.id });

  await phone.tapButton('Book Tue 2 Mar, 09:00');
  await phone.tapButton('Join the waitlist');
  await expect(phone.getText('You’re number 1 in line')).toBeVisible();

  await owner.api.post(`/appointments/${seats[0].id}/cancel`);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Check-in code' })).toBeVisible();
});

test('a visitor joins and leaves the waitlist on the web page', async ({
  phone,
  page,
  business,
}) => {
  await scheduleClass(business, ['Ann Wu', 'Ben Adler', 'Cal Reed']);
  const { booking_url } = await business.owner.api.get('/booking-settings');
  await phone.openWebPage(booking_url);
  await page.getByRole('link', { name: 'Mat Pilates' }).click();
  await page.getByRole('link', { name: 'Full · waitlist' }).click();
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0900 123 456');

  await phone.tapButton('Join the waitlist');
  await expect(phone.getText('You’re number 2 in line')).toBeVisible();

  await phone.getText('Leave the waitlist').click();
  await phone.tapButton('Yes, leave it');
  await expect(phone.getText('Booking cancelled')).toBeVisible();
});

test('Home opens the roster of the next class', async ({ phone, business }) => {
  await scheduleClass(business, ['Ann Wu', 'Ben Adler']);
  await phone.openApp(business.owner);

  await phone.tapButton('Roster');

  await expect(phone.getText('2 of 2')).toBeVisible();
});

test('an ended class is finished from Home in one step', async ({
  phone,
  page,
  business,
  clock,
}) => {
  const { id } = await scheduleClass(business, ['Ann Wu', 'Ben Adler']);
  clock.now = getInstant('10:05');
  await phone.openApp(business.owner);

  await phone.tapButton('Mat Pilates');
  await phone.tapButton('Finish class');
  await page.getByRole('checkbox', { name: 'Ann Wu' }).click();
  await phone.tapButton('Finish: 1 came, 1 no-show');

  await expect(phone.getText('Class finished')).toBeVisible();
  const { seats } = await business.owner.api.get(`/class-sessions/${id}`);
  expect(seats.map((seat) => seat.status)).toEqual(['completed', 'no_show']);
});

test('a class without check-ins is ticked in one tap', async ({ phone, business, clock }) => {
  const { id } = await scheduleClass(business, ['Ann Wu', 'Ben Adler']);
  clock.now = getInstant('10:05');
  await phone.openApp(business.owner, `/classes/${id}`);
  await phone.tapButton('Finish class');

  await phone.tapButton('Tick everyone');

  await expect(phone.getButton('Finish: everyone came')).toBeVisible();
});
