import { addEmployee, bookAppointment } from '../support/business';
import { getInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('leave is recorded, a class and an appointment are reassigned, and another is cancelled', async ({
  phone,
  business,
}) => {
  const { owner } = business;
  const coach = await addEmployee(owner, 'Mia Wong', 'Coach');
  const reassigned = await bookAppointment(business, '10:00', { staff: coach });
  const cancelled = await bookAppointment(business, '14:00', {
    staff: coach,
    customerName: 'Leo Park',
  });
  await bookAppointment(business, '14:00', { customerName: 'Ben Adler' });
  const service = await owner.api.post('/services', {
    name: 'Mat Pilates',
    category_id: null,
    duration_minutes: 60,
    price: '500',
    is_resource_required: false,
    class_capacity: 12,
  });
  const { created_ids } = await owner.api.post('/class-sessions', {
    service_id: service.id,
    staff_id: coach.employeeId,
    resource_id: null,
    start_at: getInstant('16:00'),
    capacity: 12,
    repeat_week_count: 0,
  });
  await phone.openApp(owner, '/more');

  await phone.tapButton('Sick-day cover');
  await phone.tapButton('Who is away?');
  await phone.selectOption('Mia Wong');
  await phone.selectOption('Sick leave');
  await phone.tapButton(/Leo Park.*Nobody free/);
  await phone.selectOption('Cancel booking');
  await phone.tapButton('Record leave and update 3 bookings');
  await phone.tapButton('Save cover');

  await expect(phone.getText('Cover saved')).toBeVisible();
  expect((await owner.api.get(`/appointments/${reassigned.id}`)).staff_name).toBe('Alex Chen');
  expect((await owner.api.get(`/class-sessions/${created_ids[0]}`)).staff_name).toBe('Alex Chen');
  expect((await owner.api.get(`/appointments/${cancelled.id}`)).status).toBe('cancelled');
  expect((await coach.api.get('/requests')).items).toMatchObject([
    { leave_type_name: 'Sick leave', status: 'approved' },
  ]);
});
