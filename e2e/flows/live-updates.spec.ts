import { ApiClient } from '../support/api';
import { addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';
import { openLiveApp } from '../support/network';

test('a move on one phone appears on another', async ({ phone, secondPhone, business }) => {
  const coach = await addEmployee(business.owner, 'Mia Wong', 'Coach');
  await bookAppointment(business, '10:00', { staff: coach });
  await openLiveApp(secondPhone, coach, '/schedule');
  await expect(secondPhone.getButton(/Hana Sato.*10:00/)).toBeVisible();
  await phone.openApp(business.owner, '/schedule');

  await phone.dragCard(phone.getButton('Hana Sato'), { down: 0.25 });
  await phone.releaseCard();

  await expect(secondPhone.getButton(/Hana Sato.*10:15/)).toBeVisible();
});

test('a change made while the socket is down appears after it reconnects', async ({
  phone,
  page,
  business,
}) => {
  let isSocketDown = true;
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isSocketDown ? socket.close() : socket.connectToServer(),
  );
  await bookAppointment(business, '09:00');
  await phone.openApp(business.owner, '/schedule');
  await expect(phone.getButton('Hana Sato')).toBeVisible();

  await bookAppointment(business, '10:00', { customerName: 'Leo Martin' });
  isSocketDown = false;

  await expect(phone.getButton('Leo Martin')).toBeVisible();
});

test('disabling a module hides its tab on an open phone', async ({ phone, page, business }) => {
  const scheduleTab = page.getByRole('tab', { name: 'Schedule' });
  await openLiveApp(phone, await addEmployee(business.owner, 'Mia Wong', 'Coach'));
  await expect(scheduleTab).toBeVisible();

  await business.owner.api.put('/modules/appointments', { is_enabled: false });

  await expect(scheduleTab).toBeHidden();
});

test('a revoked session returns an open phone to sign-in', async ({ phone, clock, business }) => {
  await openLiveApp(phone, business.owner);
  await expect(phone.getText('Nobody is booked today.')).toBeVisible();

  await new ApiClient(clock, business.owner.api.token).post('/auth/sign-out');

  await expect(phone.getText('Test logins')).toBeVisible();
});
