import { addEmployee, signInActor } from '../support/business';
import { expect, test } from '../support/fixtures';

test('a chosen language stays after signing out and restarting', async ({
  phone,
  page,
  business,
}) => {
  await phone.openApp(business.owner, '/account');
  await phone.tapButton('Language');
  await phone.selectOption('繁體中文');

  await phone.tapButton(/^登出$/);
  await expect(phone.getText('要登出 Foyer 嗎？')).toBeVisible();
  await phone.tapButton(/^登出$/);
  await expect(phone.getButton('寄送驗證碼')).toBeVisible();
  await page.reload();

  await expect(phone.getButton('寄送驗證碼')).toBeVisible();
});

test('another device follows a new name, until it is signed out', async ({
  phone,
  secondPhone,
  api,
  business,
}) => {
  const jonas = await addEmployee(business.owner, 'Jonas Berg', 'Coach');
  await secondPhone.openApp(jonas, '/more');
  await phone.openApp(await signInActor(api, jonas.email, 'Central'), '/account');
  await phone.tapButton('Name Jonas Berg');
  await phone.fillField('Name', 'Jo Berg');
  await phone.tapButton('Save changes');
  await expect(secondPhone.getText('Jo Berg')).toBeVisible();

  await phone.tapButton('Sign out Unnamed device');
  await expect(phone.getText('Sign out Unnamed device?')).toBeVisible();
  await phone.tapButton(/^Sign out$/);

  await expect(secondPhone.getButton('Email me a code')).toBeVisible();
});

test('deleting the account returns to the sign-in screen', async ({ phone, business }) => {
  await phone.openApp(await addEmployee(business.owner, 'Jonas Berg', 'Coach'), '/account');
  await phone.tapButton('Delete my account');
  await expect(phone.getText('Delete your account?')).toBeVisible();

  await phone.tapButton('Delete my account');

  await expect(phone.getText('Account deleted')).toBeVisible();
  await expect(phone.getButton('Email me a code')).toBeVisible();
});
