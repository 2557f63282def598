import { expect, test } from '../support/screenshots';

const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 360, height: 640 } },
] as const;

for (const { colorScheme, viewport } of VARIANTS) {
  test(`views and batch copy, ${colorScheme}`, async ({ phone, page, demo, captureScreen }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await phone.openApp(await demo.signInAs('Manager'), '/schedule');
    await phone.tapTab('Calendar');
    await captureScreen(`calendar-${colorScheme}`);
    await phone.tapTab('List');
    await captureScreen(`list-${colorScheme}`);
    await page.getByRole('button', { name: 'Select' }).first().click();
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(2).click();
    await captureScreen(`list-selection-${colorScheme}`);
    await phone.tapButton('Copy 2 appointments');
    for (let weekCount = 1; weekCount < 4; weekCount++) {
      await phone.tapButton('Increase Weeks');
    }
    await expect(phone.getText('Thu 11 Feb')).toBeAttached();
    await captureScreen(`copy-preview-${colorScheme}`);
  });
}

test('filters', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/schedule');
  await phone.selectOption('Friday 15 January');
  await phone.tapButton('View options');
  await captureScreen('schedule-options');
  await page.getByRole('checkbox', { name: 'No-show' }).click();
  await page.getByRole('checkbox', { name: 'Priya Nair' }).click();
  await phone.tapButton('Done');
  await phone.tapTab('List');
  await captureScreen('list-no-matches');
  await phone.tapTab('Calendar');
  await captureScreen('calendar-no-matches');
});

test('availability', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner'), '/settings');
  await phone.tapButton('Closures');
  await phone.tapButton('New flooring');
  await captureScreen('closure');
  await page.goto('/schedule');
  await phone.getButton('Not working').scrollIntoViewIfNeeded();
  await captureScreen('schedule-blocks');
  await phone.tapButton('First aid course');
  await captureScreen('blocked-time');
  await phone.tapButton(/^Close$/);
  await phone.tapButton('Not working');
  await captureScreen('staff-availability');
});

test('walk-in', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Front desk'));
  await phone.tapButton('Walk-in');
  await phone.fillField('Name', 'Han');
  await phone.selectOption('Stretch');
  await captureScreen('walk-in');
});
