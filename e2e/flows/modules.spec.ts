import { expect, test } from '../support/fixtures';

test('with every module off, no tab, tile or row leads into one', async ({
  phone,
  page,
  api,
  business: { owner },
}) => {
  const { memberships } = await (await api.signIn(owner.email)).get('/account');
  for (const module of memberships[0].modules) {
    await owner.api.put(`/modules/${module}`, { is_enabled: false });
  }
  const moduleButtons = page.getByRole('button', {
    name: /^(scan|walk-in|book|checkout|orders|tickets|programs|reports|messag|contract|approvals|team attendance|leave|settlement)/i,
  });

  await phone.openApp(owner);

  await expect(page.getByRole('tab')).toHaveText([/Home/, /Customers/, /More/]);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(moduleButtons).toHaveText([]);
  await phone.tapTab('More');
  await expect(moduleButtons).toHaveText([]);
  await phone.tapButton('Settings');
  await expect(phone.getText('Modules')).toBeVisible();
  await expect(moduleButtons).toHaveText([]);
});
