import { buildGridLayout, findBlock } from './gridLayout';
import { buildAppointment } from '../../../test/builders';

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

test('a cancelled appointment has no card', () => {
  const appointments = [buildAppointment('09:00', '10:00', { status: 'cancelled' })];

  expect(buildLayout({ appointments }).cards).toEqual([]);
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
