import { buildNextBreak, formatBreak } from './weeklyHours';

test.each([
  ['a first break is at lunchtime', [], 'Break 12:00–13:00'],
  ['a second break follows the first', [{ end_minute: 13 * 60 }], 'Break 14:00–15:00'],
  ['a late break ends at midnight', [{ end_minute: 23 * 60 }], 'Break 23:00–24:00'],
])('%s', (_name, breaks, expectedText) => {
  expect(formatBreak(buildNextBreak(breaks))).toBe(expectedText);
});
