import { expect, test } from '../support/fixtures';
import { readStoredCache } from '../support/network';

test.use({ allowsConsoleErrors: true });

test('the tabs outlive a screen that fails to render', async ({ phone, page, business }) => {
  await page.route(/branches\/[^/]+\/customers\?/, (route) =>
    route.fulfill({ json: { items: [null], next_cursor: null } }),
  );
  await phone.openApp(business.owner, '/customers');
  await expect(phone.getText('This screen stopped working')).toBeVisible();

  await phone.tapTab('More');

  await expect(phone.getButton('Settings')).toBeVisible();
});

test('clearing a corrupt cache keeps the session', async ({ phone, page, business }) => {
  await phone.openApp(business.owner);
  await expect.poll(() => readStoredCache(phone)).toContain('"memberships":');
  // The running app would overwrite the stored cache.
  await page.goto('/metadata.json');
  const corruptCache = (await readStoredCache(phone)).replace('"memberships":', '"unknown":');
  await page.evaluate((cache) => localStorage.setItem('foyer.cache', cache), corruptCache);
  await page.goto('/');

  await phone.tapButton('Clear offline data');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
