import { chooseImportFile } from '../support/imports';
import { expect, test } from '../support/screenshots';

const MEMBER_LIST = [
  'Client Name;Mobile;Email;Birthday;Pricing option;Visits Remaining;Expiration Date',
  'Müller-Featherstonehaugh, Zoë Alexandra;0900123401;zoe@example.com;3 May;10 sessions;7;04/05/2027',
  "O'Neil, Sean;8.869E+11;;;10 sessions;1;06/07/2027",
  'Lin, Mei;900123403;mei@example.com;;20 sessions;12;',
  'Wu, Sam;0900123404;;;Monthly pass;Unlimited;',
].join('\n');

// With its own business, because the import would change the shared demo data.
test('import', async ({ phone, page, business, captureScreen }) => {
  await phone.openApp(business.owner, '/customers');
  await captureScreen('import-entry');
  await phone.tapButton('Import');
  await captureScreen('import-file');
  await chooseImportFile(phone, 'members.csv', MEMBER_LIST);
  await expect(phone.getText('Check the columns')).toBeVisible();
  await captureScreen('import-columns');
  await phone.tapButton('Preview the import');
  await expect(phone.getButton('4 May 2027')).toBeVisible();
  await captureScreen('import-date-order');
  await phone.tapButton('4 May 2027');
  await phone.toggleSwitch('Leave these rows out');
  await captureScreen('import-preview');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 780 });
  await phone.getText('12 sessions').scrollIntoViewIfNeeded();
  await captureScreen('import-preview-dark');
  await phone.tapButton(/^Import 2 customers/);
  await expect(phone.getText('Import complete')).toBeVisible();
  await captureScreen('import-result-dark');
});
