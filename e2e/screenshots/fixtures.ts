import { join } from 'node:path';

import type { Demo, StepContext } from './types';
import { ApiClient } from '../support/api';
import { signInActor } from '../support/business';
import { getInstant } from '../support/environment';
import { test as baseTest } from '../support/fixtures';

export const DEMO_DATE = '2027-01-14';
const DEMO_TIME = getInstant('10:42', DEMO_DATE);

/** Tests that share one copy of the demo data per worker. The first word of a title names the output directory. */
export const test = baseTest.extend<{ stepContext: StepContext }, { demo: Demo }>({
  clock: ({}, provide) => provide({ now: DEMO_TIME }),
  demo: [
    async ({}, provide) => {
      const api = new ApiClient({ now: DEMO_TIME });
      const logins: { label: string; email: string }[] = await api.post('/dev/demo-businesses');
      const emails = Object.fromEntries(logins.map(({ label, email }) => [label, email]));
      await provide({
        signInAs: (label, branchName = 'Riverside') => signInActor(api, emails[label]!, branchName),
      });
    },
    { scope: 'worker' },
  ],
  stepContext: async ({ phone, page, api, demo }, provide, { title }) => {
    const outputDirectory = join(__dirname, '../output/screenshots', title.split(' ')[0]!);
    await provide({ phone, page, api, demo, outputDirectory });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
