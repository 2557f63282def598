import { calculateChange, calculateTotals } from './pricing';

const LINES = [
  { unit_price: '10.10', quantity: 1 },
  { unit_price: '10.10', quantity: 2 },
];

test('a discount may equal the subtotal', () => {
  expect(calculateTotals(LINES, { kind: 'amount', value: '30.30' }, 2)).toMatchObject({
    total: '0.00',
    isDiscountTooLarge: false,
  });
});

test('a discount one cent above the subtotal is too large', () => {
  expect(calculateTotals(LINES, { kind: 'amount', value: '30.31' }, 2).isDiscountTooLarge).toBe(
    true,
  );
});

test.each([
  ['10.05', 2, '1.01'],
  ['1005', 0, '101'],
  ['1.005', 3, '0.101'],
])('a tenth of %s rounds half up to %i digits', (unit_price, digits, expectedDiscount) => {
  const totals = calculateTotals(
    [{ unit_price, quantity: 1 }],
    { kind: 'percent', value: '10' },
    digits,
  );

  expect(totals.discount).toBe(expectedDiscount);
});

test.each([
  ['50', '19.7'],
  ['30.29', null],
  ['5.', null],
  ['', null],
])('cash of "%s" for a total of 30.30 gives change of %s', (cashReceived, expectedChange) => {
  expect(calculateChange(cashReceived, '30.30')).toBe(expectedChange);
});
