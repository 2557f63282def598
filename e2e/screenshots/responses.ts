import type { Page } from '@playwright/test';

import { SERVER_URL } from '../support/environment';

/** The responses that hold the user's language and permissions, and the brand's colour. */
export const PROFILE_URL = new RegExp(
  `^${SERVER_URL}/(account|.*/id-card|public/(branches|bookings)/[^/]+)$`,
);

/** Requests for `requestPath` stay pending until `failRequests`, then get a 500 until `allowRequests`. */
export async function blockRequests(page: Page, requestPath: string) {
  const pathPattern = requestPath.replaceAll('*', '[^/]+');
  const url = new RegExp(`^${SERVER_URL}(/branches/[^/]+)?${pathPattern}(\\?|$)`);
  let failRequests!: () => void;
  const failureSignal = new Promise<void>((resolve) => (failRequests = resolve));
  let isBlocked = true;
  await page.route(url, async (route) => {
    await failureSignal;
    await (isBlocked ? route.fulfill({ status: 500 }) : route.fallback());
  });
  return { failRequests, allowRequests: () => void (isBlocked = false) };
}

/** Replaces `fields`, at any depth, in responses from `PROFILE_URL`. It ends any earlier override. */
export async function overrideProfile(page: Page, fields: Record<string, unknown>): Promise<void> {
  await page.route(PROFILE_URL, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) => fields[key] ?? value);
    await route.fulfill({ json });
  });
}
