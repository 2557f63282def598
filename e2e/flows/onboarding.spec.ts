import { addEmployee } from '../support/business';
import { addPhoto, addTemplate, signOpenContract } from '../support/contracts';
import { expect, test } from '../support/fixtures';

test('a new hire signs the documents, adds a photo and prints their ID card', async ({
  phone,
  business: { owner },
}) => {
  await addTemplate(owner, 'onboarding', 'Employment agreement');
  await addTemplate(owner, 'onboarding', 'Code of conduct');
  await phone.openApp(await addEmployee(owner, 'Nina Park', 'Coach'), '/customers');
  await expect(phone.getText('Welcome, Nina')).toBeVisible();

  for (const title of ['Employment agreement', 'Code of conduct']) {
    await phone.tapButton(title);
    await signOpenContract(phone);
  }
  await addPhoto(phone);
  await expect(phone.getButton('Change photo').locator('img')).toBeVisible();
  await phone.tapButton('Get my ID card');

  await expect(phone.getButton(/Code of conduct.*Nina Park/)).toBeVisible();
  const output = await phone.openOutput('Print card');
  await expect(output.getByRole('img', { name: 'Nina Park' })).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.page.getByRole('tab', { name: 'Clock' })).toBeVisible();
});

test('a new hire changes the language before signing', async ({ phone, business: { owner } }) => {
  await addTemplate(owner, 'onboarding', 'Employment agreement');
  await phone.openApp(await addEmployee(owner, 'Nina Park', 'Coach'));

  await phone.tapButton('Language');
  await phone.selectOption('繁體中文');

  await expect(phone.getButton(/^登出$/)).toBeVisible();
});

test('a new hire deletes their account before signing', async ({ phone, business: { owner } }) => {
  await addTemplate(owner, 'onboarding', 'Employment agreement');
  await phone.openApp(await addEmployee(owner, 'Nina Park', 'Coach'));
  await phone.tapButton('Delete my account');
  await expect(phone.getText('Delete your account?')).toBeVisible();

  await phone.tapButton('Delete my account');

  await expect(phone.getText('Account deleted')).toBeVisible();
});

test('reordering and archiving documents changes what a new hire signs', async ({
  phone,
  business: { owner },
}) => {
  for (const title of ['Agreement', 'Dress code', 'Privacy']) {
    await addTemplate(owner, 'onboarding', title);
  }
  const newHire = await addEmployee(owner, 'Nina Park', 'Coach');
  await phone.openApp(owner, '/settings');
  await phone.tapButton('Contract templates');

  await phone.tapButton('Move Privacy up');
  await phone.tapButton(/^Agreement/);
  await phone.tapButton('Archive template');
  await expect(phone.getText('Archive Agreement?')).toBeVisible();
  await phone.tapButton('Archive template');

  await expect(phone.getButton('Restore template')).toBeVisible();
  expect(await newHire.api.get('/onboarding-documents')).toMatchObject([
    { title: 'Privacy' },
    { title: 'Dress code' },
  ]);
});

test('scanning an ID card shows its holder', async ({ phone, business: { owner } }) => {
  const coach = await addEmployee(owner, 'Jonas Berg', 'Coach');
  await phone.openApp(owner, '/scan');

  await phone.scanCode(`foyer-employee/${coach.employeeId}`);

  await expect(phone.getText('Jonas Berg')).toBeVisible();
  await expect(phone.getText('Current employee')).toBeVisible();
});

test('an oversized photo is refused with the size limit', async ({
  phone,
  business: { owner },
}) => {
  await phone.openApp(owner, `/id-cards/${owner.employeeId}`);

  await addPhoto(phone, Buffer.alloc(11 * 1024 * 1024));

  await expect(phone.getText(/Files can be up to 10 MB/)).toBeVisible();
});
