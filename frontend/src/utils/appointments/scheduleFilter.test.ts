import { EMPTY_FILTER, filterSchedule } from './scheduleFilter';
import { buildAppointment, buildClassSession } from '../../../test/builders';

const booked = buildAppointment('09:00', '10:00');
const cancelled = buildAppointment('10:00', '11:00', { status: 'cancelled' });
const withJonas = buildAppointment('11:00', '12:00', { staff_id: 'jonas' });
const emptyClass = buildClassSession();
const classWithNoShow = buildClassSession({ seat_statuses: ['no_show'] });
const cancelledClass = buildClassSession({ is_cancelled: true });
const schedule = {
  staff: [{ id: 'mia' }, { id: 'jonas' }],
  appointments: [booked, cancelled, withJonas],
  class_sessions: [emptyClass, classWithNoShow, cancelledClass],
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

  expect(filtered).toEqual({
    staff: [{ id: 'jonas' }],
    appointments: [withJonas],
    class_sessions: [],
  });
});

test.each([
  [[], [emptyClass, classWithNoShow]],
  [['no_show'], [classWithNoShow]],
  [['cancelled'], [cancelledClass]],
])('the statuses %j select the matching classes', (statuses, expectedClasses) => {
  const filtered = filterSchedule(schedule, { ...EMPTY_FILTER, statuses });

  expect(filtered.class_sessions).toEqual(expectedClasses);
});
