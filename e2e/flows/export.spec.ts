import { readFile } from 'node:fs/promises';

import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';
import { sellTicket } from '../support/prepaid';

test('an exported customer list imports back without additions', async ({ phone, business }) => {
  await addCustomer(business.owner, '=1+1', { phone: '0900123456' });
  await phone.openApp(business.owner, '/customers');

  const download = await phone.downloadFile('Export');
  await phone.tapButton('Import');
  await chooseImportFile(
    phone,
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await phone.tapButton('Preview the import');

  await expect(phone.getText('There’s nothing new to add from this file.')).toBeVisible();
});

test('orders, a report, attendance and payroll are exported from their screens', async ({
  phone,
  business,
}) => {
  await sellTicket(business.owner, (await addCustomer(business.owner, 'Hana Sato')).id);
  await phone.openApp(business.owner, '/more');
  const fileNames = [];

  for (const screenName of ['Orders', 'Reports', 'Team attendance']) {
    await phone.tapButton(screenName);
    fileNames.push((await phone.downloadFile('Export')).suggestedFilename());
    await phone.tapButton('Back');
  }
  await phone.tapButton('Settlement');
  await phone.tapButton('Next month');
  fileNames.push((await phone.downloadFile('Export')).suggestedFilename());

  expect(fileNames).toEqual([
    'Orders 2027-03-02 Central.xlsx',
    'Revenue 2027-03 Central.xlsx',
    'Team attendance 2027-03 Central.xlsx',
    'Payroll 2027-03 Central.xlsx',
  ]);
});
