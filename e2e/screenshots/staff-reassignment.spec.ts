import { test } from '../support/screenshots';

test('staff reassignment', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/staff-reassignment');
  await phone.tapButton('Who is away?');
  await phone.selectOption('Theo');
  await phone.selectOption('Sick leave');
  await captureScreen('staff-reassignment');
});
