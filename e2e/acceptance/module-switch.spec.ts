import { addEmployee } from '../support/business';
import { expect, test } from '../support/fixtures';

test('switching Tickets off removes its tile for another user of the branch', async ({
  phone,
  secondPhone,
  business,
}) => {
  await secondPhone.openApp(await addEmployee(business.owner, 'Dana Hsu', 'Front desk'));
  await expect(secondPhone.getButton('Tickets')).toBeVisible();
  await phone.openApp(business.owner, '/settings');

  await phone.toggleSwitch('Tickets');

  await expect(secondPhone.getButton('Tickets')).toBeHidden();
  await expect(secondPhone.getButton('Programs')).toBeVisible();
});

test('Home has content with its modules switched off', async ({ phone, business }) => {
  for (const module of ['appointments', 'checkout', 'attendance', 'reports']) {
    await business.owner.api.put(`/modules/${module}`, { is_enabled: false });
  }

  await phone.openApp(business.owner);

  await expect(phone.getText('Hello, Alex')).toBeVisible();
});
