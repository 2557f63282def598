import { test as baseTest, expect } from '@playwright/test';

import { ApiClient, type TestClock } from './api';
import { type Business, createBusiness } from './business';
import { getInstant } from './environment';
import { Phone } from './phone';

interface Fixtures {
  /** Stands still at 08:00 until a test calls `phone.setTime`. */
  clock: TestClock;
  api: ApiClient;
  business: Business;
  phone: Phone;
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  clock: ({}, provide) => provide({ now: getInstant('08:00') }),
  api: ({ clock }, provide) => provide(new ApiClient(clock)),
  business: async ({ api }, provide) => provide(await createBusiness(api)),
  phone: async ({ page, clock }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new Phone(page, clock));
    expect(uncaughtErrors).toEqual([]);
  },
  secondPhone: async ({ browser, clock }, provide) => {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage(), clock));
    await context.close();
  },
});

export { expect };
