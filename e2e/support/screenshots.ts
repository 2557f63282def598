import { join } from 'node:path';

import { ApiClient } from './api';
import { type Actor, signInActor } from './business';
import { getInstant } from './environment';
import { test as baseTest, expect } from './fixtures';

const DEMO_TIME = getInstant('10:42', '2027-01-14');

interface Demo {
  /** `label` is that of a test login, such as "Manager". */
  signInAs(label: string, branchName?: string): Promise<Actor>;
}

interface Fixtures {
  /** Waits for skeletons and animations to end, unless `isLoading`, and saves the screen. */
  captureScreen(name: string, options?: { isLoading: boolean }): Promise<void>;
}

/** Tests that share one copy of the demo data per worker. */
export const test = baseTest.extend<Fixtures, { demo: Demo }>({
  clock: ({}, provide) => provide({ now: DEMO_TIME }),
  demo: [
    async ({}, provide) => {
      const api = new ApiClient({ now: DEMO_TIME });
      const logins: { label: string; email: string }[] = await api.post('/dev/demo-businesses');
      const emails = Object.fromEntries(logins.map(({ label, email }) => [label, email]));
      await provide({
        signInAs: (label, branchName = 'Riverside') => signInActor(api, emails[label], branchName),
      });
    },
    { scope: 'worker' },
  ],
  captureScreen: ({ page }, provide) =>
    provide(async (name, options) => {
      if (!options?.isLoading) {
        await expect(page.getByRole('button').first()).toBeAttached();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
      }
      const path = join(__dirname, '../output/screenshots', `${name}.png`);
      let previousImage: Buffer | undefined;
      async function isUnchanged(): Promise<boolean> {
        const image = await page.screenshot({ path });
        const isSame = previousImage?.equals(image) ?? false;
        previousImage = image;
        return isSame;
      }
      await expect.poll(isUnchanged, { intervals: [250] }).toBe(true);
    }),
});

export { expect };
