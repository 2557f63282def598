import { changeFirstDate } from './dateRange';

test.each([
  ['a single day moves as a whole', '2027-03-10', '2027-03-05', '2027-03-05'],
  ['a longer range keeps its end', '2027-03-12', '2027-03-05', '2027-03-12'],
  ['a range never ends before it starts', '2027-03-12', '2027-03-20', '2027-03-20'],
])('%s', (_title, last_date, newFirstDate, expectedLastDate) => {
  const range = changeFirstDate({ first_date: '2027-03-10', last_date }, newFirstDate);

  expect(range).toEqual({ first_date: newFirstDate, last_date: expectedLastDate });
});
