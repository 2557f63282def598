import { expect, test } from '../support/fixtures';
import { corruptCustomerList, restartWithCorruptCache } from '../support/recovery';

test.use({ allowsConsoleErrors: true });

test('the tabs outlive a screen that fails to render', async ({ phone, business }) => {
  await corruptCustomerList(phone);
  await phone.openApp(business.owner, '/customers');
  await expect(phone.getText('This screen stopped working')).toBeVisible();

  await phone.tapTab('More');

  await expect(phone.getButton('Settings')).toBeVisible();
});

test('clearing a corrupt cache keeps the session', async ({ phone, page, business }) => {
  await phone.openApp(business.owner);
  await restartWithCorruptCache(phone);

  await phone.tapButton('Clear offline data');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
