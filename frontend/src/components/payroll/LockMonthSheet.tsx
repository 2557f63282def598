import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeSettlement } from '../../api/generated';
import { lockMonthMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useToday } from '../../hooks/useNow';
import { describeOpenItems } from '../../utils/attendance/text';
import { joinDetails } from '../../utils/text';
import { formatMonth, getMonth } from '../../utils/time';
import { AppText, Banner, Button, ListRow, RowGroup, Section, Sheet } from '../ui';

/** A sheet is not virtualized. The settlement screen lists everyone. */
const MAX_LISTED_EMPLOYEE_COUNT = 50;

interface LockMonthSheetProps {
  month: string;
  employees: EmployeeSettlement[];
  onClose(): void;
}

/** Lists what is still open, and then locks the month. */
export function LockMonthSheet({ month, employees, onClose }: LockMonthSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, canUse } = useBranch();
  const { showError } = useFeedback();
  const isCurrentMonth = month === getMonth(useToday());
  const locking = useMutation({ ...lockMonthMutation(), onSuccess: onClose, onError: showError });
  const monthName = formatMonth(month, 'month');
  const lockLabel = t('payroll.settlement.lock', { month: monthName });

  const describeEmployee = ({ totals, has_pay_terms, status }: EmployeeSettlement) =>
    joinDetails(
      !has_pay_terms && t('payroll.terms.none'),
      describeOpenItems(totals),
      status !== 'confirmed' && t('payroll.status.unconfirmed'),
    );
  const openEmployees = employees.filter(
    (employee) => !employee.is_locked && describeEmployee(employee) !== '',
  );

  return (
    <Sheet
      title={lockLabel}
      onClose={onClose}
      footer={
        <Button
          label={lockLabel}
          isLoading={locking.isPending}
          onPress={() => locking.mutate({ path: { ...path, month } })}
        />
      }
    >
      <AppText color="onSurfaceVariant">{t('payroll.settlement.lockMessage')}</AppText>
      {isCurrentMonth && (
        <Banner tone="warning" title={t('payroll.settlement.notOver', { month: monthName })} />
      )}
      {openEmployees.some(({ totals }) => totals.absent_day_count > 0) && (
        <Banner tone="warning" title={t('payroll.settlement.absencesPaid')} />
      )}
      {openEmployees.length === 0 ? (
        <Banner tone="success" title={t('payroll.settlement.nothingOpen')} />
      ) : (
        <Section title={t('payroll.settlement.openItems', { count: openEmployees.length })}>
          <RowGroup>
            {openEmployees.slice(0, MAX_LISTED_EMPLOYEE_COUNT).map((employee) => (
              <ListRow
                key={employee.employee_id}
                title={employee.employee_name}
                subtitle={describeEmployee(employee)}
                onPress={
                  canUse('punches_edit', 'attendance')
                    ? () =>
                        navigation.navigate('Attendance', {
                          employeeId: employee.employee_id,
                          month,
                        })
                    : undefined
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
