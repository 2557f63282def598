import { addBranch, addEmployee } from '../support/business';
import { expect, test } from '../support/fixtures';

test('the picker leaves out a branch where the user has no role', async ({ phone, business }) => {
  await addBranch(business.owner, 'Riverside');
  await phone.openApp(await addEmployee(business.owner, 'Mia Wong', 'Manager'));

  await phone.tapButton('Switch branch');

  await expect(phone.getButton('Central Manager')).toBeVisible();
  await expect(phone.getButton('Riverside')).toBeHidden();
});

test('a stored branch where the user has no role leads to the picker', async ({
  phone,
  business,
}) => {
  const { branchId } = await addBranch(business.owner, 'Riverside');
  const manager = await addEmployee(business.owner, 'Mia Wong', 'Manager');

  await phone.openApp({ ...manager, branchId });

  await expect(phone.getText('Where are you working today?')).toBeVisible();
});
