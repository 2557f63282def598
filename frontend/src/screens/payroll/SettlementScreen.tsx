import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BranchSettlementResponse, EmployeeSettlement } from '../../api/generated';
import { getBranchSettlementOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmployeeTotalsRow } from '../../components/attendance/EmployeeTotalsRow';
import { PayrollExportButton } from '../../components/exports/ExportButtons';
import { SettlementActions } from '../../components/payroll/SettlementActions';
import { SettlementStatusPill } from '../../components/payroll/SettlementStatusPill';
import {
  AppText,
  BlockSkeleton,
  EmptyState,
  HeroCard,
  HeroStats,
  MonthStepper,
  QueryView,
  RowList,
  Screen,
  ScreenHeader,
  Stack,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useToday } from '../../hooks/useNow';
import { describeOpenItems } from '../../utils/attendance/text';
import { formatMoney, hasFraction } from '../../utils/money';
import { formatMonth, getMonth, shiftMonth } from '../../utils/time';

/** Without a parameter it shows last month, which is the one usually being settled. */
export function SettlementScreen({ route }: StaticScreenProps<{ month?: string } | undefined>) {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(route.params?.month ?? shiftMonth(currentMonth, -1));
  const query = useQuery(getBranchSettlementOptions({ path: { ...path, month } }));
  const settlement = query.data?.employees.length ? query.data : undefined;
  const keepsDecimals = settlement?.employees.some(({ net }) => net !== null && hasFraction(net));

  const emptyState = (
    <EmptyState
      illustration="people"
      title={t('attendance.team.emptyTitle')}
      message={t('attendance.team.emptyMessage', { branch: branch.name })}
      action={
        month === currentMonth
          ? undefined
          : {
              label: t('payroll.settlement.goTo', { month: formatMonth(currentMonth, 'month') }),
              onPress: () => setMonth(currentMonth),
            }
      }
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('payroll.settlement.title')}
          action={settlement && <PayrollExportButton month={month} />}
        />
      }
      footer={settlement && <SettlementActions month={month} employees={settlement.employees} />}
      query={query}
      isScrollable={false}
    >
      <RowList
        header={
          <Stack gap="md">
            <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
            {settlement && <SettlementHero settlement={settlement} />}
          </Stack>
        }
        sections={
          settlement
            ? [
                {
                  key: month,
                  title: t('attendance.team.basedAt', { branch: branch.name }),
                  items: settlement.employees,
                },
              ]
            : []
        }
        getKey={(employee) => employee.employee_id}
        renderRow={(employee) => (
          <SettlementRow employee={employee} month={month} keepsDecimals={keepsDecimals} />
        )}
        emptyState={
          <QueryView query={query} skeleton={<BlockSkeleton heights={[192, 280]} />}>
            {() => emptyState}
          </QueryView>
        }
        refetch={query.refetch}
      />
    </Screen>
  );
}

function SettlementHero({ settlement }: { settlement: BranchSettlementResponse }) {
  const { t } = useTranslation();
  const { branch, currency } = useBranch();
  const { employees, total_net } = settlement;
  const isLocked = employees.every(({ is_locked }) => is_locked);
  const badge = (
    <StatusPill
      tone={isLocked ? 'success' : 'warning'}
      label={t(isLocked ? 'payroll.settlement.locked' : 'payroll.settlement.open')}
    />
  );
  const stats = (
    <HeroStats
      stats={[
        { label: t('organization.employees.title'), value: employees.length },
        {
          label: t('payroll.status.confirmed'),
          value: employees.filter(({ status }) => status === 'confirmed').length,
        },
        {
          label: t('payroll.settlement.toCheck'),
          value: employees.filter(
            ({ has_pay_terms, totals }) => !has_pay_terms || describeOpenItems(totals) !== '',
          ).length,
        },
      ]}
    />
  );

  if (total_net === null) {
    return (
      <HeroCard label={branch.name} badge={badge}>
        {stats}
      </HeroCard>
    );
  }
  return (
    <HeroCard label={t('payroll.settlement.totalNet')} badge={badge} footer={stats}>
      <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(total_net, currency)}
      </AppText>
    </HeroCard>
  );
}

interface SettlementRowProps {
  employee: EmployeeSettlement;
  month: string;
  keepsDecimals?: boolean;
}

function SettlementRow({ employee, month, keepsDecimals }: SettlementRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse } = useBranch();
  const { net, currency, status } = employee;
  const params = { employeeId: employee.employee_id, month };
  const openAttendance = canUse('punches_edit', 'attendance')
    ? () => navigation.navigate('Attendance', params)
    : undefined;

  return (
    <EmployeeTotalsRow
      employee={employee}
      value={net === null ? undefined : formatMoney(net, currency, keepsDecimals)}
      badge={<SettlementStatusPill status={status} isOwn={false} />}
      warning={employee.has_pay_terms ? undefined : t('payroll.terms.none')}
      onPress={net === null ? openAttendance : () => navigation.navigate('Payslip', params)}
    />
  );
}
