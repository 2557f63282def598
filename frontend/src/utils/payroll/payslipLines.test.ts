import { buildSummaryLines } from './payslipLines';

function listValues(deduction: string, net: string): string[] {
  const lines = buildSummaryLines({
    currency: 'TWD',
    terms: { monthly_salary: '30000.00', hourly_overtime_rate: '200.00', minutes_per_day: 480 },
    approved_overtime_minutes: 0,
    punched_overtime_minutes: 0,
    overtime_pay: '0.00',
    gross: '30000.00',
    deduction_lines: [{ amount: deduction }],
    deductions: deduction,
    net,
  });
  return [lines.gross.value, lines.deductions.value, lines.net.value];
}

test('a payslip with a fractional line shows the decimals of every line', () => {
  expect(listValues('1363.64', '28636.36')).toEqual([
    'NT$30,000.00',
    '−NT$1,363.64',
    'NT$28,636.36',
  ]);
});

test('a payslip of whole amounts shows no decimals', () => {
  expect(listValues('1500.00', '28500.00')).toEqual(['NT$30,000', '−NT$1,500', 'NT$28,500']);
});
