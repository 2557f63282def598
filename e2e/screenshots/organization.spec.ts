import { test } from '../support/screenshots';

test('settings', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner'), '/more');
  await captureScreen('more');
  await phone.tapButton('Settings');
  await captureScreen('settings');
});

for (const [name, rowName] of [
  ['services', 'Reformer'],
  ['resources', 'Studio A'],
  ['hours', 'Monday'],
  ['employees', 'Jonas Berg'],
]) {
  test(`settings: ${name}`, async ({ phone, demo, captureScreen }) => {
    await phone.openApp(await demo.signInAs('Owner'), `/settings/${name}`);
    await captureScreen(`settings-${name}`);
    await phone.tapButton(rowName);
    await captureScreen(`settings-${name}-editor`);
  });
}
