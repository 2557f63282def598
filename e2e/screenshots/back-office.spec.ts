import { test } from '../support/screenshots';

test('team', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner'), '/settings');
  await phone.tapButton('Roles');
  await captureScreen('roles');
  await phone.tapButton('Front desk');
  await captureScreen('role');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton('Audit log');
  await captureScreen('audit-log');
  await phone.tapButton('Back');
  await phone.tapButton('Employees');
  await phone.tapButton('Jonas Berg');
  await phone.tapButton('End employment');
  await captureScreen('departure');
});

test('brand', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner', 'Garden Street'));
  await phone.tapButton('Finish setting up');
  await captureScreen('setup-checklist');
  await phone.tapButton('Add your logo');
  await phone.tapButton('Mix another colour');
  await captureScreen('brand');
});

test('account in Chinese, narrow and dark', async ({ phone, page, business, captureScreen }) => {
  await page.setViewportSize({ width: 360, height: 780 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.openApp(business.owner, '/account');
  await phone.tapButton('Language');
  await phone.selectOption('繁體中文');
  await phone.getText('帳號').waitFor();
  await captureScreen('account-zh-dark');
});
