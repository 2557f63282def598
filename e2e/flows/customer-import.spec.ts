import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';

test('an owner imports customers and then their remaining sessions', async ({
  phone,
  business,
}) => {
  await phone.openApp(business.owner, '/customers');

  await phone.tapButton('Import');
  await chooseImportFile(phone, 'customers-fresha-columns.csv');
  await phone.tapButton('Preview the import');
  await phone.tapButton('Import 3 customers');
  await phone.tapButton('Choose another file');
  await chooseImportFile(phone, 'balances-mindbody-columns.xlsx');
  await phone.tapButton('Preview the import');
  await phone.tapButton('Import 20 sessions');
  await phone.tapButton('See customers');
  await phone.tapButton('Zoë Müller');

  await expect(phone.getButton(/10 sessions.*7/)).toBeVisible();
});

test('an owner maps a column, settles the date order and leaves out a row', async ({
  phone,
  business,
}) => {
  const content = 'Who;Mobile;Sessions left;Expires\nMei Lin;900123403;12;04/05/2027\nSam Wu;12;3;';
  await phone.openApp(business.owner, '/import');

  await chooseImportFile(phone, 'members.csv', content);
  await phone.tapButton(/^Who/);
  await phone.selectOption('Full name');
  await phone.tapButton('Preview the import');
  await phone.tapButton('5 Apr 2027');
  await expect(phone.getText('Row 3: “12”')).toBeVisible();
  await expect(phone.getButton('Import 1 customer and 12 sessions')).toBeDisabled();
  await phone.toggleSwitch('Leave this row out');
  await phone.tapButton('Import 1 customer and 12 sessions');

  await expect(phone.getText('1 row was left out.')).toBeVisible();
  expect((await business.owner.api.get('/balances')).items).toMatchObject([
    { customer_name: 'Mei Lin', uses_left: 12, expires_on: '2027-04-05' },
  ]);
});
