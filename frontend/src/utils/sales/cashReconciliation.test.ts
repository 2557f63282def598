import { calculateExpectedCash, calculateVariance, describeVariance } from './cashReconciliation';

test('expected cash is exact to the cent', () => {
  expect(calculateExpectedCash('0.10', '0.20')).toBe('0.3');
});

test.each(['', '12.', 'abc'])('the count "%s" has no variance', (countedCash) => {
  expect(calculateVariance(countedCash, '100')).toBeUndefined();
});

test.each([
  ['0.00', 'Cash matches'],
  ['-50.00', 'NT$50 short'],
  ['20', 'NT$20 over'],
])('the variance %s reads "%s"', (variance, expectedLabel) => {
  expect(describeVariance(variance, 'TWD').label).toBe(expectedLabel);
});
