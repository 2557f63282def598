import { expect, test } from '../support/fixtures';
import { createPaidVisit, createProgramSale } from '../support/orders';

test('a voided order leaves its visit ready to check out again', async ({ phone, business }) => {
  await createPaidVisit(business);
  await phone.openApp(business.owner);
  await phone.tapTab('More');
  await phone.tapButton('Orders');
  await phone.tapButton('Hana Sato');

  await phone.tapButton('Void order');
  await phone.fillField('Reason', 'Wrong tender');
  await phone.tapButton('Void order');

  await expect(phone.getText(/^Voided .* Alex Chen$/)).toBeVisible();
  await phone.tapButton(/^Appointment$/);
  await expect(phone.getButton('Checkout')).toBeVisible();
});

test('a program found with the filter is refunded in part and loses its sessions', async ({
  phone,
  business,
}) => {
  const visit = await createPaidVisit(business);
  await createProgramSale(business, visit.customer_id);
  await phone.openApp(business.owner, '/orders');
  await phone.tapButton('Filter orders');
  await phone.selectOption('Programs');
  await phone.tapButton('Done');
  await expect(phone.getButton('Personal training')).toBeHidden();
  await phone.tapButton('Starter pack');

  await phone.tapButton('Refund');
  await phone.fillField('Amount', '2500');
  await phone.fillField('Reason', 'Moving abroad');
  await phone.tapButton('Refund NT$2,500');

  await expect(phone.getText('Partly refunded')).toBeVisible();
  await expect(phone.getText('0 of 10 left')).toBeVisible();
});

test('a refund above the payment names the limit', async ({ phone, page, business }) => {
  await phone.openApp(business.owner, `/orders/${(await createPaidVisit(business)).id}`);
  await phone.tapButton('Refund');

  await phone.fillField('Amount', '1201');
  await phone.fillField('Reason', 'Injury');
  await phone.tapButton('Refund NT$1,201');

  await expect(page.getByRole('alert').last()).toHaveText('You can refund up to NT$1,200.');
});

test('a refund can be retried after its response was lost', async ({ phone, page, business }) => {
  await phone.openApp(business.owner, `/orders/${(await createPaidVisit(business)).id}`);
  await phone.tapButton('Refund');
  await phone.fillField('Amount', '1000');
  await phone.fillField('Reason', 'Injury');
  await page.route('**/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.tapButton('Refund NT$1,000');
  await expect(phone.getText('Partly refunded')).toBeVisible();

  await phone.tapButton('Try again');

  await expect(phone.getText('Refund recorded')).toBeVisible();
});

test('a voided invoice is replaced by one with the next number', async ({ phone, business }) => {
  const order = await createPaidVisit(business);
  await phone.openApp(business.owner, `/orders/${order.id}`);
  await phone.tapButton('Invoice CEN-000001');
  await phone.tapButton('More actions');
  await phone.tapButton('Void invoice');
  await phone.fillField('Reason', 'Tax ID missing');
  await phone.tapButton('Void invoice');

  await phone.tapButton('Issue a new invoice');
  await phone.fillField('Buyer tax ID', '12345675');
  await phone.tapButton('Issue invoice');

  await expect(phone.getText('CEN-000002')).toBeVisible();
  await expect(phone.getText('12345675')).toBeVisible();
});
