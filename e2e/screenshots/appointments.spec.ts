import { expect, test } from '../support/screenshots';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`home, schedule and detail, ${colorScheme}`, async ({
    phone,
    page,
    demo,
    captureScreen,
  }) => {
    await page.emulateMedia({ colorScheme });
    await phone.openApp(await demo.signInAs('Manager'));
    await captureScreen(`home-${colorScheme}`);
    await phone.tapTab('Schedule');
    await captureScreen(`schedule-${colorScheme}`);
    await phone.tapButton(/, 11:00, Booked/);
    await captureScreen(`appointment-${colorScheme}`);
  });
}

test('dragging over the break', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/schedule');
  await phone.dragCard(page.getByRole('button', { name: /, 11:00, Booked/ }).first(), {
    right: 0.2,
    down: 1,
  });
  await captureScreen('schedule-dragging');
  await phone.releaseCard();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('schedule-refused');
});

test('appointment editor', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager', 'Garden Street'), '/schedule');
  await phone.tapButton('New appointment');
  await captureScreen('editor-empty');
  await phone.tapButton('Choose a customer');
  await captureScreen('editor-customers');
  await phone.tapButton(/^Ben .* 0900/);
  await phone.tapButton('Choose a service');
  await phone.selectOption('Cut and blow-dry');
  await phone.selectOption('Sunday 17 January');
  await phone.selectOption(/^\d\d:\d\d$/);
  await captureScreen('editor-filled');
});
