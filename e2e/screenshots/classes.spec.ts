import { getInstant } from '../support/environment';
import { expect, test } from '../support/screenshots';

test('class card, roster and editor', async ({ phone, clock, demo, captureScreen }) => {
  clock.now = getInstant('13:20', '2027-01-14');
  await phone.openApp(await demo.signInAs('Manager'), '/schedule');
  await expect(phone.getButton('Mat Pilates, 9 of 12 booked')).toBeVisible();
  await captureScreen('class-card');
  await phone.tapButton('Mat Pilates');
  await captureScreen('class-roster');
  await phone.tapButton('Repeat');
  await captureScreen('class-editor');
});

test('full class on a small dark phone', async ({ phone, page, demo, captureScreen }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openApp(await demo.signInAs('Manager'), '/schedule');
  await phone.tapButton('HIIT circuit');
  await phone.getButton('Cancel class').scrollIntoViewIfNeeded();
  await captureScreen('class-waitlist');
  await phone.tapButton('Cancel class');
  await captureScreen('class-cancellation');
});

test('a visitor joins the waitlist', async ({ phone, page, demo, captureScreen }) => {
  const manager = await demo.signInAs('Manager');
  const { booking_code, booking_url } = await manager.api.get('/booking-settings');
  await phone.openApp(undefined, `/book/${booking_code}`);
  await phone.tapButton('HIIT circuit');
  await phone.selectOption('17:00');
  await captureScreen('class-visitor-time');
  await phone.tapButton('Continue with');
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0988 765 432');
  await phone.tapButton('Join the waitlist');
  await expect(phone.getText('You’re on the waitlist')).toBeVisible();
  await captureScreen('class-visitor-waitlisted');
  await phone.openWebPage(booking_url);
  await page.getByRole('link', { name: 'Mat Pilates' }).click();
  await expect(phone.getText('3 seats left')).toBeVisible();
  // The page has no visible button, which `captureScreen` would otherwise wait for.
  await captureScreen('class-web-time', { isLoading: true });
});
