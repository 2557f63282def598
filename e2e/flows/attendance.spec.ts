import { addPaidCoach, FEBRUARY_DATE, recordSlots } from '../support/attendance';
import { addBranch, bookAppointment } from '../support/business';
import { getInstant, TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openLiveApp, readStoredCache, setAirplaneMode } from '../support/network';

test('clocking in shows on a colleague’s Home', async ({ phone, secondPhone, business }) => {
  await phone.openApp(await addPaidCoach(business.owner));
  await openLiveApp(secondPhone, business.owner);

  await phone.tapTab('Clock');
  await phone.tapButton(/^Clock in$/);

  await expect(secondPhone.page.getByLabel('Jonas Berg, clocked in since 08:00')).toBeVisible();
});

test('a day without a break still reads as clocked out after a restart', async ({
  phone,
  page,
  business,
}) => {
  await recordSlots(business.owner, TODAY, ['08:00']);
  await phone.openApp(business.owner, '/clock');
  await phone.setTime(getInstant('14:00'));

  await phone.tapButton(/^Clock out$/);
  await expect(phone.getText('Clocked out')).toBeVisible();
  await page.reload();

  await expect(phone.getText('Clocked out')).toBeVisible();
});

test('the second punch of a past day without a break reads as the clock-out', async ({
  phone,
  business,
}) => {
  const coach = await addPaidCoach(business.owner);
  await recordSlots(coach, FEBRUARY_DATE, ['09:00', '15:00']);

  await phone.openApp(business.owner, `/attendance/${coach.employeeId}/${FEBRUARY_DATE}`);

  await expect(phone.getButton(/^Clock out.*15:00/)).toBeVisible();
});

test('a punch on a new day outlasts an offline restart and a branch switch', async ({
  phone,
  page,
  business,
}) => {
  const { owner } = business;
  await addBranch(owner, 'Riverside');
  await recordSlots(owner, TODAY, ['08:00']);
  await phone.openApp(owner);
  await expect.poll(() => readStoredCache(phone)).toContain('clock_mode');
  await setAirplaneMode(phone, true);
  await phone.setTime(getInstant('09:00', '2027-03-03'));
  await page.goto('/clock');

  await phone.getButton(/^Clock in$/).dblclick({ delay: 80 });
  await page.reload();
  await expect(phone.getText('No connection. 1 punch will be sent later.')).toBeVisible();
  await phone.tapButton(/Central/);
  await page.getByText('Riverside').click();
  await setAirplaneMode(phone, false);

  await expect
    .poll(() => owner.api.get(`/employees/${owner.employeeId}/attendance/2027-03`))
    .toMatchObject({
      punches: [{ work_date: TODAY }, { work_date: '2027-03-03', branch_name: 'Central' }],
    });
});

test('requested leave shows its appointments to the manager, who approves it', async ({
  phone,
  business,
}) => {
  const coach = await addPaidCoach(business.owner);
  await bookAppointment(business, '10:00', { staff: coach });
  await phone.openApp(coach, '/requests');
  await phone.tapButton(/^Leave$/);
  await phone.selectOption('Sick leave');
  await phone.tapButton('Send request');
  await expect(phone.getButton(/Sick leave.*Pending/)).toBeVisible();

  await phone.openApp(business.owner);
  await phone.tapButton('1 request to approve');
  await phone.tapButton(/Jonas Berg.*Sick leave/);
  await expect(phone.getText('Affects 1 appointment')).toBeVisible();
  await phone.tapButton(/^Approve$/);

  await expect(phone.getButton('Cancel approval')).toBeVisible();
});

test('an overtime request can be withdrawn', async ({ phone, business }) => {
  await phone.openApp(await addPaidCoach(business.owner), '/requests');
  await phone.tapButton(/^Overtime$/);
  await phone.fillField('Reason', 'Stocktaking');
  await phone.tapButton('Send request');

  await phone.tapButton(/Overtime.*Pending/);
  await phone.tapButton('Withdraw request');
  await expect(phone.getText('Withdraw this request?')).toBeVisible();
  await phone.tapButton('Withdraw request');

  await expect(phone.getText('Withdrawn')).toBeVisible();
});

test('a coach requests the punch that a day lacks', async ({ phone, business }) => {
  const coach = await addPaidCoach(business.owner);
  await recordSlots(coach, FEBRUARY_DATE, ['09:00']);
  await phone.openApp(coach, `/attendance/${coach.employeeId}/${FEBRUARY_DATE}`);

  await phone.tapButton('Request a correction');
  await phone.tapButton(/^Time/);
  await phone.pickTime('12:00');
  await phone.fillField('Reason', 'Battery died');
  await phone.tapButton('Send request');

  await expect(
    phone.getButton(/Correction.*Start break or clock out 12:00.*Pending/),
  ).toBeVisible();
});
