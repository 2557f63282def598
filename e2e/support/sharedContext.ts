import { test as baseTest, expect, type Page } from '@playwright/test';

import { STORAGE_PAGE_PATH } from './environment';

interface Options {
  /** Set it in a test that uses `page.clock` or changes a context option. Neither can be reset. */
  needsOwnContext: boolean;
}

interface WorkerFixtures {
  /** Stays open, so that the renderer process keeps the compiled bundle between tests. */
  storagePage: Page;
}

async function resetContext(storagePage: Page): Promise<void> {
  const context = storagePage.context();
  await context.setOffline(false);
  const testPages = context.pages().filter((page) => page !== storagePage);
  await Promise.all(testPages.map((page) => page.close()));
  await context.clearCookies();
  await storagePage.evaluate(() => localStorage.clear());

  const clockSource = await storagePage.evaluate(() => String(Date.now));
  expect(clockSource, 'page.clock requires needsOwnContext=true').toContain('[native code]');
}

/**
 * The tests of a worker share one browser context, and each gets a new page with empty storage.
 * A new context would compile the bundle again, which is half of a short test's CPU time.
 */
export const test = baseTest.extend<Options, WorkerFixtures>({
  needsOwnContext: [false, { option: true }],
  storagePage: [
    async ({ browser }, provide, { project }) => {
      const context = await browser.newContext(project.use);
      context.setDefaultTimeout(project.use.actionTimeout ?? 0);
      const page = await context.newPage();
      await page.goto(STORAGE_PAGE_PATH);
      await provide(page);
      await context.close();
    },
    { scope: 'worker', auto: true },
  ],
  context: async ({ context: ownContext, needsOwnContext, storagePage }, provide) => {
    await provide(needsOwnContext ? ownContext : storagePage.context());
    await resetContext(storagePage);
  },
});
