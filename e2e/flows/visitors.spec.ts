import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Response } from '@playwright/test';

import { addEmployee } from '../support/business';
import { addTemplate, drawSignature } from '../support/contracts';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { bookAsVisitor } from '../support/visitors';

async function submitDetails(phone) {
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0900 123 456');
  await phone.tapButton('Book Tue 2 Mar');
}

test.describe('a brand with a logo', () => {
  test.beforeEach(async ({ request, business: { owner }, clock }) => {
    const buffer = await readFile(join(__dirname, '../../frontend/assets/icon.png'));
    await request.put(`${SERVER_URL}/branches/${owner.branchId}/brand/logo`, {
      headers: { Authorization: `Bearer ${owner.api.token}`, 'X-Dev-Time': clock.now },
      multipart: { file: { name: 'logo.png', mimeType: 'image/png', buffer } },
      failOnStatusCode: true,
    });
  });

  test('desk staff print a poster with the logo inlined', async ({ phone, business }) => {
    const { booking_url } = await business.owner.api.get('/booking-settings');
    await phone.openApp(await addEmployee(business.owner, 'Dana Hsu', 'Front desk'), '/more');

    await phone.tapButton('Booking code');
    const poster = await phone.openOutput('Print poster');

    await expect(poster.getByText(booking_url)).toBeVisible();
    await expect(poster.getByAltText('Northside')).toHaveAttribute('src', /^data:image\/webp/);
  });

  test('the web page loads under 100 KB, all from our server', async ({
    phone,
    page,
    business,
  }) => {
    const { booking_url } = await business.owner.api.get('/booking-settings');
    const responses: Response[] = [];
    page.on('response', (response) => responses.push(response));

    await phone.openWebPage(`${booking_url}?service_id=${business.serviceId}`);
    await page.waitForLoadState('networkidle');

    const bodies = await Promise.all(responses.map((response) => response.body()));
    const origins = responses.map((response) => new URL(response.url()).origin);
    expect(Buffer.concat(bodies).length).toBeLessThan(100_000);
    expect(new Set(origins)).toEqual(new Set([SERVER_URL]));
  });
});

test('the owner changes the booking settings and replaces the code', async ({
  phone,
  business,
}) => {
  const { booking_code: oldCode } = await business.owner.api.get('/booking-settings');
  await phone.openApp(business.owner, '/settings');

  await phone.tapButton('Booking code');
  await phone.tapButton('Start every');
  await phone.selectOption('15 min');
  await phone.tapButton('Book ahead up to');
  await phone.selectOption('14 days');
  await phone.tapButton('Replace this code');
  await phone.tapButton(/^Replace$/);

  await expect(phone.getText('Code replaced. Print a new poster.')).toBeVisible();
  expect(await business.owner.api.get('/booking-settings')).toMatchObject({
    slot_interval_minutes: 15,
    booking_window_days: 14,
    booking_code: expect.not.stringContaining(oldCode),
  });
});

test('a booking from a link while signed in waits for a connection', async ({
  phone,
  context,
  business,
}) => {
  const { booking_code } = await business.owner.api.get('/booking-settings');
  await phone.openApp(business.owner, `/book/${booking_code}`);
  await phone.tapButton('Personal training');
  await phone.selectOption('14:00');
  await phone.tapButton('Continue with');
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0900 123 456');

  await context.setOffline(true);
  await phone.tapButton('Book Tue 2 Mar, 14:00');
  await expect(phone.getText('No connection, try again')).toBeVisible();

  await context.setOffline(false);
  await phone.tapButton('Try again');
  await expect(phone.getText('You’re booked')).toBeVisible();
});

test('signing clears the reminder to sign', async ({ phone, business: { owner } }) => {
  const template = await addTemplate(owner, 'customer', 'Waiver');
  const [service] = (await owner.api.get('/catalog')).services;
  await owner.api.put(`/services/${service.id}`, { ...service, contract_template_id: template.id });
  const { booking_code } = await owner.api.get('/booking-settings');
  await phone.openApp(undefined, `/book/${booking_code}?serviceId=${service.id}`);
  await phone.selectOption('14:00');
  await phone.tapButton('Continue with');
  await expect(phone.getText('Waiver')).toBeVisible();
  await submitDetails(phone);
  const reminder = phone.getText(/^Sign in the box/);
  await expect(reminder).toBeVisible();

  await drawSignature(phone);

  await expect(reminder).toBeHidden();
});

test('the app keeps an opened private link, and cancels its booking', async ({
  phone,
  api,
  business,
}) => {
  const booking = await bookAsVisitor(api, business, '10:00');
  await phone.openApp(undefined, new URL(booking.url).pathname);
  await expect(phone.getText('You’re booked')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapButton('Tue 2 Mar, 10:00');
  await phone.tapButton('Cancel booking');
  await phone.tapButton('Yes, cancel it');

  await expect(phone.getText('Booking cancelled')).toBeVisible();
});

test('the private web page offers a calendar file, and cancels', async ({
  phone,
  page,
  api,
  business,
}) => {
  await phone.openWebPage((await bookAsVisitor(api, business, '10:00')).url);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Add to calendar' }).click();
  expect((await download).suggestedFilename()).toBe('booking.ics');

  await phone.tapButton('Cancel booking');
  await phone.tapButton('Yes, cancel it');
  await expect(phone.getText('Booking cancelled')).toBeVisible();
});

test('the private web page asks within view before it cancels', async ({
  phone,
  api,
  business,
}) => {
  await phone.openWebPage((await bookAsVisitor(api, business, '10:00')).url);

  await phone.tapButton('Cancel booking');

  await expect(phone.getButton('Yes, cancel it')).toBeInViewport({ ratio: 1 });
});

test.describe(() => {
  test.use({ needsOwnContext: true });

  test('an open confirmation shows the check-in without a reload', async ({
    phone,
    page,
    api,
    business,
  }) => {
    const { url, check_in_code } = await bookAsVisitor(api, business, '09:00');
    await page.clock.install();
    await phone.openApp(undefined, new URL(url).pathname);
    await expect(phone.getText('You’re booked')).toBeVisible();

    await business.owner.api.post('/check-ins', { code: check_in_code });
    await page.clock.fastForward('00:30');

    await expect(phone.getText('You’re checked in')).toBeVisible();
  });
});

test.describe('a cancelled booking', () => {
  let privateUrl: string;

  test.beforeEach(async ({ api, business }) => {
    const { token, url } = await bookAsVisitor(api, business, '10:00');
    await api.post(`/public/bookings/${token}/cancel`);
    privateUrl = url;
  });

  test('is booked again in the app', async ({ phone }) => {
    await phone.openApp(undefined, new URL(privateUrl).pathname);

    await phone.tapButton('Book again');
    await phone.selectOption('14:00');
    await phone.tapButton('Continue with');
    await submitDetails(phone);

    await expect(phone.getText('14:00–15:00')).toBeVisible();
  });

  test('is booked again on the web page', async ({ phone, page }) => {
    await phone.openWebPage(privateUrl);

    await page.getByRole('link', { name: 'Book again' }).click();
    await page.getByRole('link', { name: '14:00' }).click();
    await submitDetails(phone);

    await expect(phone.getText('14:00–15:00')).toBeVisible();
  });
});

test('the app keeps a booking that was stored without a rebooking', async ({
  phone,
  page,
  api,
  business,
}) => {
  const booking = await bookAsVisitor(api, business, '10:00');
  await page.addInitScript(
    (storedText) => localStorage.setItem('foyer.visitorBookings', storedText),
    JSON.stringify([{ ...booking, rebooking: undefined }]),
  );

  await phone.openApp();

  await expect(phone.getButton('Tue 2 Mar, 10:00')).toBeVisible();
});

test('a booking link explains that the module is off', async ({ phone, business }) => {
  const { booking_code } = await business.owner.api.get('/booking-settings');
  await business.owner.api.put('/modules/visitor_booking', { is_enabled: false });

  await phone.openApp(undefined, `/book/${booking_code}`);

  await expect(phone.getText('Module not enabled')).toBeVisible();
});
