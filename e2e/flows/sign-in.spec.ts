import { generateEmail } from '../support/api';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function requestCode(phone, email = generateEmail()) {
  await phone.fillField('Email', email);
  await phone.tapButton('Email me a code');
}

test('a wrong code is explained and the right one then signs in', async ({
  phone,
  api,
  business,
}) => {
  await phone.openApp();
  await requestCode(phone, business.owner.email);
  await expect(phone.getText('Check your email')).toBeVisible();
  const code = await api.get(`/dev/sign-in-code?email=${business.owner.email}`);

  await phone.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await expect(phone.getText(/That code isn’t right/)).toBeVisible();
  await phone.fillField('6-digit code', code);

  await expect(phone.getText('Where are you working today?')).toBeVisible();
});

test.describe(() => {
  test.use({ needsOwnContext: true });

  test('a new code can be requested after 30 seconds', async ({ phone, page }) => {
    await page.clock.install();
    await phone.openApp();
    await requestCode(phone);
    await expect(phone.getText(/Send again in/)).toBeVisible();

    await page.clock.fastForward(30_000);
    await phone.tapButton('Send a new code');

    await expect(phone.getText('A new code is on its way')).toBeVisible();
  });
});

test('an unreachable server is explained', async ({ phone, context }) => {
  await phone.openApp();
  await expect(phone.getButton('Email me a code')).toBeVisible();
  await context.setOffline(true);

  await requestCode(phone);

  await expect(phone.getText('No connection, try again')).toBeVisible();
});

test('a request without an answer times out and offers a retry', async ({ phone, page }) => {
  await page.route('**/auth/request-code', () => {});
  await phone.openApp();

  await requestCode(phone);

  await expect(phone.getButton('Try again')).toBeVisible({ timeout: 30_000 });
});

test('a test login signs in with one tap', async ({ phone }) => {
  await phone.openApp();

  await phone.tapButton('Manager');

  await expect(phone.getText('mia@example.com')).toBeVisible();
});

test('starting without a connection keeps the user signed in', async ({
  phone,
  page,
  business,
}) => {
  await phone.openApp(business.owner);
  await page.waitForFunction(() => localStorage.getItem('foyer.cache')?.includes('getHome'));

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(phone.getText(/No connection. Last updated/)).toBeVisible();
  await expect(phone.getButton('Switch branch, now at Central')).toBeVisible();
});

test('signing out revokes the session', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/more');

  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out');

  await expect(phone.getButton('Email me a code')).toBeVisible();
  await expect(() =>
    expect(business.owner.api.get('/home')).rejects.toThrow('unauthenticated'),
  ).toPass();
});
