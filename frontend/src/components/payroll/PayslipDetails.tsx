import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingPayTermsNotice } from './MissingPayTermsNotice';
import { SettlementStatusPill } from './SettlementStatusPill';
import type { PayCalculation, PayslipResponse } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { buildMonthStats } from '../../utils/attendance/text';
import { buildDeductionLine, buildSummaryLines } from '../../utils/payroll/payslipLines';
import { formatDate, formatDuration } from '../../utils/time';
import { LockedMonthBanner } from '../attendance/LockedMonthBanner';
import { AppText, Banner, HeroCard, HeroStats, ListRow, RowGroup, Section, Sheet } from '../ui';

export interface PayslipProps {
  payslip: PayslipResponse;
  calculation: PayCalculation;
}

/** The figures of a payslip. Each line opens the days or requests behind it. */
export function PayslipDetails({ payslip, calculation }: PayslipProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employee, canUse } = useBranch();
  const [isOvertimeOpen, setIsOvertimeOpen] = useState(false);
  const { employee_id: employeeId, month, status } = payslip;
  const { deduction_lines, overtime_lines } = calculation;
  const lines = buildSummaryLines(calculation);
  const isOwn = employeeId === employee.id;
  const canOpenRequests = canUse(isOwn ? 'requests_own' : 'requests_approve', 'attendance');

  const openDays = canUse(isOwn ? 'punches_own' : 'punches_edit', 'attendance')
    ? () => navigation.navigate('Attendance', { employeeId, month })
    : undefined;
  const buildSourceLink = (requestId: string | null) =>
    requestId && canOpenRequests
      ? () => navigation.navigate('AttendanceRequest', { requestId })
      : openDays;

  return (
    <>
      <HeroCard
        label={lines.net.title}
        badge={<SettlementStatusPill status={status} isOwn={isOwn} />}
        footer={<HeroStats stats={buildMonthStats(calculation)} />}
      >
        <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {lines.net.value}
        </AppText>
      </HeroCard>
      {!calculation.has_pay_terms && <MissingPayTermsNotice payslip={payslip} />}
      {calculation.has_pay_terms && status === 'estimate' && (
        <Banner tone="neutral" title={t('payroll.payslip.statusNotes.estimate')} />
      )}
      <Section title={t('payroll.payslip.earnings')}>
        <RowGroup>
          <ListRow {...lines.salary} hasChevron={false} onPress={openDays} />
          <ListRow
            {...lines.overtime}
            hasChevron={false}
            onPress={overtime_lines.length > 0 ? () => setIsOvertimeOpen(true) : openDays}
          />
          <ListRow {...lines.gross} />
        </RowGroup>
      </Section>
      {calculation.has_pay_terms && deduction_lines.length > 0 && (
        <Section title={t('payroll.payslip.deductions')}>
          <RowGroup>
            {deduction_lines.map((line) => (
              <ListRow
                key={line.request_id ?? line.kind}
                {...buildDeductionLine(line, calculation)}
                hasChevron={false}
                onPress={buildSourceLink(line.request_id)}
              />
            ))}
            {deduction_lines.length > 1 && <ListRow {...lines.deductions} />}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        {openDays && (
          <ListRow
            icon="calendar-outline"
            title={t('payroll.payslip.seeDays')}
            onPress={openDays}
          />
        )}
      </RowGroup>
      {payslip.is_locked && <LockedMonthBanner />}
      {isOvertimeOpen && (
        <Sheet title={lines.overtime.title} onClose={() => setIsOvertimeOpen(false)}>
          <AppText color="onSurfaceVariant">{t('payroll.payslip.overtimeHint')}</AppText>
          <RowGroup>
            {overtime_lines.map(({ request_id, work_date, minutes }) => (
              <ListRow
                key={request_id}
                title={formatDate(work_date, 'long')}
                value={formatDuration(minutes)}
                onPress={buildSourceLink(request_id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
