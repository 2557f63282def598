import { bookAppointment } from '../support/business';
import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { addProduct, sellTicket } from '../support/prepaid';

test('a ticket is redeemed from its own screen, and its history shows the visit', async ({
  phone,
  business,
}) => {
  const appointment = await bookAppointment(business, '10:00');
  // Checkout alone would preselect this earlier ticket.
  await sellTicket(business.owner, appointment.customer_id);
  const { balance } = await sellTicket(business.owner, appointment.customer_id);
  await phone.openApp(business.owner, `/balances/${balance.id}`);

  await phone.tapButton('Redeem');
  await phone.tapButton('Today, 10:00');
  await phone.tapButton('Redeem 1 ticket use');
  await phone.tapButton('Done');

  await expect(phone.getText('3 of 4 left')).toBeVisible();
  await expect(phone.getText('Used for a visit')).toBeVisible();
});

test('a sold product is edited, archived and restored', async ({
  phone,
  page,
  business: { owner },
}) => {
  await sellTicket(owner, (await addCustomer(owner, 'Hana Sato')).id);
  await phone.openApp(owner, '/tickets');
  await phone.tapTab('Price list');

  await phone.tapButton('Stretch ticket');
  await phone.tapButton('Stop selling');
  await phone.tapButton('Remove');
  await expect(phone.getText('Archived')).toBeVisible();

  await phone.tapButton(/^Stretch ticket/);
  await phone.fillField('Uses', '5');
  await phone.tapButton('Covers: All services');
  await page.getByRole('checkbox', { name: 'Personal training' }).click();
  await phone.tapButton('Done');
  await phone.tapButton('Save and restore');

  await expect(phone.getText('5 uses · 90 days · Personal training')).toBeVisible();
  await expect(phone.getText('Archived')).toBeHidden();
});

test('a program sold from a profile is tracked by status and by state', async ({
  phone,
  business: { owner },
}) => {
  await addProduct(owner, { kind: 'program', name: 'Trial week', validity_days: 7 });
  const customer = await addCustomer(owner, 'Hana Sato');
  await phone.openApp(owner, `/customers/${customer.id}`);
  await phone.tapButton('Sell');
  await phone.tapButton('Trial week');
  await phone.tapButton('Take NT$4,000 in cash');
  await expect(phone.getText('CEN-000001')).toBeVisible();

  await phone.openApp(owner, '/programs');
  await phone.selectOption('Used up');
  await expect(phone.getText('Nothing under “Used up”')).toBeVisible();
  await phone.selectOption('Expiring');
  await expect(phone.getButton('Hana Sato')).toBeVisible();

  await phone.tapTab('Orders');
  await phone.selectOption('Not paid');
  await expect(phone.getText('Nothing under “Not paid”')).toBeVisible();
  await phone.selectOption(/^Paid$/);
  await expect(phone.getButton('Hana Sato')).toBeVisible();
});
