import { bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('a check-in from Home can be undone', async ({ phone, page, business }) => {
  await bookAppointment(business, '09:00');
  await bookAppointment(business, '10:00', { customerName: 'Noor Aziz' });
  await phone.openApp(business.owner);

  await phone.tapButton('Check in');
  await expect(page.getByRole('group', { name: 'Checked in: 1' })).toBeVisible();

  await phone.tapButton('Undo');
  await expect(page.getByRole('group', { name: 'Checked in: 0' })).toBeVisible();
});

test('staff share an appointment’s code, then check it in from the detail', async ({
  phone,
  business,
}) => {
  const { id, check_in_code: code } = await bookAppointment(business, '09:00');
  await phone.openApp(business.owner, `/appointments/${id}`);

  await phone.tapButton('Check-in code');
  const message = await phone.openOutput('Send as text');
  await expect(message.getByText(`${code.slice(0, 5)} ${code.slice(5)}`)).toBeVisible();

  await phone.tapButton('Close');
  await phone.tapButton('Check in');
  await expect(phone.getText('Checked in')).toBeVisible();
});

test('a blocked camera leaves manual entry, and starts after a visit to Settings', async ({
  phone,
  business,
}) => {
  const appointment = await bookAppointment(business, '09:00');
  await phone.openApp(business.owner);
  await phone.refuseCamera('blocked');
  await phone.tapButton('Scan');

  await phone.tapButton('Enter a code instead');
  await phone.fillField('Check-in code', appointment.check_in_code.toLowerCase());
  await phone.tapButton('Check in');
  await expect(phone.getText('Checked in at 08:00')).toBeVisible();

  await phone.tapButton('Open Settings');
  await phone.scanCode('NOSUCHCODE');
  await expect(phone.getText('Code not recognized')).toBeVisible();
});
