import { setAirplaneMode } from '../support/network';
import { blockPush } from '../support/push';
import { expect, test } from '../support/screenshots';

test('inbox', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'));
  await expect(phone.getButton('unread alerts')).toBeVisible();
  await captureScreen('home-alerts');
  await phone.tapButton('unread alerts');
  await captureScreen('inbox-light');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 780 });
  await blockPush(phone);
  await expect(phone.getButton('Open phone settings')).toBeVisible();
  await captureScreen('inbox-push-denied-dark');
});

test('empty inbox', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Front desk'), '/notifications');
  await captureScreen('inbox-empty');
});

test('offline', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/schedule');
  await expect(phone.getButton(/, 11:00, Booked/)).toBeVisible();
  await setAirplaneMode(phone, true);
  await captureScreen('schedule-offline');
  await phone.tapButton('Notifications');
  await captureScreen('inbox-offline');
});
