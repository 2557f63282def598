import { generateEmail } from '../support/api';
import { expect, test } from '../support/screenshots';

test('sign-in and set-up', async ({ phone, api, captureScreen }) => {
  const email = generateEmail();
  await phone.openApp();
  await captureScreen('auth-sign-in');
  await phone.fillField('Email', email);
  await phone.tapButton('Email me a code');
  await phone.fillField('6-digit code', '481');
  await captureScreen('auth-code');
  await phone.fillField('6-digit code', await api.get(`/dev/sign-in-code?email=${email}`));
  await expect(phone.getButton('Set up your business')).toBeVisible();
  await captureScreen('auth-welcome');
  await phone.tapButton('Set up your business');
  await phone.fillField('Brand name', 'Lumi Beauty');
  await phone.selectOption('Berry');
  await phone.tapButton('Continue');
  await captureScreen('setup-brand');
});

test('branch picker', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/switch-branch');
  await captureScreen('auth-branch-picker');
});
