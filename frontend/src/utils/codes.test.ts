import { decodeScannedText, encodeIdCard } from './codes';

test.each([
  ['ABCDE23456', { kind: 'code', code: 'ABCDE23456' }],
  [' abcde ２３４５６ ', { kind: 'code', code: 'abcde23456' }],
  ['https://foyer.example/book/ABCDE23456', { kind: 'bookingLink', bookingCode: 'ABCDE23456' }],
  [
    'https://foyer.example/book/ABCDE23456?date=2027-03-02',
    { kind: 'bookingLink', bookingCode: 'ABCDE23456' },
  ],
  ['https://foyer.example/book/manage/0af3', { kind: 'privateLink', token: '0af3' }],
  ['https://foyer.example/book/../account', { kind: 'unknown' }],
  ['WIFI:S:Studio;T:WPA;P:secret;;', { kind: 'unknown' }],
  ['', { kind: 'unknown' }],
])('decodes %j', (text, expectedContent) => {
  expect(decodeScannedText(text)).toEqual(expectedContent);
});

test('reads the employee id from an ID card', () => {
  const employeeId = '01a1d2f0-7c3e-7b10-9a55-0123456789ab';

  expect(decodeScannedText(encodeIdCard(employeeId))).toEqual({ kind: 'idCard', employeeId });
});
