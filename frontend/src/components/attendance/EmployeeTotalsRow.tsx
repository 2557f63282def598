import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EmployeeAttendance } from '../../api/generated';
import { spacing } from '../../theme';
import {
  describeOpenItems,
  describeOvertimeAndLeave,
  formatHours,
} from '../../utils/attendance/text';
import { joinDetails } from '../../utils/text';
import { EmployeeAvatar } from '../identity/EmployeeAvatar';
import { AppText, Icon, Row, Stack, Touchable } from '../ui';

interface EmployeeTotalsRowProps {
  employee: EmployeeAttendance;
  /** A strong figure beside the name. */
  value?: string;
  /** Shown below the totals. */
  badge?: ReactNode;
  /** Precedes the month's open items. */
  warning?: string;
  onPress?(): void;
}

export function EmployeeTotalsRow({
  employee,
  value,
  badge,
  warning,
  onPress,
}: EmployeeTotalsRowProps) {
  const { t } = useTranslation();
  const { totals } = employee;
  const openItems = joinDetails(warning, describeOpenItems(totals));
  const overtimeAndLeave = describeOvertimeAndLeave(totals);

  const content = (
    <Row gap="md" style={styles.row}>
      <EmployeeAvatar employeeId={employee.employee_id} name={employee.employee_name} />
      <Stack isFlexible>
        <Row gap="sm" align="flex-start">
          <Stack isFlexible>
            <AppText weight="medium" numberOfLines={2}>
              {employee.employee_name}
            </AppText>
          </Stack>
          {value ? <AppText weight="semiBold">{value}</AppText> : null}
        </Row>
        <AppText variant="small" color="onSurfaceVariant">
          {t('attendance.team.worked', { hours: formatHours(totals.worked_minutes) })}
          {overtimeAndLeave ? `\n${overtimeAndLeave}` : null}
        </AppText>
        {openItems ? (
          <AppText variant="small" weight="medium" color="warning">
            {openItems}
          </AppText>
        ) : null}
        {badge && <Row style={styles.badge}>{badge}</Row>}
      </Stack>
      {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  badge: { paddingTop: spacing.xs },
});
