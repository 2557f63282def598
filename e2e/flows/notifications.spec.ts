import { addBranch, addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';
import { openLiveApp } from '../support/network';
import { blockPush, launchFromPush, registerDevice, tapPush, waitForPush } from '../support/push';

/** Has the front desk book Hana Sato with the owner, who is then notified. */
async function bookOwner(business, time = '10:00') {
  const frontDesk = await addEmployee(business.owner, 'Dana Hsu', 'Front desk');
  return bookAppointment({ ...business, owner: frontDesk }, time, { staff: business.owner });
}

async function sendPushToOwner(api, business) {
  const deviceToken = await registerDevice(business.owner);
  await bookOwner(business);
  return waitForPush(api, deviceToken);
}

test('an alert from another branch shows on Home and opens at its branch', async ({
  phone,
  business,
}) => {
  await openLiveApp(phone, await addBranch(business.owner, 'Riverside'));

  await bookOwner(business);
  await phone.tapButton('1 unread notification');
  await phone.tapButton(/New booking.*Central/);

  await expect(phone.getText('Hana Sato')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('Switch branch, now at Central')).toBeVisible();
  await expect(phone.getButton(/^Notifications$/)).toBeVisible();
});

test('a booking moved to a colleague opens the schedule on its day', async ({
  phone,
  business,
}) => {
  const coach = await addEmployee(business.owner, 'Mia Wong', 'Coach');
  const appointment = await bookAppointment(business, '10:00', {
    staff: coach,
    date: '2027-03-18',
  });
  await business.owner.api.post(`/appointments/${appointment.id}/move`, {
    ...appointment,
    staff_id: business.owner.employeeId,
  });
  await phone.openApp(coach, '/notifications');

  await phone.tapButton('Moved to a colleague');

  await expect(phone.page.getByRole('radio', { name: 'Thursday 18 March' })).toBeChecked();
});

test('notifications are marked as read one at a time or all at once', async ({
  phone,
  page,
  business,
}) => {
  for (const time of ['09:00', '10:00', '11:00']) {
    await bookOwner(business, time);
  }
  const unreadMarks = page.getByRole('button', { name: 'Mark as read' });
  await phone.openApp(business.owner);
  await phone.tapButton('Notifications, 3 unread');

  await phone.tapButton('Mark as read');
  await expect(unreadMarks).toHaveCount(2);

  await phone.tapButton('Mark all read');
  await expect(unreadMarks).toHaveCount(0);
});

test('the app registers for push, and a tapped push opens its appointment', async ({
  phone,
  page,
  api,
  business,
}) => {
  const registration = page.waitForResponse((response) => response.url().endsWith('/device-token'));
  await phone.openApp(business.owner, '/more');
  const { token } = (await registration).request().postDataJSON();

  await bookOwner(business);
  await tapPush(phone, await waitForPush(api, token));

  await expect(phone.getText('Hana Sato')).toBeVisible();
});

test('a push that launches the app opens its appointment at its branch', async ({
  phone,
  api,
  business,
}) => {
  const push = await sendPushToOwner(api, business);
  await phone.openApp(await addBranch(business.owner, 'Riverside'));

  await launchFromPush(phone, push);

  await expect(phone.getText('Switched to Central')).toBeVisible();
  await expect(phone.getButton(/^Move$/)).toBeVisible();
});

test('a push from another branch asks before it discards a form', async ({
  phone,
  api,
  business,
}) => {
  const push = await sendPushToOwner(api, business);
  await phone.openApp(await addBranch(business.owner, 'Riverside'), '/schedule');
  await phone.tapButton('New appointment');
  await phone.tapButton('Choose a customer');
  await phone.tapButton('Hana Sato');

  await tapPush(phone, push);
  await phone.tapButton('Keep editing');

  await expect(phone.getButton('Switch branch, now at Riverside')).toBeAttached();
});

test('a push into a disabled module says so', async ({ phone, api, business }) => {
  const push = await sendPushToOwner(api, business);
  await business.owner.api.put('/modules/appointments', { is_enabled: false });
  await phone.openApp(business.owner);

  await launchFromPush(phone, push);

  await expect(phone.getText('Module not enabled')).toBeVisible();
});

test('with push denied, the inbox explains it and still fills', async ({ phone, business }) => {
  await bookOwner(business);
  await phone.openApp(business.owner, '/notifications');

  await blockPush(phone);

  await expect(phone.getText('Notifications are off on this phone')).toBeVisible();
  await expect(phone.getButton(/New booking.*Hana Sato/)).toBeVisible();
});
