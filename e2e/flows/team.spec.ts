import { generateEmail } from '../support/api';
import { addBranch, addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('a role change reaches an open app', async ({ phone, page, secondPhone, business }) => {
  await secondPhone.openApp(await addEmployee(business.owner, 'Jonas Berg', 'Coach'));
  await phone.openApp(business.owner, '/settings/roles');

  await phone.tapButton('Coach');
  await page.getByRole('checkbox', { name: 'Take payments and see orders' }).click();
  await phone.tapButton('Save role for 1 person');

  await expect(secondPhone.getButton('Checkout')).toBeVisible();
});

test('a new role can be deleted again', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings/roles');
  await phone.tapButton('Add a role');
  await phone.fillField('Role name', 'Trainee');
  await phone.tapButton('Save role');

  await phone.tapButton('Trainee');
  await phone.tapButton('Delete role');
  await expect(phone.getText('Delete Trainee?')).toBeVisible();
  await phone.tapButton('Delete role');

  await expect(phone.getButton('Front desk')).toBeVisible();
  await expect(phone.getButton('Trainee')).toBeHidden();
});

test('a lost branch leaves the picker and the phone’s storage', async ({
  phone,
  secondPhone,
  business,
}) => {
  const riverside = await addBranch(business.owner, 'Riverside');
  const mia = await addEmployee(business.owner, 'Mia Wong', 'Manager');
  const [role] = await riverside.api.get('/roles');
  await riverside.api.put(`/employees/${mia.employeeId}/roles`, { role_ids: [role.id] });
  const readCache = () =>
    secondPhone.page.evaluate(() => localStorage.getItem('foyer.cache') ?? '');
  await secondPhone.openApp({ ...mia, branchId: riverside.branchId });
  await phone.openApp(business.owner, `/settings/employees/${mia.employeeId}`);
  await expect.poll(readCache).toContain(riverside.branchId);

  await phone.tapButton('Riverside');
  await phone.tapButton('Remove from Riverside');
  await phone.tapButton(/^Remove$/);

  await expect(secondPhone.getButton('Central Manager')).toBeVisible();
  await expect(secondPhone.getButton('Riverside')).toBeHidden();
  await expect.poll(readCache).not.toContain(riverside.branchId);
});

test('a dismissed coach’s booking goes to a colleague, and the coach can be rehired', async ({
  phone,
  page,
  business,
}) => {
  const jonas = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  const { id } = await bookAppointment(business, '10:00', { staff: jonas });
  await phone.openApp(business.owner, `/settings/employees/${jonas.employeeId}`);

  await phone.tapButton('End employment');
  await phone.toggleSwitch('End their access now');
  await expect(phone.getButton(/Hana Sato.*Alex/s)).toBeVisible();
  await phone.tapButton('End employment on 2 Mar');
  await phone.tapButton(/^End employment$/);
  await phone.tapButton('Rehire');
  await page.getByRole('checkbox', { name: 'Front desk' }).click();
  await phone.tapButton('Rehire Jonas Berg');

  await expect(phone.getButton('Central Front desk')).toBeVisible();
  expect(await business.owner.api.get(`/appointments/${id}`)).toMatchObject({
    staff_name: 'Alex Chen',
  });
});

test('a booking that was left for later can be cancelled', async ({ phone, business }) => {
  const jonas = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  const { id } = await bookAppointment(business, '10:00', { staff: jonas });
  await business.owner.api.put(`/employees/${jonas.employeeId}/departure`, {
    last_day: '2027-03-02',
    should_end_access_now: true,
    reassignments: [],
    customer_handovers: [],
  });
  await phone.openApp(business.owner, `/settings/employees/${jonas.employeeId}`);

  await phone.tapButton('1 booking needs someone else');
  await phone.tapButton('Change all');
  await phone.selectOption('Cancel booking');
  await phone.tapButton('Update 1 booking');
  await expect(phone.getText('1 booking is cancelled')).toBeVisible();
  await phone.tapButton('Update 1 booking');

  await expect
    .poll(() => business.owner.api.get(`/appointments/${id}`))
    .toMatchObject({ status: 'cancelled' });
});

test('a changed employee number is in the audit log', async ({ phone, business }) => {
  await phone.openApp(business.owner, `/settings/employees/${business.owner.employeeId}`);
  await phone.tapButton('Edit profile');
  await phone.fillField('Employee number', 'A-1');
  await phone.tapButton('Save changes');
  await expect(phone.getText('Employee no. A-1')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapTab('More');
  await phone.tapButton('Settings');
  await phone.tapButton('Audit log');
  await phone.selectOption('Team');

  await expect(phone.getButton('Edited an employee’s profile')).toContainText('0001 → A-1');
});

test('an invitation can be sent again', async ({ phone, business: { owner } }) => {
  const [role] = await owner.api.get('/roles');
  const email = generateEmail();
  const { id } = await owner.api.post('/employees', {
    name: 'Jonas Berg',
    email,
    is_bookable: true,
    role_ids: [role.id],
  });
  await phone.openApp(owner, `/settings/employees/${id}`);

  await phone.tapButton('Send the invitation again');

  await expect(phone.getText(`Invitation on its way to ${email}`)).toBeVisible();
});

test('a cancelled departure leaves the customers with their new coach', async ({
  phone,
  business: { owner },
}) => {
  const jonas = await addEmployee(owner, 'Jonas Berg', 'Coach');
  const customer = await jonas.api.post('/customers', { name: 'Hana Sato', phone: '' });
  await phone.openApp(owner, `/settings/employees/${jonas.employeeId}`);
  await phone.tapButton('End employment');
  await phone.tapButton('Coach for 1 customer');
  await phone.selectOption('Alex Chen');
  await phone.tapButton('End employment on 2 Mar');
  await phone.tapButton(/^End employment$/);

  await phone.tapButton('Keep them employed');

  await expect(phone.getText('Jonas Berg is staying')).toBeVisible();
  expect((await owner.api.get(`/customers/${customer.id}`)).coach_id).toBe(owner.employeeId);
});
