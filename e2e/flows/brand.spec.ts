import { addBranch, addEmployee } from '../support/business';
import { expect, test } from '../support/fixtures';

test('the checklist leads to the brand, which takes a mixed colour', async ({
  phone,
  page,
  api,
  business,
}) => {
  await phone.openApp(business.owner);
  await phone.tapButton('Finish setting up');
  await phone.tapButton('Add your logo');

  await phone.tapButton('Mix another colour');
  await page.getByRole('slider', { name: 'Hue' }).click({ position: { x: 2, y: 22 } });
  await phone.tapButton('Save for every branch');

  await expect(phone.getText('Brand saved')).toBeVisible();
  const account = await (await api.signIn(business.owner.email)).get('/account');
  expect(account.memberships[0].brand.primary_color).toBe('#740E0E');
});

test('services are copied to another branch', async ({ phone, business }) => {
  await addBranch(business.owner, 'Riverside');
  await phone.openApp(business.owner, '/settings');

  await phone.tapButton('Copy to another branch');
  await phone.tapButton('Copy to Riverside');

  await expect(phone.getText('1 service copied')).toBeVisible();
});

test('handing the brand over makes the head office’s profile read-only', async ({
  phone,
  business,
}) => {
  await addEmployee(business.owner, 'Mia Wong', 'Manager');
  await phone.openApp(business.owner, '/settings');
  await phone.tapButton('Branch profile');
  await phone.fillField('Tax ID', '24536806');
  await phone.tapButton('Save changes');

  await phone.tapButton('Default merchant');
  await phone.tapButton('Mia Wong');
  await phone.tapButton(/^Hand over$/);
  await phone.tapButton('Branch profile');

  await expect(phone.getText(/^Only Mia Wong, the default merchant/)).toBeVisible();
  await expect(phone.getText('24536806')).toBeVisible();
});

test('a logo can be added and removed again', async ({ phone, page, business }) => {
  const logo = page.getByRole('img', { name: 'Northside' }).last();
  await phone.openApp(business.owner, '/settings/brand');
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tapButton('Add a logo');
  await (await fileChooser).setFiles('frontend/assets/icon.png');
  await phone.tapButton('Save for every branch');
  await expect(phone.getText('Brand saved')).toBeVisible();
  await expect(logo).toBeVisible();

  await phone.openApp(business.owner, '/settings/brand');
  await phone.tapButton('Remove logo');
  await phone.tapButton('Save for every branch');

  await expect(phone.getText('Brand saved')).toBeVisible();
  await expect(logo).toBeHidden();
});
