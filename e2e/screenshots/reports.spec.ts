import { test } from '../support/screenshots';

test('reports', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/reports?month=2026-12');
  await captureScreen('report-revenue');
  await phone.getButton(/^Bank transfer/).scrollIntoViewIfNeeded();
  await captureScreen('report-revenue-breakdowns');
  await phone.tapTab('Bookings');
  await captureScreen('report-appointments');
  await phone.tapButton(/^No-show/);
  await captureScreen('report-records');
  await phone.tapButton('Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 780 });
  await phone.tapButton('Choose a month');
  await phone.selectOption('January 2027');
  await phone.tapTab('Attendance');
  await captureScreen('report-attendance-dark');
  await phone.tapTab('Performance');
  await phone.selectOption(/^All \d branches/);
  await captureScreen('report-performance-dark');
  await phone.getText('By staff').scrollIntoViewIfNeeded();
  await captureScreen('report-performance-staff-dark');
  await phone.tapButton('Choose a month');
  await phone.selectOption('August 2026');
  await captureScreen('report-empty-dark');
});
