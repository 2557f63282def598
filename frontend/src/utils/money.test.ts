import { formatMoney } from './money';

test.each([
  ['1500.00', 'TWD', 'NT$1,500'],
  ['10.10', 'USD', '$10.10'],
  ['-300.00', 'TWD', '−NT$300'],
  ['9999999999.99', 'USD', '$9,999,999,999.99'],
])('%s %s reads as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});
