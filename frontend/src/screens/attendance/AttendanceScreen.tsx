import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceMonthResponse } from '../../api/generated';
import { DayRow } from '../../components/attendance/DayRow';
import {
  AppText,
  BlockSkeleton,
  EmptyState,
  HeroCard,
  HeroStats,
  ListRow,
  MonthStepper,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useAttendanceMonth } from '../../hooks/attendance/useAttendanceMonth';
import { useToday } from '../../hooks/useNow';
import { listVisibleDays } from '../../utils/attendance/days';
import { buildMonthStats, describeOpenItems } from '../../utils/attendance/text';
import { getMonth } from '../../utils/time';

/** Without parameters it shows the user's current month. */
export function AttendanceScreen({
  route,
}: StaticScreenProps<{ employeeId?: string; month?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employee, canUse } = useBranch();
  const today = useToday();
  const [month, setMonth] = useState(route.params?.month ?? getMonth(today));
  const employeeId = route.params?.employeeId ?? employee.id;
  const isOwn = employeeId === employee.id;
  const query = useAttendanceMonth(employeeId, month);

  function renderMonth(attendance: AttendanceMonthResponse) {
    const openItems = describeOpenItems(attendance.totals);
    const listedDays = listVisibleDays(attendance, today);
    if (listedDays.length === 0 && attendance.days.every((day) => !day.is_employed)) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('attendance.month.notEmployedTitle')}
          message={t('payroll.payslip.emptyMessage')}
        />
      );
    }
    return (
      <>
        <HeroCard
          label={attendance.employee_name}
          badge={attendance.is_locked && <StatusPill label={t('payroll.settlement.locked')} />}
          footer={
            openItems ? (
              <AppText variant="small" color="onHeroVariant">
                {openItems}
              </AppText>
            ) : undefined
          }
        >
          <HeroStats stats={buildMonthStats(attendance.totals)} />
        </HeroCard>
        {month <= getMonth(today) &&
          canUse(isOwn ? 'payslips_own' : 'salaries_manage', 'payroll') && (
            <RowGroup>
              <ListRow
                icon="wallet-outline"
                title={t('payroll.payslip.title')}
                onPress={() => navigation.navigate('Payslip', { employeeId, month })}
              />
            </RowGroup>
          )}
        {listedDays.length === 0 ? (
          <EmptyState
            illustration="calendar"
            title={t('attendance.month.emptyTitle')}
            message={t('attendance.month.emptyMessage')}
          />
        ) : (
          <Section title={t('attendance.month.days')}>
            <RowGroup>
              {listedDays.map((day) => (
                <DayRow key={day.date} day={day} attendance={attendance} />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(isOwn ? 'attendance.month.ownTitle' : 'attendance.month.title')} />
      }
      query={query}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={query} skeleton={<BlockSkeleton heights={[130, 52, 320]} />}>
        {renderMonth}
      </QueryView>
    </Screen>
  );
}
