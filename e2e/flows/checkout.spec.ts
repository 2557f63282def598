import { bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';
import { createProgram, createProgramSale } from '../support/orders';

test('a visit is booked, checked in and paid in cash, and its invoice is shared', async ({
  phone,
  business,
}) => {
  await business.owner.api.post('/customers', { name: 'Hana Sato', phone: '' });
  await phone.openApp(business.owner);
  await phone.tapButton(/^Book$/);
  await phone.tapButton('Choose a customer');
  await phone.tapButton('Hana Sato');
  await phone.tapButton('Choose a service');
  await phone.selectOption('Personal training');
  await phone.selectOption('09:00');
  await phone.tapButton('Book Tue 2 Mar, 09:00');
  await phone.tapButton('Check in');
  await expect(phone.getText('1 visit not paid yet')).toBeVisible();

  await phone.tapButton('Checkout');
  await phone.tapButton('Hana Sato');
  await phone.tapButton('Take NT$1,200 in cash');

  await expect(phone.getText('CEN-000001')).toBeVisible();
  const pdf = await phone.openOutput('Share PDF');
  await expect(pdf.getByRole('heading', { name: 'CEN-000001' })).toBeVisible();
});

test('an order with an extra item and a discount is left open and paid later', async ({
  phone,
  business,
}) => {
  const { id } = await bookAppointment(business, '09:00');
  await phone.openApp(business.owner, `/appointments/${id}`);
  await phone.tapButton('Checkout');
  await phone.tapButton('Add an item');
  await phone.fillField('Description', 'Towel');
  await phone.fillField('Price', '300');
  await phone.tapButton('Add to order');
  await phone.tapButton('Add a discount');
  await phone.selectOption('A percentage');
  await phone.fillField('Discount', '10');
  await phone.tapButton('Apply discount');
  await phone.tapButton('Pay later');

  await phone.tapButton('Not paid');
  await phone.tapButton('Dismiss');
  await phone.tapButton('Take payment');
  await phone.fillField('Cash received', '2000');
  await phone.tapButton('Take NT$1,350 in cash');

  await expect(phone.getText('Paid in cash. Give NT$650 change.')).toBeVisible();
});

test('a visit is paid with the customer’s program by default', async ({ phone, business }) => {
  const appointment = await bookAppointment(business, '09:00');
  await createProgramSale(business, appointment.customer_id);
  await phone.openApp(business.owner, `/checkout?appointmentId=${appointment.id}`);

  await phone.tapButton('Use 1 session');

  await expect(phone.getText('Paid with a program session.')).toBeVisible();
  await expect(phone.getText('9 of 10 left')).toBeVisible();
});

test('a retry after a lost response records one sale', async ({ phone, page, business }) => {
  const { api } = business.owner;
  const customer = await api.post('/customers', { name: 'Noor Aziz', phone: '' });
  const program = await createProgram(business);
  await phone.openApp(
    business.owner,
    `/checkout?customerId=${customer.id}&productId=${program.id}`,
  );
  await page.route('**/branches/*/checkout', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await phone.tapButton('Take NT$3,000 in cash');
  await expect(phone.getText('No connection, try again')).toBeVisible();
  await phone.tapButton('Try again');

  await expect(phone.getText('CEN-000001')).toBeVisible();
  expect((await api.get('/orders')).items).toHaveLength(1);
});
