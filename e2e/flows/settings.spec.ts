import { generateEmail } from '../support/api';
import { addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('a new service appears in its new category', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings/services');
  await phone.tapButton('Add category');
  await phone.fillField('Category name', 'Recovery');
  await phone.tapButton('Add category');
  await expect(phone.getText('No services in this category yet.')).toBeVisible();

  await phone.tapButton('Add a service');
  await phone.fillField('Service name', 'Stretch');
  await phone.fillField('Price', '900');
  await phone.tapButton(/^Category/);
  await phone.selectOption('Recovery');
  await phone.tapButton('Add service');

  await expect(phone.getButton('Stretch 1 h NT$900')).toBeVisible();
  await expect(phone.getText('No services in this category yet.')).toBeHidden();
});

test('removing a booked service archives it', async ({ phone, business }) => {
  await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/settings/services');

  await phone.tapButton('Personal training');
  await phone.tapButton('Remove service');
  await phone.tapButton(/^Remove$/);

  await expect(phone.getText('Archived')).toBeVisible();
});

test('a new resource appears with its capacity', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings/resources');

  await phone.tapButton('Add a resource');
  await phone.fillField('Resource name', 'Studio A');
  await phone.tapButton('Increase Bookings at once');
  await phone.tapButton('Add resource');

  await expect(phone.getButton('Studio A 2 bookings at once')).toBeVisible();
});

test('a break that ends before it starts is refused at its day', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings/hours');
  await phone.tapButton('Wednesday');
  await phone.tapButton(/^Break ends/);
  await phone.pickTime('11:00');
  await phone.tapButton('Done');

  await phone.tapButton('Save hours');

  await expect(phone.getButton('Wednesday')).toContainText('A break must end after it starts.');
});

test('closing a day lists the bookings on it', async ({ phone, page, business }) => {
  await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/settings/hours');
  await phone.tapButton('Tuesday');
  await phone.toggleSwitch('Open');
  await phone.tapButton('Done');

  await phone.tapButton('Save hours');

  await expect(page.getByRole('dialog', { name: '1 booking needs a look' })).toContainText(
    'Hana Sato',
  );
});

test('adding an employee opens their page, with their role', async ({ phone, page, business }) => {
  await phone.openApp(business.owner, '/settings/employees');

  await phone.tapButton('Add an employee');
  await phone.fillField('Name', 'Jonas Berg');
  await phone.fillField('Email', generateEmail());
  await page.getByRole('checkbox', { name: 'Coach' }).click();
  await phone.tapButton('Add employee');

  await expect(phone.getButton('Central Coach')).toBeVisible();
});

test('an added branch becomes the current one', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings');

  await phone.tapButton('Add a branch');
  await phone.fillField('Branch name', 'Riverside');
  await phone.tapButton('Continue');
  await phone.tapButton('Create branch');

  await expect(phone.getButton('Switch branch, now at Riverside')).toBeVisible();
});

test('an added brand opens at its head office', async ({ phone, business }) => {
  await phone.openApp(business.owner, '/settings');

  await phone.tapButton('Add a brand');
  await phone.fillField('Brand name', 'Lumi Beauty');
  await phone.tapButton('Continue');
  await phone.fillField('Branch name', 'Garden Street');
  await phone.tapButton('Continue');
  await expect(phone.getText('Opening hours')).toBeVisible();
  await phone.tapButton('Continue');
  await phone.fillField('Service name', 'Cut');
  await phone.fillField('Price', '800');
  await phone.tapButton('Create brand');

  await expect(phone.getButton('Switch branch, now at Garden Street')).toContainText('Lumi Beauty');
});

test('a link to settings tells a coach that they have no access', async ({ phone, business }) => {
  await phone.openApp(await addEmployee(business.owner, 'Jonas Berg', 'Coach'), '/settings');

  await expect(phone.getText('You don’t have access')).toBeVisible();
});

test('switching a module off removes its tab', async ({ phone, page, business }) => {
  await phone.openApp(business.owner, '/settings');

  await phone.toggleSwitch('Appointments');
  await phone.tapButton('Back');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeHidden();
});

test('a link into a disabled module says so', async ({ phone, business }) => {
  await business.owner.api.put('/modules/appointments', { is_enabled: false });

  await phone.openApp(business.owner, '/schedule');

  await expect(phone.getText('Module not enabled')).toBeVisible();
});
