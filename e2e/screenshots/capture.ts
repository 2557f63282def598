import { join } from 'node:path';

import { expect } from '@playwright/test';

import { listAccessibilityFindings } from './accessibility';
import type { StepContext, StepSequence } from './types';

/** Saves `<name>.png` once two frames are equal. An accessibility finding fails the test at its end. */
export async function captureFrame(
  { page, outputDirectory }: StepContext,
  name: string,
): Promise<void> {
  let previousImage: Buffer | undefined;
  async function isUnchanged(): Promise<boolean> {
    const image = await page.screenshot({ path: join(outputDirectory, `${name}.png`) });
    const isSame = previousImage?.equals(image) ?? false;
    previousImage = image;
    return isSame;
  }
  await expect.poll(isUnchanged, { intervals: [60] }).toBe(true);
  expect.soft(await listAccessibilityFindings(page), `Accessibility of ${name}.png`).toEqual([]);
}

/** Like `captureFrame`, after all skeletons and spinners have gone. */
export async function captureIdleFrame(context: StepContext, name: string): Promise<void> {
  const busyElements = context.page.locator('[role=progressbar], [aria-busy=true]');
  await expect(busyElements.filter({ visible: true })).toHaveCount(0);
  await captureFrame(context, name);
}

export async function captureSequence(context: StepContext, sequence: StepSequence): Promise<void> {
  for (const [name, runStep] of Object.entries(sequence)) {
    await runStep?.(context);
    await captureIdleFrame(context, name);
  }
}
