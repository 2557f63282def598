import type { Business } from '../support/business';
import { addCustomer } from '../support/customers';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createProgramSale } from '../support/orders';

/** Sells Hana Sato 10 sessions, valid until 31 May. Returns the path of the balance's screen. */
async function sellProgram(business: Business): Promise<string> {
  const customer = await addCustomer(business.owner, 'Hana Sato');
  const { balance } = await createProgramSale(business, customer.id);
  return `/balances/${balance.id}`;
}

test('a suspension that is ended early moves the expiry by its elapsed days', async ({
  phone,
  business,
}) => {
  const path = await sellProgram(business);
  await phone.openApp(business.owner, path);

  await phone.tapButton('Freeze');
  await phone.fillField('Reason', 'Travelling');
  await phone.tapButton('Freeze for 14 days');
  await expect(phone.getText('Valid until 14 Jun 2027')).toBeVisible();
  await expect(phone.getButton('Use a session')).toBeHidden();

  await phone.setTime(getInstant('10:00', '2027-03-05'));
  await phone.openApp(business.owner, path);
  await phone.tapButton('End freeze');
  await expect(phone.getText(/11 unused days/)).toBeVisible();
  await phone.tapButton('End freeze');

  await expect(phone.getText('Valid until 3 Jun 2027')).toBeVisible();
  await expect(phone.getButton('Use a session')).toBeVisible();
});

test('an extended and adjusted balance appears in the prepaid report', async ({
  phone,
  business,
}) => {
  await phone.openApp(business.owner, await sellProgram(business));

  await phone.tapButton('Extend');
  await phone.fillField('Reason', 'Goodwill');
  await phone.tapButton('Extend to 30 Jun 2027');
  await expect(phone.getText('Valid until 30 Jun 2027')).toBeVisible();

  await phone.tapButton('Adjust');
  await phone.selectOption('Remove');
  for (let useCount = 1; useCount < 8; useCount += 1) {
    await phone.tapButton('Increase Sessions');
  }
  await phone.fillField('Reason', 'Used on paper');
  await phone.tapButton('Remove 8 sessions');
  await expect(phone.getText('2 of 10 left')).toBeVisible();

  await phone.openApp(business.owner, '/reports');
  await phone.tapButton('Prepaid balances');
  await expect(phone.getText('NT$600')).toBeVisible();
  await expect(phone.getButton('Hana Sato')).toBeVisible();
});
