import { buildClockState } from './clockState';

const getInstant = (time: string) => `2027-03-02T${time}:00+08:00`;

function buildState(times: string[], now: string, { clockOutTime = null, clockMode = 4 } = {}) {
  const punches = times.map((time, index) => ({
    kind: `slot${index + 1}`,
    punched_at: getInstant(time),
    work_date: '2027-03-02',
  }));
  const clock = { punches, timezone: 'Asia/Taipei', clock_mode: clockMode };
  return buildClockState(clock, new Date(getInstant(now)), clockOutTime);
}

test('a second punch made with Clock out ends the day at once', () => {
  const clockOutTime = '2027-03-02T07:00:00.000Z';

  expect(buildState(['09:00', '15:00'], '15:00', { clockOutTime }).status).toBe('finished');
});

test('a double tap on Clock out, whose second punch is ignored, ends the day', () => {
  const clockOutTime = '2027-03-02T07:00:00.080Z';

  expect(buildState(['09:00', '15:00'], '15:01', { clockOutTime }).status).toBe('finished');
});

test('the clock-out of an earlier day does not end a break', () => {
  const clockOutTime = '2027-03-01T04:00:00.000Z';

  expect(buildState(['09:00', '12:00'], '12:30', { clockOutTime }).status).toBe('onBreak');
});

test.each([
  ['15:00', 'onBreak'],
  ['15:01', 'finished'],
])('at %s, a break that started at 12:00 has status=%s', (now, expectedStatus) => {
  expect(buildState(['09:00', '12:00'], now).status).toBe(expectedStatus);
});

test('a day that ended early can be continued with the next slot', () => {
  expect(buildState(['07:00', '11:00'], '17:00').nextKind).toBe('slot3');
});

test.each([
  [4, ['09:00'], true],
  [4, ['09:00', '12:00'], false],
  [4, ['09:00', '12:00', '13:00'], false],
  [6, ['09:00', '12:00', '13:00'], true],
])('in %s-punch mode after %j, canClockOutEarly=%s', (clockMode, times, expected) => {
  expect(buildState(times, '14:00', { clockMode }).canClockOutEarly).toBe(expected);
});
