import { formatDeduction } from './orders';

test.each([
  ['300.00', '−NT$300'],
  ['0.00', 'NT$0'],
])('a deduction of %s reads as %s', (amount, expectedText) => {
  expect(formatDeduction(amount, 'TWD')).toBe(expectedText);
});
