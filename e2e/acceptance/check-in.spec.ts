import { bookAppointment } from '../support/business';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a code scanned 30 minutes before the start checks in once', async ({
  phone,
  business,
  clock,
}) => {
  const appointment = await bookAppointment(business, '10:00');
  clock.now = getInstant('09:30');
  await phone.openApp(business.owner);
  await phone.tapButton('Scan');

  await phone.scanCode(appointment.check_in_code);

  await expect(phone.getText('Checked in at 09:30')).toBeVisible();
  expect(await business.owner.api.get(`/appointments/${appointment.id}`)).toMatchObject({
    status: 'checked_in',
  });

  await phone.setTime(getInstant('09:31'));
  await phone.scanCode(appointment.check_in_code);

  await expect(phone.getText('Already checked in')).toBeVisible();
});
