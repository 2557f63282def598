import { bookAppointment } from '../support/business';
import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { sellTicket } from '../support/prepaid';

test('a suggested duplicate is merged, and one profile holds both histories', async ({
  phone,
  business,
}) => {
  const { owner } = business;
  await bookAppointment(business, '10:00');
  const duplicate = await addCustomer(owner, 'HANA SATO', { phone: '0900123456' });
  await sellTicket(owner, duplicate.id);
  await phone.openApp(owner, '/more');

  await phone.tapButton('Duplicate customers');
  await phone.tapButton('Looks like Hana Sato');
  await expect(phone.getText('4 of 4 left')).toBeVisible();
  await phone.tapButton('Merge into Hana Sato');
  await phone.tapButton('Merge for good');

  await expect(phone.getButton('Stretch ticket')).toBeVisible();
  await expect(phone.getButton('Today, 10:00')).toBeVisible();
  expect((await owner.api.get('/customers')).items).toMatchObject([
    { name: 'Hana Sato', phone: '+886900123456' },
  ]);
});

test('a merge started from a profile can keep the other customer', async ({
  phone,
  business: { owner },
}) => {
  await addCustomer(owner, 'Hana Sato');
  const duplicate = await addCustomer(owner, 'Hanna');
  await phone.openApp(owner, `/customers/${duplicate.id}`);

  await phone.tapButton('Merge with a duplicate');
  await phone.tapButton('Search all customers');
  await phone.tapButton('Hana Sato');
  await phone.selectOption('Hana Sato');
  await phone.tapButton('Merge into Hana Sato');
  await phone.tapButton('Merge for good');

  await expect(phone.getText('Customers merged')).toBeVisible();
  await expect(phone.getText('Hana Sato')).toBeVisible();
  expect((await owner.api.get('/customers')).items).toMatchObject([{ name: 'Hana Sato' }]);
});
