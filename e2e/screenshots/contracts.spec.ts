import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { addPhoto, drawSignature, signOpenContract } from '../support/contracts';
import { expect, test } from '../support/screenshots';

async function savePdf(output: Page, name: string): Promise<void> {
  await expect(output.getByRole('heading')).toBeVisible();
  await output.pdf({
    path: join(__dirname, `../output/screenshots/${name}.pdf`),
    preferCSSPageSize: true,
  });
}

test('onboarding and the ID card', async ({ phone, demo, captureScreen }) => {
  const newHire = await demo.signInAs('New hire');
  await phone.openApp(newHire);
  await captureScreen('onboarding');
  await phone.tapButton('Read and sign');
  await drawSignature(phone);
  await captureScreen('onboarding-signing');
  await phone.tapButton('Agree and sign');
  await phone.tapButton('Code of conduct');
  await signOpenContract(phone);
  await phone.tapButton('Get my ID card');
  await captureScreen('id-card');
  await addPhoto(phone);
  await phone.tapButton('Dismiss');
  await expect(phone.getButton('Change photo').locator('img')).toBeVisible();
  await savePdf(await phone.openOutput('Print card'), 'id-card');
  await phone.tapButton('Back');
  await phone.tapButton('Scan');
  await phone.scanCode(`foyer-employee/${newHire.employeeId}`);
  await captureScreen('id-card-scanned');
});

test('templates', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Owner'), '/settings/contracts');
  await captureScreen('contract-templates');
  await phone.tapButton('Membership agreement');
  await captureScreen('contract-editor');
});

test.describe('dark and narrow', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 360, height: 780 } });

  test('a sale with a contract', async ({ phone, demo, captureScreen }) => {
    const manager = await demo.signInAs('Manager');
    const [customer] = (await manager.api.get('/customers')).items;
    await phone.openApp(manager, `/customers/${customer.id}`);
    await phone.tapTab('Contracts');
    await captureScreen('customer-contracts');
    await phone.tapButton('Sell');
    await phone.tapButton('Monthly all-access');
    await captureScreen('checkout-contract');
    await phone.tapButton('Read and sign');
    await signOpenContract(phone);
    await captureScreen('checkout-contract-signed');
  });

  test('a signed contract', async ({ phone, demo, captureScreen }) => {
    await phone.openApp(await demo.signInAs('Manager'), '/more');
    await phone.tapButton('My ID card');
    await phone.tapButton('Employment agreement');
    await captureScreen('contract');
    await savePdf(await phone.openOutput('Share PDF'), 'contract');
  });

  test('the web page’s contract', async ({ phone, page, demo, captureScreen }) => {
    const manager = await demo.signInAs('Manager');
    await phone.openWebPage((await manager.api.get('/booking-settings')).booking_url);
    await page.getByRole('link', { name: 'Boxing' }).click();
    await page
      .getByRole('link', { name: /^\d\d:\d\d$/ })
      .first()
      .click();
    await drawSignature(phone);
    await phone.getButton('Book').scrollIntoViewIfNeeded();
    await captureScreen('web-contract');
  });
});
