import { expect, type Page } from '@playwright/test';

import { captureFrame, captureIdleFrame } from './capture';
import { blockRequests, overrideProfile, PROFILE_URL } from './responses';
import { chainSteps, disconnectNetwork, restoreNetwork, setSmallViewport } from './steps';
import type { ScreenEntry, StepContext } from './types';

const FIRST_BRAND_COLOR = 'rgb(14, 116, 102)';
const SECOND_BRAND_COLOR = '#9C3D54';
const CHINESE_TEXT = /[\u4e00-\u9fff]/;

/** The app refetches everything after a reconnection, which is much faster than a page load. */
const reconnectNetwork = chainSteps(disconnectNetwork, restoreNetwork);

export async function captureState(
  context: StepContext,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(context.phone.getText(expectedText), `Text of state=${name}`).toBeVisible();
  await captureIdleFrame(context, name);
}

/** Opens the screen, and captures the states that precede its data. */
async function capturePendingStates(
  context: StepContext,
  entry: ScreenEntry,
  requestPath: string,
): Promise<void> {
  const { page, phone } = context;
  const { failRequests, allowRequests } = await blockRequests(page, requestPath);
  await entry.open(context);
  await expect(page.getByRole('progressbar').last(), 'Skeleton of state=loading').toBeVisible();
  await captureFrame(context, 'loading');

  failRequests();
  await captureState(context, 'error', 'This didn’t load');
  await disconnectNetwork(context);
  if (entry.isForm) {
    await phone.tapButton('Try again');
    await captureState(context, 'offline', 'You’re offline');
  }
  allowRequests();
  await restoreNetwork(context);
}

async function captureDeviceVariants(context: StepContext): Promise<void> {
  const { page } = context;
  const lightColors = await listColors(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => listColors(page)).not.toEqual(lightColors);
  await captureIdleFrame(context, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });

  const defaultViewport = page.viewportSize()!;
  await setSmallViewport(context);
  await captureIdleFrame(context, 'small');
  await page.setViewportSize(defaultViewport);
}

/** Returns the text and background colours in use, except those of a colour picker's options. */
function listColors(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const colors = Array.from(document.querySelectorAll('#root *'))
      .filter((element) => element.checkVisibility() && !element.closest('[role=radio]'))
      .map((element) => getComputedStyle(element))
      .flatMap(({ color, backgroundColor }) => [color, backgroundColor]);
    return [...new Set(colors)];
  });
}

async function applyProfile(
  context: StepContext,
  entry: ScreenEntry,
  fields: Record<string, unknown>,
): Promise<void> {
  await overrideProfile(context.page, fields);
  const refreshScreen = entry.needsReopen ? entry.open : reconnectNetwork;
  await refreshScreen(context);
}

async function captureProfileVariants(context: StepContext, entry: ScreenEntry): Promise<void> {
  const { page } = context;
  if (!entry.isUnbranded) {
    await Promise.all([
      page.waitForResponse(PROFILE_URL),
      applyProfile(context, entry, { primary_color: SECOND_BRAND_COLOR }),
    ]);
    await expect.poll(() => listColors(page)).not.toContain(FIRST_BRAND_COLOR);
    await captureState(context, 'second-brand', entry.expectedText);
  }

  // A signed-out screen has no account, and reads the language that is stored on the phone.
  await page.addInitScript(() => localStorage.setItem('foyer.language', 'zh-Hant'));
  await applyProfile(context, entry, { language: 'zh-Hant' });
  // The app stores the language as it applies it. Text alone could be a customer's Chinese name.
  await page.waitForFunction(() => localStorage.getItem('foyer.language') === 'zh-Hant');
  await captureState(context, 'chinese', CHINESE_TEXT);

  if (entry.needsPermission) {
    await applyProfile(context, entry, { language: 'en', permissions: [], report_groups: [] });
    await captureState(context, 'no-permission', 'You don’t have access');
  }
}

/** Captures every state and variant that one page load can show. */
export async function captureStates(context: StepContext, entry: ScreenEntry): Promise<void> {
  await context.page.emulateMedia({ reducedMotion: 'reduce' });
  if (entry.requestPath) {
    await capturePendingStates(context, entry, entry.requestPath);
  } else {
    await entry.open(context);
  }
  await captureState(context, 'loaded', entry.expectedText);
  await captureDeviceVariants(context);
  if (entry.requestPath && !entry.isForm) {
    await disconnectNetwork(context);
    await captureState(context, 'offline', /^No connection/);
    await restoreNetwork(context);
  }
  await captureProfileVariants(context, entry);
}
