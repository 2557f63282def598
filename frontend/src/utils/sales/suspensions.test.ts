import { countRemainingSuspensionDays } from './suspensions';

test.each([
  ['2027-03-01', 10],
  ['2027-03-05', 7],
  ['2027-03-11', 1],
  ['2027-03-12', 0],
])('on %s a suspension from 2 to 11 March has %i days remaining', (today, expectedCount) => {
  const balance = { suspension_first_date: '2027-03-02', suspension_last_date: '2027-03-11' };

  expect(countRemainingSuspensionDays(balance, today)).toBe(expectedCount);
});
