import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { ApiClient } from './api';
import type { Actor } from './business';
import type { Phone } from './phone';

export interface SentPush {
  title: string;
  body: string;
  data: { id: string; branch_id: string; link: { target: string; record_id: string | null } };
}

/** Signs `actor` in on a further phone that allows push, and returns its device token. */
export async function registerDevice(actor: Actor): Promise<string> {
  const deviceToken = randomUUID();
  const userApi = await actor.api.signIn(actor.email);
  await userApi.put('/device-token', { token: deviceToken, platform: 'ios' });
  return deviceToken;
}

/** `api` is the fixture of that name. A push is sent after the commit, so use `expect.poll`. */
export function listSentPushes(api: ApiClient, deviceToken: string): Promise<SentPush[]> {
  return api.get(`/dev/pushes?device_token=${deviceToken}`);
}

export async function waitForPush(api: ApiClient, deviceToken: string): Promise<SentPush> {
  await expect.poll(() => listSentPushes(api, deviceToken)).toHaveLength(1);
  return (await listSentPushes(api, deviceToken))[0];
}

/** Taps `push` while the app runs. The keys are those of the browser's push stand-in. */
export async function tapPush({ page }: Phone, push: SentPush): Promise<void> {
  await storeTap(page, push);
  await page.evaluate(() => window.dispatchEvent(new Event('dev.pushTap')));
}

/** Closes the app and starts it by tapping `push`. */
export async function launchFromPush({ page }: Phone, push: SentPush): Promise<void> {
  await page.goto('/metadata.json');
  await storeTap(page, push);
  await page.goto('/');
}

/** Denies push in the phone's settings, and restarts the app. */
export async function blockPush({ page }: Phone): Promise<void> {
  // The app's own prompt at first launch must not overwrite the denial.
  await page.waitForFunction(() => localStorage.getItem('dev.pushPermission'));
  await page.evaluate(() => localStorage.setItem('dev.pushPermission', 'blocked'));
  await page.reload();
}

async function storeTap(page: Phone['page'], { data }: SentPush): Promise<void> {
  await page.evaluate((json) => localStorage.setItem('dev.pushTap', json), JSON.stringify(data));
}
