import { addEmployee, bookAppointment } from '../support/business';
import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { readStoredCache, setAirplaneMode } from '../support/network';
import { sellTicket } from '../support/prepaid';

test('search finds a customer by one character or by the last digits', async ({
  phone,
  business: { owner },
}) => {
  await addCustomer(owner, '林美玲');
  await addCustomer(owner, 'Zoë Müller', { phone: '0900123456' });
  await phone.openApp(owner);
  await phone.tapTab('Customers');
  await expect(phone.getButton('Zoë Müller')).toBeVisible();

  await phone.fillSearch('玲');
  await expect(phone.getButton('Zoë Müller')).toBeHidden();
  await expect(phone.getButton('林美玲')).toBeVisible();

  await phone.fillSearch('3456');
  await expect(phone.getButton('林美玲')).toBeHidden();
  await expect(phone.getButton('Zoë Müller')).toBeVisible();
});

test('a relative is added despite the duplicate warning, and assigned a coach', async ({
  phone,
  business: { owner },
}) => {
  const coach = await addEmployee(owner, 'Mia Wong', 'Coach');
  await addCustomer(owner, 'Hana Sato', { phone: '0900123456' });
  await phone.openApp(owner, '/customers');

  await phone.tapButton('New customer');
  await phone.fillField('Name', 'Ken Sato');
  await phone.fillField('Phone', '0900-123-456');
  await expect(phone.getText('Another customer has this number')).toBeVisible();
  await phone.tapButton('Add customer');
  await phone.tapButton('Edit');
  await phone.fillField('Notes', 'Prefers mornings.');
  await phone.tapButton('Coach: No coach');
  await phone.selectOption('Mia Wong');
  await phone.tapButton('Save changes');

  await expect(phone.getText('0900 123 456 · Coach Mia')).toBeVisible();
  await expect(phone.getText('Prefers mornings.')).toBeVisible();
  expect((await coach.api.get('/customers')).items).toMatchObject([{ name: 'Ken Sato' }]);
});

test('an appointment leads to the profile, which books the next visit', async ({
  phone,
  business,
}) => {
  const appointment = await bookAppointment(business, '10:00');
  await sellTicket(business.owner, appointment.customer_id);
  await phone.openApp(business.owner, `/appointments/${appointment.id}`);

  await phone.tapButton(/Hana Sato.*4 sessions left/);
  await phone.tapButton(/^Book$/);
  await phone.tapButton('Choose a service');
  await phone.selectOption('Personal training');
  await phone.selectOption('14:00');
  await phone.tapButton(/^Book .*14:00/);
  await phone.tapTab('Visits');

  await expect(phone.getButton('Today, 14:00')).toBeVisible();
});

test('deleting names the balance and the booking, and anonymizes a paying customer', async ({
  phone,
  page,
  business,
}) => {
  const { owner } = business;
  const appointment = await bookAppointment(business, '10:00');
  await sellTicket(owner, appointment.customer_id);
  await phone.openApp(owner, '/customers');
  await phone.tapButton('Hana Sato');

  await phone.tapButton('Delete customer');
  await expect(page.getByRole('alertdialog')).toContainText('They lose 4 uses of “Stretch ticket”');
  await expect(page.getByRole('alertdialog')).toContainText(
    'Their future booking will be cancelled',
  );
  await phone.tapButton('Delete for good');

  await expect(phone.getText('No customers yet')).toBeVisible();
  expect(await owner.api.get(`/appointments/${appointment.id}`)).toMatchObject({
    customer_name: 'Deleted customer',
    status: 'cancelled',
  });
});

test('an opened profile outlasts an offline restart', async ({
  phone,
  page,
  business: { owner },
}) => {
  await addCustomer(owner, 'Hana Sato', { notes: 'Prefers mornings.' });
  await phone.openApp(owner, '/customers');
  await phone.tapButton('Hana Sato');
  await expect.poll(() => readStoredCache(phone)).toContain('Prefers mornings.');

  await setAirplaneMode(phone, true);
  await page.goto('/customers');
  await phone.tapButton('Hana Sato');

  await expect(phone.getText('Prefers mornings.')).toBeVisible();
});

test('notes saved on the profile show on the customer’s appointment', async ({
  phone,
  business,
}) => {
  const { id } = await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, `/appointments/${id}`);
  await phone.tapButton('Hana Sato');
  await expect(phone.getText('Customer since')).toBeVisible();
  await phone.tapButton('Edit');
  await phone.fillField('Notes', 'Left shoulder is sore.');
  await phone.tapButton('Save changes');

  await phone.tapButton(/^Back$/);

  await expect(phone.getText('Customer notes')).toBeVisible();
  await expect(phone.getText('Left shoulder is sore.')).toBeVisible();
});
