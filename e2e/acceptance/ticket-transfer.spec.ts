import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { sellTicket } from '../support/prepaid';

test('transferring a ticket with 4 uses gives the recipient 4 and leaves the original with 0', async ({
  phone,
  business: { owner },
}) => {
  await sellTicket(owner, (await addCustomer(owner, 'Hana Sato')).id);
  await addCustomer(owner, 'Leo Martin');
  await phone.openApp(owner);

  await phone.tapButton('Tickets');
  await phone.tapButton(/Hana Sato.*4 of 4 left/);
  await phone.tapButton('Transfer');
  await phone.tapButton('Choose who gets it');
  await phone.tapButton('Leo Martin');
  await phone.tapButton('Transfer 4 uses');

  await expect(phone.getText('Transferred to Leo Martin')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton(/Leo Martin.*4 of 4 left/)).toBeVisible();
  await expect(phone.getButton(/Hana Sato.*0 of 4 left/)).toBeVisible();
});
