import { addCustomer } from '../support/customers';
import { sellTicket } from '../support/prepaid';
import { expect, test } from '../support/screenshots';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`customer list and profile, ${colorScheme}`, async ({
    phone,
    page,
    demo,
    captureScreen,
  }) => {
    const manager = await demo.signInAs('Manager');
    const { items: orders } = await manager.api.get('/orders?tender=program&limit=1');
    const [{ customer_name: name }] = orders;
    await page.emulateMedia({ colorScheme });
    await phone.openApp(manager, '/customers');
    await captureScreen(`customers-${colorScheme}`);
    await phone.fillSearch(name);
    await phone.tapButton(name);
    await captureScreen(`customer-${colorScheme}`);
    await phone.tapTab('Visits');
    await captureScreen(`customer-visits-${colorScheme}`);
    await phone.tapTab('Orders');
    await captureScreen(`customer-orders-${colorScheme}`);
  });
}

test('customer sheets, small phone and long name', async ({
  phone,
  page,
  business: { owner },
  captureScreen,
}) => {
  await addCustomer(owner, 'Ken Sato', { phone: '0900123456' });
  const customer = await addCustomer(owner, 'Maximiliana Featherstonehaugh-Villanueva', {
    phone: '0900123456',
  });
  await sellTicket(owner, customer.id);
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openApp(owner, `/customers/${customer.id}`);
  await captureScreen('customer-small');
  await phone.tapButton('Delete customer');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('customer-delete');
  await phone.tapButton('Cancel');
  await phone.tapButton('Edit');
  await expect(phone.getText('Ken Sato')).toBeVisible();
  await captureScreen('customer-edit');
});
