import { join } from 'node:path';

import { setAirplaneMode } from '../support/network';
import { expect, test } from '../support/screenshots';

test('checkout, invoice and order', async ({ phone, demo, captureScreen }) => {
  const manager = await demo.signInAs('Manager');
  const [visit] = (await manager.api.get('/unpaid-visits')).items;
  await phone.openApp(manager);
  await captureScreen('sales-home');
  await phone.tapButton('Checkout');
  await captureScreen('sales-unpaid-visits');
  await phone.tapButton(visit.customer_name);
  await phone.tapButton('Add a discount');
  await phone.fillField('Discount', '300');
  await captureScreen('sales-discount');
  await phone.tapButton('Apply discount');
  await phone.fillField('Cash received', '2000');
  await captureScreen('sales-checkout');
  await phone.tapButton(/^Take/);
  const pdf = await phone.openOutput('Share PDF');
  await expect(pdf.getByRole('heading')).toBeVisible();
  await pdf.pdf({
    path: join(__dirname, '../output/screenshots/sales-invoice.pdf'),
    preferCSSPageSize: true,
  });
  await pdf.close();
  await captureScreen('sales-invoice');
  await phone.tapButton('More actions');
  await phone.tapButton('View order');
  await captureScreen('sales-order');
  await phone.tapButton('Refund');
  await captureScreen('sales-refund');
});

test.describe('dark and narrow', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 360, height: 844 } });

  test('orders, a redemption and checkout without a connection', async ({
    phone,
    demo,
    captureScreen,
  }) => {
    const manager = await demo.signInAs('Manager');
    const [appointment] = (await manager.api.get('/home')).appointments.upcoming;
    const tickets = await manager.api.get('/products?kind=ticket');
    const ticket = tickets.find(({ service_keys }) => service_keys.length === 0);
    await manager.api.post('/checkout', {
      customer_id: appointment.customer_id,
      product_id: ticket.id,
      expected_total: ticket.price,
      payment: { tender: 'terminal' },
    });
    await phone.openApp(manager, `/checkout?appointmentId=${appointment.id}`);
    await captureScreen('sales-redemption-dark');
    await phone.tapButton('Add an item');
    await captureScreen('sales-extra-line-dark');
    await phone.page.goto('/orders');
    await captureScreen('sales-orders-dark');
    await phone.tapButton('Filter orders');
    await phone.selectOption('Open');
    await captureScreen('sales-order-filter-dark');
    await phone.tapButton('Done');
    await phone.tapButton('10 personal sessions');
    await captureScreen('sales-open-order-dark');
    await phone.tapButton('Take payment');
    await phone.selectOption('Card terminal');
    await setAirplaneMode(phone, true);
    await phone.tapButton(/^Take/);
    await expect(phone.getButton('Try again')).toBeVisible();
    await captureScreen('sales-checkout-offline-dark');
  });
});
