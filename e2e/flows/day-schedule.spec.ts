import { addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('a drop saves the new time and staff member', async ({ phone, business }) => {
  const { id } = await bookAppointment(business, '10:00');
  await addEmployee(business.owner, 'Mia Wong', 'Coach');
  await phone.openApp(business.owner, '/schedule');

  await phone.dragCard(phone.getButton('Hana Sato'), { right: 1, down: 0.8 });
  await phone.releaseCard();

  await expect(phone.getText('Hana Sato moved to 10:45')).toBeVisible();
  expect(await business.owner.api.get(`/appointments/${id}`)).toMatchObject({
    staff_name: 'Mia Wong',
    start_at: '2027-03-02T02:45:00Z',
  });
});

test('Undo puts a dropped card back', async ({ phone, business }) => {
  await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/schedule');
  await phone.dragCard(phone.getButton('Hana Sato'), { down: 0.25 });
  await phone.releaseCard();

  await phone.tapButton('Undo');

  await expect(phone.getText('Hana Sato moved to 10:00')).toBeVisible();
});

test('holding a card at the edge scrolls to further columns', async ({ phone, page, business }) => {
  await bookAppointment(business, '10:00');
  for (const name of ['Mia Wong', 'Jonas Berg', 'Priya Nair', 'Theo Kim']) {
    await addEmployee(business.owner, name, 'Coach');
  }
  await phone.openApp(business.owner, '/schedule');

  await phone.dragCard(phone.getButton('Hana Sato'), { right: 2.6 });

  await expect(page.getByRole('heading', { name: 'Theo' })).toBeInViewport();
});

test('a drop on a resource column assigns that resource', async ({ phone, business }) => {
  const { id } = await bookAppointment(business, '10:00');
  await business.owner.api.post('/resources', { name: 'Studio A', capacity: 1 });
  await phone.openApp(business.owner, '/schedule');
  await phone.tapButton('View options');
  await phone.selectOption('Rooms and equipment');
  await phone.tapButton('Done');

  await phone.dragCard(phone.getButton('Hana Sato'), { right: -1 });
  await phone.releaseCard();

  await expect(phone.getButton('Undo')).toBeVisible();
  expect((await business.owner.api.get(`/appointments/${id}`)).resource_name).toBe('Studio A');
});

test('tapping an empty time starts a booking at that time', async ({ phone, page, business }) => {
  await phone.openApp(business.owner, '/schedule');
  const { y } = await phone.getText('14:00').boundingBox();

  await page.mouse.click(200, y + 5);

  await expect(phone.getButton('Book Tue 2 Mar, 14:00')).toBeVisible();
});
