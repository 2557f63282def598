import { buildGridLayout, findBlock } from './gridLayout';
import { buildAppointment, buildClassSession } from '../../../test/builders';

function buildPeriod(kind, startTime, endTime) {
  const { staff_id, start_at, end_at } = buildAppointment(startTime, endTime);
  return { kind, staff_id, start_at, end_at };
}

function buildLayout(scheduleOverrides, mode = 'staff') {
  const schedule = {
    hours: {
      weekday: 2,
      open_minute: 540,
      close_minute: 1080,
      breaks: [{ start_minute: 720, end_minute: 780 }],
    },
    staff: [{ id: 'mia', name: 'Mia Wong' }],
    appointments: [],
    class_sessions: [],
    unavailable_periods: [],
    ...scheduleOverrides,
  };
  return buildGridLayout({
    schedule,
    resources: [],
    mode,
    date: '2027-03-02',
    timezone: 'Asia/Taipei',
  });
}

test('overlapping cards share a column and a later card has it alone', () => {
  const appointments = [
    buildAppointment('09:00', '10:00'),
    buildAppointment('09:30', '10:30'),
    buildAppointment('10:30', '11:30'),
  ];

  const { cards } = buildLayout({ appointments }, 'resource');

  expect(cards.map((card) => [card.laneIndex, card.laneCount])).toEqual([
    [0, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('a class shares a resource column with an appointment that it overlaps', () => {
  const appointments = [buildAppointment('10:30', '11:30')];

  const { cards } = buildLayout(
    { appointments, class_sessions: [buildClassSession()] },
    'resource',
  );

  expect(cards.map((card) => [card.entry.service_name, card.laneIndex])).toEqual([
    ['Mat Pilates', 0],
    ['Personal training', 1],
  ]);
});

test('the grid extends to blocked time after closing', () => {
  const unavailable_periods = [buildPeriod('blocked_time', '20:00', '21:00')];

  expect(buildLayout({ unavailable_periods }).endMinute).toBe(1290);
});

test('blocked time lies above a break', () => {
  const layout = buildLayout({
    unavailable_periods: [buildPeriod('blocked_time', '12:00', '13:00')],
  });

  expect(findBlock(layout, 0, { startMinute: 720, endMinute: 735 }).kind).toBe('blocked_time');
});

test('a closure replaces the blocks of the weekly hours', () => {
  const closure = { ...buildPeriod('branch_closure', '00:00', '24:00'), staff_id: null };

  const { blocks } = buildLayout({ unavailable_periods: [closure] });

  expect(blocks.map((block) => block.kind)).toEqual(['branch_closure']);
});

test('the grid extends to an appointment that ends at midnight', () => {
  expect(buildLayout({ appointments: [buildAppointment('23:00', '24:00')] }).endMinute).toBe(1440);
});

test('an appointment of someone who no longer takes bookings keeps a column', () => {
  const { columns } = buildLayout({
    staff: [],
    appointments: [buildAppointment('09:00', '10:00')],
  });

  expect(columns).toEqual([{ id: 'mia', name: 'Mia Wong' }]);
});

test.each([
  [660, undefined],
  [675, 'break'],
  [1035, 'closed'],
])('an hour from minute %d meets the block %s', (startMinute, expectedKind) => {
  const block = findBlock(buildLayout({}), 0, { startMinute, endMinute: startMinute + 60 });

  expect(block?.kind).toBe(expectedKind);
});
