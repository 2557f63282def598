import { EMPTY_FILTER, filterSchedule } from './scheduleFilter';
import { buildAppointment } from '../../../test/builders';

const booked = buildAppointment('09:00', '10:00');
const cancelled = buildAppointment('10:00', '11:00', { status: 'cancelled' });
const withJonas = buildAppointment('11:00', '12:00', { staff_id: 'jonas' });
const schedule = {
  staff: [{ id: 'mia' }, { id: 'jonas' }],
  appointments: [booked, cancelled, withJonas],
};

test('without a filter only cancelled appointments are omitted', () => {
  expect(filterSchedule(schedule, EMPTY_FILTER).appointments).toEqual([booked, withJonas]);
});

test('a status filter can select cancelled appointments', () => {
  const filtered = filterSchedule(schedule, { ...EMPTY_FILTER, statuses: ['cancelled'] });

  expect(filtered.appointments).toEqual([cancelled]);
});

test('a staff filter removes the other columns with their appointments', () => {
  const filtered = filterSchedule(schedule, { ...EMPTY_FILTER, staff_ids: ['jonas'] });

  expect(filtered).toEqual({ staff: [{ id: 'jonas' }], appointments: [withJonas] });
});
