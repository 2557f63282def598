import { addPaidCoach, FEBRUARY_DATE } from '../support/attendance';
import { addEmployee } from '../support/business';
import { expect, test } from '../support/fixtures';

test('an employee confirms their payslip and opens the request behind a line', async ({
  phone,
  business,
}) => {
  const coach = await addPaidCoach(business.owner);
  const leaveTypes = await coach.api.get('/requests/leave-types');
  const request = await coach.api.post('/requests/leave', {
    leave_type_id: leaveTypes.find(({ paid_percent }) => paid_percent === 0).id,
    first_date: FEBRUARY_DATE,
    last_date: FEBRUARY_DATE,
    reason: 'Moving house',
  });
  await business.owner.api.post(`/requests/${request.id}/decision`, {
    status: 'approved',
    note: '',
  });
  await business.owner.api.post('/settlements/2027-02/send');
  await phone.openApp(coach);

  await phone.tapButton('Confirm your February payslip');
  await phone.tapButton('Confirm February');
  await expect(phone.getText('Confirmed')).toBeVisible();
  await phone.tapButton(/Personal leave.*−NT\$1,000/);

  await expect(phone.getText('Moving house')).toBeVisible();
});

test('the hire date and pay terms of the employee screen reach the payslip', async ({
  phone,
  business,
}) => {
  await phone.openApp(business.owner, `/settings/employees/${business.owner.employeeId}`);
  await phone.tapButton('Edit employment');
  await phone.tapButton(/^Hire date/);
  await phone.selectOption('Monday 1 March');
  await phone.tapButton('Save changes');
  await phone.tapButton('Set pay');
  await phone.fillField('Monthly salary', '31000');
  await phone.fillField('Overtime rate per hour', '200');
  await phone.tapButton('Save from March 2027');

  await phone.tapButton('Payslip');

  await expect(phone.getText('Gross')).toBeVisible();
  await expect(phone.getText('NT$31,000')).toBeVisible();
  await expect(phone.getText('Deductions')).toBeHidden();
});

test('an employee’s page asks for pay terms until they are set', async ({ phone, business }) => {
  const coach = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  await phone.openApp(business.owner, `/settings/employees/${coach.employeeId}`);

  await phone.tapButton('No pay terms');
  await phone.fillField('Monthly salary', '31000');
  await phone.fillField('Overtime rate per hour', '200');
  await phone.tapButton('Save from March 2027');

  await expect(phone.getButton(/From March 2027.*NT\$31,000/)).toBeVisible();
  await expect(phone.getButton('No pay terms')).toBeHidden();
});

test('Home leads an owner to last month’s settlement', async ({ phone, business }) => {
  await addPaidCoach(business.owner);
  await phone.openApp(business.owner);

  await phone.tapButton('Settle February’s pay');

  await expect(phone.getButton('Review and lock February')).toBeVisible();
});

test('an owner unlocks a month with a reason', async ({ phone, business }) => {
  await business.owner.api.post('/settlements/2027-03/lock');
  await phone.openApp(business.owner, '/settlement?month=2027-03');

  await phone.tapButton('Unlock March');
  await phone.fillField('Reason', 'Locked too early');
  await phone.tapButton('Unlock March');

  await expect(phone.getButton('Review and lock March')).toBeVisible();
});
