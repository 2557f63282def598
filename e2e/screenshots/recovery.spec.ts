import { readStoredCache } from '../support/network';
import { expect, test } from '../support/screenshots';

test('a screen that fails to render', async ({ phone, page, demo, captureScreen }) => {
  await page.route(/branches\/[^/]+\/customers\?/, (route) =>
    route.fulfill({ json: { items: [null], next_cursor: null } }),
  );
  await phone.openApp(await demo.signInAs('Manager'), '/customers');
  await expect(phone.getText('This screen stopped working')).toBeVisible();
  await captureScreen('recovery-screen');

  await page.unrouteAll();
  await phone.tapButton('Try again');
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a corrupt stored cache', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'));
  await expect.poll(() => readStoredCache(phone)).toContain('"memberships"');
  await page.goto('/metadata.json');
  const corruptCache = (await readStoredCache(phone)).replace('"memberships"', '"unknown"');
  await page.evaluate((cache) => localStorage.setItem('foyer.cache', cache), corruptCache);
  await page.goto('/');
  await captureScreen('recovery-app');

  await phone.tapButton('Clear offline data');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
