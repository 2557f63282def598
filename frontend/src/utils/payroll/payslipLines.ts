/** The lines of a payslip, for the screen and the PDF alike. */
import type { DeductionLine, PayCalculation } from '../../api/generated';
import { i18n } from '../../i18n';
import { describePaidShare } from '../attendance/text';
import { formatDateRange } from '../dateRange';
import { formatMoney, hasFraction } from '../money';
import { formatDeduction } from '../sales/orders';
import { joinDetails } from '../text';
import { formatDuration } from '../time';

export interface PayslipLine {
  title: string;
  /** How `value` was computed. */
  subtitle?: string;
  value: string;
}

/** If one line has decimals, all of them show theirs, so that the column reads as one sum. */
function hasFractionalLine({ terms, overtime_pay, deduction_lines }: PayCalculation): boolean {
  const deductions = deduction_lines.map((line) => line.amount);
  return [terms.monthly_salary, overtime_pay, ...deductions].some(hasFraction);
}

function describeOvertime(calculation: PayCalculation): string | undefined {
  const { approved_overtime_minutes, punched_overtime_minutes, terms, currency } = calculation;
  if (approved_overtime_minutes === 0 && punched_overtime_minutes === 0) {
    return undefined;
  }
  return i18n.t('payroll.payslip.overtimeBasis', {
    approved: formatDuration(approved_overtime_minutes),
    rate: formatMoney(terms.hourly_overtime_rate, currency),
    punched: formatDuration(punched_overtime_minutes),
  });
}

export function buildSummaryLines(calculation: PayCalculation) {
  const { currency, terms } = calculation;
  const keepsDecimals = hasFractionalLine(calculation);
  return {
    salary: {
      title: i18n.t('payroll.terms.salary'),
      subtitle: i18n.t('payroll.payslip.salaryBasis', {
        days: calculation.working_day_count,
        duration: formatDuration(terms.minutes_per_day),
      }),
      value: formatMoney(terms.monthly_salary, currency, keepsDecimals),
    },
    overtime: {
      title: i18n.t('payroll.payslip.overtime'),
      subtitle: describeOvertime(calculation),
      value: formatMoney(calculation.overtime_pay, currency, keepsDecimals),
    },
    gross: {
      title: i18n.t('payroll.payslip.gross'),
      value: formatMoney(calculation.gross, currency, keepsDecimals),
    },
    deductions: {
      title: i18n.t('payroll.payslip.totalDeductions'),
      value: formatDeduction(calculation.deductions, currency, keepsDecimals),
    },
    net: {
      title: i18n.t('payroll.payslip.net'),
      value: formatMoney(calculation.net, currency, keepsDecimals),
    },
  } satisfies Record<string, PayslipLine>;
}

export function buildDeductionLine(line: DeductionLine, calculation: PayCalculation): PayslipLine {
  const period = joinDetails(
    formatDateRange(line),
    line.paid_percent > 0 && describePaidShare(line.paid_percent),
  );
  const basis = i18n.t('payroll.payslip.deductionBasis', {
    days: line.day_count,
    total: calculation.working_day_count,
  });
  return {
    title: line.leave_type_name ?? i18n.t(`payroll.payslip.deductionKinds.${line.kind}`),
    subtitle: `${period}\n${basis}`,
    value: formatDeduction(line.amount, calculation.currency, hasFractionalLine(calculation)),
  };
}
