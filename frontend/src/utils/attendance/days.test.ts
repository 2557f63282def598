import { getWorkedMinutes, isShiftInProgress, listVisibleDays } from './days';

test.each([
  ['is in progress after clocking in', ['slot1'], [], true],
  ['is not in progress during a break', ['slot1', 'slot2'], [], false],
  ['is not in progress once its last punch counts as missing', ['slot1'], ['unpaired'], false],
  ['is not in progress without a punch', [], [], false],
])('a shift %s', (_, kinds, flags, expected) => {
  const punches = kinds.map((kind) => ({ kind }));

  expect(isShiftInProgress({ flags }, punches)).toBe(expected);
});

test.each([
  ['includes a running interval', [], 240],
  ['omits an interval whose last punch is missing', ['unpaired'], 180],
])('the worked time %s', (_, flags, expectedMinutes) => {
  const punches = [{ kind: 'slot3', punched_at: '2027-03-02T05:00:00Z' }];
  const now = new Date('2027-03-02T06:00:00Z');

  expect(getWorkedMinutes({ worked_minutes: 180, flags }, punches, now)).toBe(expectedMinutes);
});

describe('the days of a month', () => {
  const days = [
    { date: '2027-03-01', is_employed: false },
    { date: '2027-03-02', is_employed: true },
    { date: '2027-03-03', is_employed: false },
  ];

  test('omit those outside the employment', () => {
    const attendance = { days, punches: [], requests: [] };

    expect(listVisibleDays(attendance, '2027-03-31')).toEqual([days[1]]);
  });

  test('include one outside the employment that has a punch', () => {
    const attendance = { days, punches: [{ work_date: '2027-03-01' }], requests: [] };

    expect(listVisibleDays(attendance, '2027-03-31')).toEqual([days[1], days[0]]);
  });
});
