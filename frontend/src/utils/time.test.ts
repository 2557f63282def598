import { formatDate, formatDuration, getInstant, getLocalTime, getWeekDates } from './time';
import { i18n } from '../i18n';

test('an instant falls on the date of the branch, not of UTC', () => {
  expect(getLocalTime('2027-03-01T16:30:00Z', 'Asia/Taipei')).toEqual({
    date: '2027-03-02',
    minute: 30,
  });
});

test.each([
  ['2027-03-13', '2027-03-13T15:00:00.000Z'],
  ['2027-03-14', '2027-03-14T14:00:00.000Z'],
])('10:00 in New York on %s is %s', (date, expectedInstant) => {
  expect(getInstant(date, 600, 'America/New_York')).toBe(expectedInstant);
});

test('minute 1440 is midnight at the end of the date', () => {
  expect(getInstant('2027-03-02', 1440, 'Asia/Taipei')).toBe('2027-03-02T16:00:00.000Z');
});

test.each([
  ['2027-12-31', 'Fri 31 Dec'],
  ['2028-01-01', 'Sat 1 Jan 2028'],
])('in 2027, %s reads as %s', (date, expectedText) => {
  expect(formatDate(date, 'short')).toBe(expectedText);
});

test('a date in a sentence names a year that is not the current one', () => {
  expect(i18n.t('schedule.calendar.empty', { date: '2026-12-31' })).toBe(
    'Nothing is booked on 31 December 2026.',
  );
});

test('a Sunday is the last day of its week', () => {
  expect(getWeekDates('2027-03-07').at(-1)).toBe('2027-03-07');
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('%d minutes read as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
