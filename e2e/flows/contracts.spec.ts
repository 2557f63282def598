import type { Actor } from '../support/business';
import { addTemplate, drawSignature, signOpenContract } from '../support/contracts';
import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { addProduct } from '../support/prepaid';

/** Returns the only contract of the only customer. */
async function getStoredContract({ api }: Actor) {
  const [customer] = (await api.get('/customers')).items;
  const [contract] = await api.get(`/customers/${customer.id}/contracts`);
  return api.get(`/contracts/${contract.id}`);
}

test('an owner writes a template, and a customer signs it and gets a PDF', async ({
  phone,
  business: { owner },
}) => {
  const customer = await addCustomer(owner, 'Noor Aziz');
  await phone.openApp(owner, `/customers/${customer.id}`);
  await phone.tapTab('Contracts');
  await phone.tapButton('Sign a contract');
  await phone.tapButton('New contract');
  await phone.fillField('Title', 'Waiver');
  await phone.page.getByRole('textbox', { name: 'Text' }).pressSequentially('Agreed by ');
  await phone.tapButton(/^Name$/);
  await phone.tapButton('Preview');
  await expect(phone.getText('Agreed by Alex Chen')).toBeVisible();
  await phone.tapButton('Close');
  await phone.tapButton('Add template');

  await phone.tapButton('Waiver');
  await signOpenContract(phone);

  await phone.tapButton(/Waiver.*Noor Aziz/);
  const output = await phone.openOutput('Share PDF');
  await expect(output.getByText('Agreed by Noor Aziz')).toBeVisible();
});

test('a program that requires a contract is signed for and then paid', async ({
  phone,
  business: { owner },
}) => {
  const template = await addTemplate(owner, 'customer', 'Membership agreement');
  await addProduct(owner, {
    kind: 'program',
    name: 'Monthly pass',
    contract_template_id: template.id,
  });
  await addCustomer(owner, 'Noor Aziz');
  await phone.openApp(owner, '/programs');
  await phone.tapButton('Sell a program');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Monthly pass' }).click();
  await phone.tapButton('Noor Aziz');

  await phone.tapButton('Read and sign');
  await signOpenContract(phone);
  await phone.tapButton('Take NT$4,000 in cash');

  await expect(phone.getText('CEN-000001')).toBeVisible();
  expect(await getStoredContract(owner)).toMatchObject({
    origin: 'sale',
    text: 'I, Noor Aziz, agree.',
  });
});

test('a visitor signs the contract that a service requires, in the app', async ({
  phone,
  business: { owner },
}) => {
  await addTemplate(owner, 'customer', 'Waiver');
  const { booking_code } = await owner.api.get('/booking-settings');
  await phone.openApp(owner, '/settings/services');
  await phone.tapButton('Personal training');
  await phone.tapButton('Contract that visitors sign');
  await phone.selectOption('Waiver');
  await phone.tapButton('Save changes');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await phone.openApp(undefined, `/book/${booking_code}`);
  await phone.tapButton('Personal training');
  await phone.selectOption('10:00');
  await phone.tapButton('Continue with');
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '0900123456');
  await drawSignature(phone);
  await phone.tapButton(/^Book /);

  await expect(phone.getText('You’re booked')).toBeVisible();
  expect((await getStoredContract(owner)).text).toBe('I, Ivy Lin, agree.');
});

test('a signature drawn on the web page survives a refused phone number', async ({
  phone,
  page,
  business: { owner },
}) => {
  const template = await addTemplate(owner, 'customer', 'Waiver');
  const [service] = (await owner.api.get('/catalog')).services;
  await owner.api.put(`/services/${service.id}`, { ...service, contract_template_id: template.id });
  await phone.openWebPage((await owner.api.get('/booking-settings')).booking_url);
  await page.getByRole('link', { name: 'Personal training' }).click();
  await page.getByRole('link', { name: '10:00' }).click();
  await phone.fillField('Name', 'Ivy Lin');
  await phone.fillField('Phone', '09');
  await expect(phone.getText('I, Ivy Lin, agree.')).toBeVisible();

  await drawSignature(phone);
  await phone.tapButton('Book');
  await expect(phone.getText(/phone number/)).toBeVisible();
  await phone.fillField('Phone', '0900123456');
  await phone.tapButton('Book');

  await expect(phone.getText('You’re booked')).toBeVisible();
  expect((await getStoredContract(owner)).text).toBe('I, Ivy Lin, agree.');
});
