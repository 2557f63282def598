import { expect } from '@playwright/test';

import { captureIdleFrame, captureSequence } from './capture';
import { screens } from './catalogue';
import { recoverySequence } from './catalogue/recovery';
import { webPages } from './catalogue/webPages';
import { test } from './fixtures';
import { captureState, captureStates } from './states';
import { expectAlert } from './steps';
import type { ScreenEntry } from './types';

const entries = Object.entries<ScreenEntry>(screens);

for (const [name, entry] of entries) {
  const { open, empty, submitInvalid } = entry;

  test(`${name} states`, ({ stepContext }) => captureStates(stepContext, entry));

  if (empty) {
    test(`${name} empty`, async ({ stepContext }) => {
      await empty.open(stepContext);
      await captureState(stepContext, 'empty', empty.expectedText);
    });
  }

  if (submitInvalid) {
    test(`${name} validation-error`, async ({ stepContext }) => {
      await open(stepContext);
      await submitInvalid(stepContext);
      await expectAlert(stepContext);
      await captureIdleFrame(stepContext, 'validation-error');
    });
  }
}

// After all states, because some extras change the worker's demo data.
for (const [name, { open, expectedText, extras = [] }] of entries) {
  for (const sequence of extras) {
    test(`${name} extras: ${Object.keys(sequence).join(', ')}`, async ({ stepContext, phone }) => {
      await open(stepContext);
      await expect(phone.getText(expectedText)).toBeVisible();
      await captureSequence(stepContext, sequence);
    });
  }
}

for (const [name, sequence] of Object.entries(webPages)) {
  test(`${name} pages`, ({ stepContext }) => captureSequence(stepContext, sequence));
}

test.describe(() => {
  test.use({ allowsConsoleErrors: true });

  test('Recovery screens', ({ stepContext }) => captureSequence(stepContext, recoverySequence));
});
