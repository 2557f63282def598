import { test } from '../support/screenshots';

test('programs', async ({ phone, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/programs');
  await captureScreen('programs-sold');
  await phone.tapTab('Orders');
  await captureScreen('programs-orders');
  await phone.tapTab('Price list');
  await captureScreen('programs-price-list');
  await phone.tapButton(/ sessions · /);
  await captureScreen('program-editor');
});

test('ticket and transfer', async ({ phone, page, demo, captureScreen }) => {
  await phone.openApp(await demo.signInAs('Manager'), '/tickets');
  await page
    .getByRole('button', { name: /left (Active|Expires)/ })
    .first()
    .click();
  await captureScreen('ticket-detail');
  await phone.tapButton('Redeem');
  await captureScreen('ticket-redemption');
  await phone.tapButton('Close');
  await phone.tapButton(/^Transfer$/);
  await captureScreen('ticket-transfer');
});

test('no tickets sold', async ({ phone, business, captureScreen }) => {
  await phone.openApp(business.owner, '/tickets');
  await captureScreen('tickets-empty');
});
