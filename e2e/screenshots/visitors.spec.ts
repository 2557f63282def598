import { expect, test } from '../support/screenshots';

const A4_VIEWPORT = { width: 794, height: 1123 };

test('scanner', async ({ phone, demo, captureScreen }) => {
  const manager = await demo.signInAs('Manager');
  const [{ id }] = (await manager.api.get('/home')).appointments.upcoming;
  const appointment = await manager.api.get(`/appointments/${id}`);
  await phone.openApp(manager);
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
});

test('booking code and poster', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner'), '/booking-code');
  await captureScreen('booking-code');
  const poster = await phone.openOutput('Print poster');
  await expect(poster.getByRole('heading')).toBeVisible();
  await page.goto('about:blank');
  await page.setViewportSize(A4_VIEWPORT);
  await page.setContent(await poster.content());
  await captureScreen('booking-poster', { isLoading: true });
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
      // The pages have no skeleton to wait for.
      const capturePage = (name: string) =>
        captureScreen(`web-${name}-${colorScheme}`, { isLoading: true });
      const manager = await demo.signInAs('Manager', 'Garden Street');
      const { booking_url } = await manager.api.get('/booking-settings');
      await phone.openWebPage(booking_url);
      await capturePage('service');
      await page.getByRole('link', { name: 'Cut and blow-dry' }).click();
      await page.getByRole('link', { name: 'Next week' }).click();
      await capturePage('time');
      await page
        .getByRole('link', { name: /^\d\d:\d\d$/ })
        .first()
        .click();
      await phone.fillField('Name', 'Maximiliane Featherstonehaugh-Cholmondeley');
      await phone.fillField('Phone', '0988');
      await phone.tapButton('Book');
      await capturePage('details');
      await phone.fillField('Phone', '0988 654 321');
      await phone.tapButton('Book');
      await capturePage('booked');
      await phone.openWebPage(`${booking_url}X`);
      await capturePage('error');
    });
  });
}
