import { expect, test } from '../support/fixtures';

const PUNCHES_URL = '**/clock/punches';

test.beforeEach(async ({ phone, page, business }) => {
  await phone.openApp(business.owner, '/clock');
  await page.route(PUNCHES_URL, (route) => route.abort());
  await phone.tapButton(/^Clock in$/);
  await expect(phone.getText('Pending')).toBeVisible();
});

test('a queued punch that the server refuses stays visible', async ({ phone, page, business }) => {
  await business.owner.api.post('/settlements/2027-03/lock');

  await page.unroute(PUNCHES_URL);
  await page.reload();

  await expect(phone.getText(/Not accepted: Clock in/)).toBeVisible();
});

test('a queued punch survives sign-out and is sent at the next sign-in', async ({
  phone,
  page,
  api,
  business: { owner },
}) => {
  await phone.tapTab('More');
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out');
  await phone.fillField('Email', owner.email);
  await page.unroute(PUNCHES_URL);

  await phone.tapButton('Email me a code');
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.fillField('6-digit code', await api.get(`/dev/sign-in-code?email=${owner.email}`));

  const ownerApi = (await api.signIn(owner.email)).scopeToBranch(owner.branchId);
  await expect.poll(async () => (await ownerApi.get('/clock')).punches).toHaveLength(1);
});
