import { test } from '../support/screenshots';

test('program suspension and the prepaid report', async ({ phone, demo, captureScreen }) => {
  const manager = await demo.signInAs('Manager');
  const { items } = await manager.api.get('/balances?states=suspended');
  await phone.openApp(manager, `/balances/${items[0].id}`);
  await captureScreen('program-suspended');
  await phone.tapButton('Adjust');
  await captureScreen('balance-adjustment');

  await phone.openApp(manager, '/reports/prepaid');
  await captureScreen('report-prepaid');
});

test('customer merge', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/duplicate-customers');
  await captureScreen('merge-suggestions');
  await phone.tapButton('Looks like');
  await captureScreen('merge-preview');
});

test('cash reconciliation', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/cash-reconciliation');
  await phone.fillField('Counted cash', '2900');
  await captureScreen('cash-count');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 780 });
  await phone.tapButton('Past days');
  await captureScreen('cash-history-dark');
  await phone.tapButton('short');
  await captureScreen('cash-reconciled-dark');
});
