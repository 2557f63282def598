import { generateEmail } from '../support/api';
import { expect, test } from '../support/fixtures';

test('an owner sets up a business, and the day schedule shows its hours and break', async ({
  phone,
  page,
  api,
}) => {
  const email = generateEmail();
  await phone.openApp();
  await phone.fillField('Email', email);
  await phone.tapButton('Email me a code');
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.fillField('6-digit code', await api.get(`/dev/sign-in-code?email=${email}`));
  await phone.tapButton('Set up your business');

  await phone.fillField('Your name', 'Alex Chen');
  await phone.fillField('Brand name', 'Lumi Beauty');
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tapButton('Add a logo');
  await (await fileChooser).setFiles('frontend/assets/icon.png');
  await phone.selectOption('Berry');
  await phone.tapButton(/^Country/);
  await phone.fillSearch('Taiwan');
  await phone.selectOption('Taiwan');
  await phone.tapButton('Continue');

  await phone.fillField('Branch name', 'Garden Street');
  await phone.tapButton('Continue');

  await phone.tapButton('Monday');
  await phone.tapButton('Add a break');
  await phone.toggleSwitch('Use for every open day');
  await phone.tapButton('Done');
  await phone.tapButton('Continue');

  await phone.fillField('Service name', 'Cut and blow-dry');
  await phone.fillField('Price', '1200');
  await phone.tapButton('Open my business');
  await expect(page.getByRole('img', { name: 'Lumi Beauty' })).toBeVisible();
  await phone.tapTab('Schedule');

  await expect(phone.getText('Break 12:00–13:00')).toBeVisible();
  const hourLabels = page.getByText(/^\d\d:00$/);
  await expect(hourLabels.first()).toHaveText('09:00');
  await expect(hourLabels.last()).toHaveText('18:00');
});
