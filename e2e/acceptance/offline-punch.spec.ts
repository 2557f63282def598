import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('an offline punch is pending, then syncs with its device time', async ({
  phone,
  context,
  business,
}) => {
  const { owner } = business;
  await phone.openApp(owner, '/clock');
  await expect(phone.getButton(/^Clock in$/)).toBeVisible();
  await context.setOffline(true);

  await phone.tapButton(/^Clock in$/);
  await expect(phone.getText('Pending')).toBeVisible();
  expect((await owner.api.get('/clock')).punches).toEqual([]);

  await phone.setTime(getInstant('08:40'));
  await context.setOffline(false);
  await expect(phone.getText('Pending')).toBeHidden();
  expect((await owner.api.get('/clock')).punches).toMatchObject([
    { kind: 'slot1', punched_at: '2027-03-02T00:00:00Z' },
  ]);
});
