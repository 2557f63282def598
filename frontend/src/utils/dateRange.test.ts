import { changeFirstDate, formatDateRange } from './dateRange';

test.each([
  ['a single day moves as a whole', '2027-03-10', '2027-03-05', '2027-03-05'],
  ['a longer range keeps its end', '2027-03-12', '2027-03-05', '2027-03-12'],
  ['a range never ends before it starts', '2027-03-12', '2027-03-20', '2027-03-20'],
])('%s', (_title, last_date, newFirstDate, expectedLastDate) => {
  const range = changeFirstDate({ first_date: '2027-03-10', last_date }, newFirstDate);

  expect(range).toEqual({ first_date: newFirstDate, last_date: expectedLastDate });
});

test.each([
  ['2027-01-01', '2027-03-02', 'Fri 1 Jan – Tue 2 Mar'],
  ['2020-01-01', '2027-03-02', '1 Jan 2020 – 2 Mar 2027'],
  ['2026-05-01', '2026-05-01', '1 May 2026'],
])('in 2027, the range from %s to %s is formatted as %s', (first_date, last_date, expectedText) => {
  expect(formatDateRange({ first_date, last_date })).toBe(expectedText);
});
