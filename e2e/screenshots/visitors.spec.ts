import { join } from 'node:path';

import { expect, test } from '../support/screenshots';

test('scanner', async ({ phone, demo, captureScreen }) => {
  const manager = await demo.signInAs('Manager');
  const [{ id }] = (await manager.api.get('/home')).appointments.upcoming;
  const appointment = await manager.api.get(`/appointments/${id}`);
  await phone.openApp(manager);
  await captureScreen('check-in-home');
  await phone.refuseCamera('blocked');
  await phone.tapButton('Scan');
  await captureScreen('scan-blocked');
  await phone.tapButton('Open Settings');
  await phone.scanCode('NOSUCHCODE');
  await captureScreen('scan-refused');
  await phone.scanCode(appointment.check_in_code);
  await expect(phone.getText('Checked in at 10:42')).toBeVisible();
  await captureScreen('scan-checked-in');
  await phone.tapButton(appointment.customer_name);
  await phone.tapButton('Undo check-in');
  await phone.tapButton('Check-in code');
  await captureScreen('check-in-code');
  await phone.setTime(appointment.start_at);
  await phone.page.reload();
  await expect(phone.getButton('Mark as completed')).toBeVisible();
  await captureScreen('check-in-detail');
});

test('booking code and poster', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner'), '/booking-code');
  await captureScreen('booking-code');
  const poster = await phone.openOutput('Print poster');
  await expect(poster.getByRole('heading')).toBeVisible();
  await poster.pdf({
    path: join(__dirname, '../output/screenshots/booking-poster.pdf'),
    preferCSSPageSize: true,
  });
});

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 360],
] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    test('visitor booking in the app', async ({ phone, demo, captureScreen }) => {
      const manager = await demo.signInAs('Manager', 'Garden Street');
      const { booking_code } = await manager.api.get('/booking-settings');
      await phone.openApp(undefined, `/book/${booking_code}`);
      await captureScreen(`visitor-service-${colorScheme}`);
      await phone.tapButton('Cut and blow-dry');
      await phone.selectOption('Sunday 17 January');
      await phone.selectOption(/^\d\d:\d\d$/);
      await captureScreen(`visitor-time-${colorScheme}`);
      await phone.tapButton('Continue with');
      await phone.fillField('Name', 'Ivy Lin');
      await phone.fillField('Phone', '0988 123 456');
      await captureScreen(`visitor-details-${colorScheme}`);
      await phone.tapButton('Book Sun 17 Jan');
      await expect(phone.getText('You’re booked')).toBeVisible();
      await captureScreen(`visitor-booked-${colorScheme}`);
      await phone.tapButton('Back');
      await captureScreen(`visitor-saved-${colorScheme}`);
    });

    test('visitor booking on the web page', async ({ phone, page, demo, captureScreen }) => {
      async function capturePage(name: string, expectedText: string | RegExp) {
        await expect(phone.getText(expectedText)).toBeInViewport();
        // Some pages have no button, which `captureScreen` would otherwise wait for.
        await captureScreen(`web-${name}-${colorScheme}`, { isLoading: true });
      }

      const manager = await demo.signInAs('Manager', 'Garden Street');
      const { booking_url } = await manager.api.get('/booking-settings');
      await phone.openWebPage(booking_url);
      await capturePage('service', 'Choose a service');
      await page.getByRole('link', { name: 'Cut and blow-dry' }).click();
      await page.getByRole('link', { name: 'Next week' }).click();
      await capturePage('time', 'Thu21');
      await page
        .getByRole('link', { name: /^\d\d:\d\d$/ })
        .first()
        .click();
      await phone.fillField('Name', 'Maximiliane Featherstonehaugh-Cholmondeley');
      await phone.fillField('Phone', '0988');
      await phone.tapButton('Book');
      await capturePage('details', /phone number/);
      await phone.fillField('Phone', '0988 654 321');
      await phone.tapButton('Book');
      await capturePage('booked', 'You’re booked');
      await phone.openWebPage(`${booking_url}X`);
      await capturePage('error', /isn’t in use/);
    });
  });
}
