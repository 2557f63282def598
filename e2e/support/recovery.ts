import { expect } from '@playwright/test';

import { readStoredCache } from './network';
import type { Phone } from './phone';

/** Answers the customer list with a response that its screen cannot render. */
export async function corruptCustomerList({ page }: Phone): Promise<void> {
  await page.route(/branches\/[^/]+\/customers\?/, (route) =>
    route.fulfill({ json: { items: [null], next_cursor: null } }),
  );
}

/** Restarts the signed-in app with a stored account that it cannot render. */
export async function restartWithCorruptCache(phone: Phone): Promise<void> {
  const { page } = phone;
  await expect.poll(() => readStoredCache(phone)).toContain('"memberships":');
  // The running app would overwrite the stored cache.
  await page.goto('/metadata.json');
  const corruptCache = (await readStoredCache(phone)).replace('"memberships":', '"unknown":');
  await page.evaluate((cache) => localStorage.setItem('foyer.cache', cache), corruptCache);
  await page.goto('/');
}
