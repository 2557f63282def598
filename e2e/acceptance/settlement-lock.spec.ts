import { addPaidCoach, FEBRUARY_DATE, recordSlots } from '../support/attendance';
import { expect, test } from '../support/fixtures';

async function enterClockInTime(phone, time) {
  await phone.tapButton('Clock in');
  await phone.tapButton(/^Time/);
  await phone.pickTime(time);
  await phone.fillField('Reason', 'Opened early');
}

test('a punch edit succeeds before the lock and is refused after it', async ({
  phone,
  secondPhone,
  business,
}) => {
  const coach = await addPaidCoach(business.owner);
  await recordSlots(coach, FEBRUARY_DATE, ['09:00', '12:00']);
  await phone.openApp(business.owner, `/attendance/${coach.employeeId}/${FEBRUARY_DATE}`);
  await enterClockInTime(phone, '08:30');
  await phone.tapButton('Save punch');
  await expect(phone.getText('3 h 30 min')).toBeVisible();

  await enterClockInTime(phone, '08:00');
  await secondPhone.openApp(business.owner, '/settlement');
  await secondPhone.tapButton('Review and lock February');
  await secondPhone.tapButton(/^Lock February/);
  await expect(secondPhone.getButton('Unlock February')).toBeVisible();
  await phone.tapButton('Save punch');

  await expect(
    phone.getText('February 2027 is locked. An owner must unlock it first.'),
  ).toBeVisible();
  await expect(phone.getText('3 h 30 min')).toBeVisible();
});
