import { html, type SafeHtml } from './html';
import type { DocumentContent } from './layout';
import type { PayCalculation, PayslipResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { buildMonthStats } from '../attendance/text';
import { buildDeductionLine, buildSummaryLines, type PayslipLine } from '../payroll/payslipLines';
import { joinDetails } from '../text';
import { formatDate, formatDuration, formatMonth } from '../time';

const STYLES = `
  h1 { font-size: 28px; }
  h2 { margin-top: 28px; padding-bottom: 6px; border-bottom: 2px solid var(--text); font-size: 12px; letter-spacing: 1px; text-transform: uppercase; }
  .line, .net { display: flex; justify-content: space-between; align-items: center; gap: 24px; break-inside: avoid; }
  .line { padding: 10px 0; border-bottom: 1px solid var(--line); }
  .line small { display: block; white-space: pre-line; }
  .amount { flex: none; }
  .total { font-weight: 700; }
  .stats { display: flex; gap: 12px; margin-top: 20px; }
  .stats div { flex: 1; padding: 12px 16px; border: 1px solid var(--line); border-radius: 12px; }
  .stats strong { display: block; font-size: 20px; }
  .net { margin-top: 28px; padding: 16px 20px; border-radius: 12px; background: var(--brand); color: var(--on-brand); font-size: 22px; font-weight: 700; }
  .status { margin-top: 10px; }
`;

function renderLine({ title, subtitle, value }: PayslipLine): SafeHtml {
  return html`<div class="line">
    <p>${title}<small class="muted">${subtitle}</small></p>
    <p class="amount">${value}</p>
  </div>`;
}

function renderSection(title: string, lines: PayslipLine[], total?: PayslipLine): SafeHtml | false {
  return (
    lines.length > 0 &&
    html`<h2>${title}</h2>
      ${lines.map(renderLine)}
      <div class="total">${total && renderLine(total)}</div>`
  );
}

export function buildPayslipDocument(
  payslip: PayslipResponse,
  calculation: PayCalculation,
): DocumentContent {
  const heading = i18n.t('payroll.payslip.documentTitle', { month: formatMonth(payslip.month) });
  const { salary, overtime, gross, deductions, net } = buildSummaryLines(calculation);
  const deductionLines = calculation.deduction_lines.map((line) =>
    buildDeductionLine(line, calculation),
  );
  const overtimeLines = calculation.overtime_lines.map(({ work_date, minutes }) => ({
    title: formatDate(work_date, 'long'),
    value: formatDuration(minutes),
  }));
  const stats = buildMonthStats(calculation).map(
    ({ label, value }) =>
      html`<div><strong>${value}</strong><span class="muted">${label}</span></div>`,
  );
  const employeeNumber = i18n.t('identity.card.number', {
    number: payslip.employee_number,
  });

  const body = html`<h1>${heading}</h1>
    <p>${joinDetails(payslip.employee_name, employeeNumber, payslip.home_branch_name)}</p>
    <div class="stats">${stats}</div>
    ${renderSection(i18n.t('payroll.payslip.earnings'), [salary, overtime], gross)}
    ${renderSection(i18n.t('payroll.payslip.deductions'), deductionLines, deductions)}
    <div class="net">
      <p>${net.title}</p>
      <p class="amount">${net.value}</p>
    </div>
    <p class="status muted">${i18n.t(`payroll.payslip.statusNotes.${payslip.status}`)}</p>
    ${renderSection(i18n.t('payroll.payslip.overtime'), overtimeLines)}`;
  return { title: `${heading} ${payslip.employee_name}`, body, styles: STYLES };
}
