import { addEmployee, bookAppointment } from '../support/business';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createPaidVisit, createProgramSale } from '../support/orders';

test('cash is reconciled with a variance, and again after a late sale', async ({
  phone,
  clock,
  business,
}) => {
  const order = await createPaidVisit(business);
  await bookAppointment(business, '14:00', { customerName: 'Leo Park' });
  clock.now = getInstant('17:30');
  await phone.openApp(await addEmployee(business.owner, 'Dana Kim', 'Front desk'));

  await phone.tapButton('Close the day');
  await phone.fillField('Opening float', '1000');
  await expect(phone.getText('NT$2,200')).toBeVisible();
  await expect(phone.getText('1 visit not paid yet')).toBeVisible();
  await phone.fillField('Counted cash', '2150');
  await expect(phone.getText('NT$50 short')).toBeVisible();
  await phone.tapButton('Close Tue 2 Mar');
  await expect(phone.getText('Add a note about the difference.')).toBeVisible();
  await phone.fillField('Note', 'Wrong change');
  await phone.tapButton('Close Tue 2 Mar');
  await expect(phone.getText('Closed by Dana Kim')).toBeVisible();

  await createProgramSale(business, order.customer_id);
  await expect(phone.getText('Sales changed after the day was closed')).toBeVisible();
  await phone.fillField('Counted cash', '5200');
  await phone.tapButton('Close Tue 2 Mar');
  await expect(phone.getButton('Count again')).toBeVisible();

  await phone.tapButton('Past days');
  await expect(phone.getButton(/Tue 2 Mar.*NT\$4,200.*Cash matches/)).toBeVisible();
});
