import { describeDayWithoutPunches, describePaidShare, getSlotLabel } from './text';

const WORKING_DAY = { is_employed: true, is_working_day: true, leave_day_count: 0 };

test.each([
  [{ is_employed: false, is_working_day: false }, 'Not employed'],
  [{ is_working_day: false }, 'Day off'],
  [{ leave_day_count: 1 }, 'On leave'],
  [{ leave_day_count: 0.5 }, 'No punches'],
])('a day with %j and no punch reads "%s"', (fields, expectedText) => {
  expect(describeDayWithoutPunches({ ...WORKING_DAY, ...fields })).toBe(expectedText);
});

test.each([
  [0, 'Unpaid'],
  [50, '50% paid'],
  [100, 'Fully paid'],
])('leave with paid_percent=%s reads "%s"', (percent, expectedText) => {
  expect(describePaidShare(percent)).toBe(expectedText);
});

test.each([
  ['slot2', 4, 'Start break or clock out'],
  ['slot4', 4, 'Clock out'],
  ['slot4', 6, 'Start second break or clock out'],
])('%s in %s-punch mode is offered as "%s"', (kind, clockMode, expectedText) => {
  expect(getSlotLabel(kind, clockMode)).toBe(expectedText);
});
