import { addEmployee } from '../support/business';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('slot 3 before slot 2 is an error, and the correct order records the hours', async ({
  phone,
  business,
}) => {
  const coach = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  await phone.openApp(coach, '/clock');
  await phone.tapButton(/^Clock in$/);

  await phone.tapButton('End break, not punched yet');
  await expect(phone.getText('Punches go in order. Record the earlier one first.')).toBeVisible();

  for (const [time, label] of [
    ['12:00', 'Start break'],
    ['13:00', 'End break'],
    ['17:30', 'Clock out'],
  ]) {
    await phone.setTime(getInstant(time));
    await phone.tapButton(`${label}, not punched yet`);
  }
  await expect(phone.getText('8 h 30 min')).toBeVisible();
  await expect
    .poll(() => coach.api.get(`/employees/${coach.employeeId}/attendance/2027-03`))
    .toMatchObject({ totals: { worked_minutes: 510 } });
});
