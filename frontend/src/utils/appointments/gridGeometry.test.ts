import { getColumnWidth } from './gridGeometry';

test.each([
  { fontScale: 0.85, expectedWidth: 108 },
  { fontScale: 1, expectedWidth: 108 },
  { fontScale: 1.15, expectedWidth: 124 },
  { fontScale: 1.6, expectedWidth: 140 },
])(
  'a scrolling column is $expectedWidth wide at fontScale $fontScale',
  ({ fontScale, expectedWidth }) => {
    expect(getColumnWidth(342, 6, fontScale)).toBe(expectedWidth);
  },
);

test('columns that fit share the whole grid', () => {
  expect(getColumnWidth(342, 2, 1.6)).toBe(171);
});
