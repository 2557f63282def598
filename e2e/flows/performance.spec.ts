import type { Page } from '@playwright/test';

import type { Actor } from '../support/business';
import { addCustomer } from '../support/customers';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openLiveApp, readStoredCache } from '../support/network';
import type { Phone } from '../support/phone';

// The app requests these once, whichever screen it opens on. An offline punch needs the clock.
const START_UP_PATH = /\/(account|clock|device-token)$/;

test('Home needs two requests', async ({ phone, page, business: { owner } }) => {
  const paths: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(SERVER_URL)) {
      paths.push(new URL(request.url()).pathname);
    }
  });

  await openLiveApp(phone, owner);
  await page.waitForLoadState('networkidle');

  const homePaths = paths.filter((path) => !START_UP_PATH.test(path));
  expect(homePaths.sort()).toEqual([`/branches/${owner.branchId}/home`, '/notifications/unread']);
});

test('a warm start shows cached data before any response', async ({
  phone,
  page,
  business: { owner },
}) => {
  await addCustomer(owner, 'Hana Sato');
  await phone.openApp(owner, '/customers');
  await expect.poll(() => readStoredCache(phone)).toContain('Hana Sato');

  // A handler that does nothing leaves every request pending.
  await page.route(`${SERVER_URL}/**`, () => {});
  await page.reload();

  await expect(phone.getText('Hana Sato')).toBeVisible();
});

async function openLongCustomerList(phone: Phone, page: Page, owner: Actor) {
  await addCustomer(owner, 'Hana Sato');
  const customerPage = await owner.api.get('/customers');
  const items = Array.from({ length: 20_000 }, (_, index) => ({
    ...customerPage.items[0],
    id: `customer-${index}`,
    name: `Customer ${index}`,
  }));
  await page.route(`${SERVER_URL}/branches/*/customers*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...customerPage, items } }),
  );
  await phone.openApp(owner, '/customers');
}

test('a list of 20,000 customers mounts fewer than 100 rows', async ({
  phone,
  page,
  business: { owner },
}) => {
  await openLongCustomerList(phone, page, owner);

  await phone.getText('Customer 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(phone.getText(/^Customer 1\d\d$/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await page.getByText(/^Customer \d+$/).count()).toBeLessThan(100);
});

test('a jump in a list of 20,000 customers shows rows', async ({
  phone,
  page,
  business: { owner },
}) => {
  await openLongCustomerList(phone, page, owner);

  await phone.getText('Customer 0').hover();
  await page.mouse.wheel(0, 1_000_000);

  await expect(phone.getText(/^Customer 1\d{4}$/)).toBeVisible();
});
