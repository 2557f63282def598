import { getDefaultStartMinute, getInstantRange, getLocalPeriod } from './blockedTime';

const TIMEZONE = 'America/New_York';

test.each([
  ['an hour', '2027-03-02T15:00:00.000Z', '2027-03-02T16:00:00.000Z'],
  ['an evening until midnight', '2027-03-03T01:00:00.000Z', '2027-03-03T05:00:00.000Z'],
  ['several whole days', '2027-03-13T05:00:00.000Z', '2027-03-16T04:00:00.000Z'],
])('%s is unchanged by a round trip through the form', (_title, start_at, end_at) => {
  const period = getLocalPeriod({ start_at, end_at }, TIMEZONE);

  expect(getInstantRange(period, TIMEZONE)).toEqual({ start_at, end_at });
});

test('the 23 hours on which daylight saving starts are one whole day', () => {
  const range = { start_at: '2027-03-14T05:00:00Z', end_at: '2027-03-15T04:00:00Z' };

  expect(getLocalPeriod(range, TIMEZONE)).toMatchObject({
    isAllDay: true,
    dates: { first_date: '2027-03-14', last_date: '2027-03-14' },
  });
});

test.each([
  ['2027-03-02', 480, 540],
  ['2027-03-02', 642, 660],
  ['2027-03-02', 1430, 1380],
  ['2027-03-03', 642, 540],
])(
  'for %s, at minute %d of 2027-03-02, the default start is minute %d',
  (date, minute, expectedMinute) => {
    expect(getDefaultStartMinute(date, { date: '2027-03-02', minute })).toBe(expectedMinute);
  },
);
