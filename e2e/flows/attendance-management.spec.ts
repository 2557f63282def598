import { addPaidCoach, FEBRUARY_DATE, recordSlots } from '../support/attendance';
import { expect, test } from '../support/fixtures';

async function requestLeave(coach) {
  const [leaveType] = await coach.api.get('/requests/leave-types');
  const dates = { first_date: FEBRUARY_DATE, last_date: FEBRUARY_DATE };
  return coach.api.post('/requests/leave', {
    leave_type_id: leaveType.id,
    reason: 'Trip',
    ...dates,
  });
}

test('a manager rejects a request with a reason', async ({ phone, business }) => {
  const { id } = await requestLeave(await addPaidCoach(business.owner));
  await phone.openApp(business.owner, `/requests/${id}`);

  await phone.tapButton('Reject');
  await phone.fillField('Reason', 'Fully booked');
  await phone.tapButton('Reject request');

  await expect(phone.getText('Rejected')).toBeVisible();
});

test('a manager cancels an approval', async ({ phone, business }) => {
  const { id } = await requestLeave(await addPaidCoach(business.owner));
  await business.owner.api.post(`/requests/${id}/decision`, { status: 'approved', note: '' });
  await phone.openApp(business.owner, `/requests/${id}`);

  await phone.tapButton('Cancel approval');
  await phone.fillField('Reason', 'Came in after all');
  await phone.tapButton('Cancel approval');

  await expect(phone.getText('Cancelled')).toBeVisible();
});

test('deleting a punch flags its day', async ({ phone, business }) => {
  const coach = await addPaidCoach(business.owner);
  await recordSlots(coach, FEBRUARY_DATE, ['09:00', '12:00']);
  await phone.openApp(business.owner, `/attendance/${coach.employeeId}/${FEBRUARY_DATE}`);

  await phone.tapButton('Clock out');
  await phone.tapButton('Delete punch');
  await phone.fillField('Reason', 'Punched by mistake');
  await phone.tapButton('Delete punch');

  await expect(phone.getText('Missing punch')).toBeVisible();
});

test('a leave type’s paid share can be edited', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings/leave-types');

  await phone.tapButton('Sick leave');
  await phone.tapButton('Increase Paid');
  await phone.tapButton('Save leave type');

  await expect(phone.getButton('Sick leave 55% paid')).toBeVisible();
});

test('sending payslips asks the employee to confirm', async ({ phone, business }) => {
  const coach = await addPaidCoach(business.owner);
  await phone.openApp(business.owner, '/settlement');

  await phone.tapButton('Send payslips to confirm');

  await expect(phone.getText('Payslips sent')).toBeVisible();
  const payslip = await coach.api.get(`/employees/${coach.employeeId}/payslips/2027-02`);
  expect(payslip.status).toBe('unconfirmed');
});
