import { addEmployee } from '../support/business';
import { expect, test } from '../support/fixtures';

test('the audit log filters by employee', async ({ phone, page, business: { owner } }) => {
  const admin = await addEmployee(owner, 'Mia Wong', 'Owner');
  await admin.api.post('/resources', { name: 'Studio A', capacity: 1 });
  await phone.openApp(owner, '/settings/audit-log');

  await phone.tapButton('Filter the log');
  await phone.tapButton('Done by');
  await phone.selectOption('Mia Wong');
  await phone.tapButton('Close');

  await expect(page.getByRole('button', { name: / by / })).toHaveText([/Studio A/]);
});
