import { expect } from '@playwright/test';

import { ApiClient, type TestClock } from './api';
import { type Business, createBusiness } from './business';
import { getInstant } from './environment';
import { Phone } from './phone';
import { test as baseTest } from './sharedContext';

// Chromium logs these itself for a refused request or a lost connection.
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** An error that a boundary catches reaches only the console, and fails a test by default. */
  allowsConsoleErrors: boolean;
  /** Stands still at 08:00 until a test calls `phone.setTime`. */
  clock: TestClock;
  api: ApiClient;
  business: Business;
  phone: Phone;
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  allowsConsoleErrors: [false, { option: true }],
  clock: ({}, provide) => provide({ now: getInstant('08:00') }),
  api: ({ clock }, provide) => provide(new ApiClient(clock)),
  business: async ({ api }, provide) => provide(await createBusiness(api)),
  phone: async ({ page, clock, allowsConsoleErrors }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      const isAppError =
        message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text());
      if (isAppError && !allowsConsoleErrors) {
        errorMessages.push(message.text());
      }
    });
    await provide(new Phone(page, clock));
    expect(errorMessages).toEqual([]);
  },
  secondPhone: async ({ browser, clock }, provide) => {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage(), clock));
    await context.close();
  },
});

export { expect };
