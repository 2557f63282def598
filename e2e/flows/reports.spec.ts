import { addBranch, addEmployee, bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

async function payVisit(business, date, customerName) {
  const appointment = await bookAppointment(business, '10:00', { date, customerName });
  await business.owner.api.post('/checkout', {
    appointment_id: appointment.id,
    expected_total: '1200',
    payment: { tender: 'cash' },
  });
}

test('the revenue of all branches leads to one branch and on to its orders', async ({
  phone,
  business,
}) => {
  await payVisit(business, '2027-03-01', 'Hana Sato');
  await phone.openApp(await addBranch(business.owner, 'Riverside'));

  await phone.tapButton('Reports');
  await expect(phone.getText('Nothing in March 2027')).toBeVisible();
  await phone.selectOption('All 2 branches');
  await phone.tapButton(/^Central.*1,200/);
  await phone.tapButton(/^Cash.*1,200/);

  await expect(phone.getButton(/Hana Sato.*1,200/)).toBeVisible();
});

test('a bar of the chart leads to the appointments of its day', async ({
  phone,
  page,
  business,
}) => {
  await bookAppointment(business, '10:00', { date: '2027-02-01', customerName: 'Ivy Lin' });
  for (const time of ['10:00', '11:00']) {
    await bookAppointment(business, time, { date: '2027-02-20' });
  }
  await phone.openApp(business.owner, '/more');

  await phone.tapButton('Reports');
  await phone.tapTab('Bookings');
  await phone.tapButton('Choose a month');
  await phone.selectOption('February 2027');
  await page.getByRole('slider').click({ position: { x: 4, y: 60 } });
  await phone.tapButton('Mon 1 Feb');

  await expect(phone.getButton('Ivy Lin')).toBeVisible();
  await expect(phone.getButton('Hana Sato')).toBeHidden();
});

test('a link to the reports is refused without a report group', async ({ phone, business }) => {
  await phone.openApp(await addEmployee(business.owner, 'Dana Hsu', 'Front desk'), '/reports');

  await expect(phone.getText('You don’t have access')).toBeVisible();
});
