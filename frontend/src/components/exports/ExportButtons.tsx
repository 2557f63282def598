import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import {
  exportAttendance,
  exportCustomers,
  exportOrders,
  exportPayroll,
} from '../../api/generated/sdk.gen';
import { useBranch } from '../../contexts/BranchContext';
import { type ExportDefinition, useExport } from '../../hooks/exports/useExport';
import { useToday } from '../../hooks/useNow';
import { MIN_TOUCH_SIZE } from '../../theme';
import { buildOrderQuery, type OrderFilter } from '../../utils/sales/orderFilter';
import { IconButton } from '../ui';

function ExportButton(definition: ExportDefinition) {
  const { t } = useTranslation();
  const { canExport, isExporting, startExport } = useExport(definition);
  if (!canExport) {
    return null;
  }
  return isExporting ? (
    <ActivityIndicator aria-label={t('exports.inProgress')} size={20} style={styles.indicator} />
  ) : (
    <IconButton icon="share-outline" label={t('exports.action')} onPress={startExport} />
  );
}

export function CustomersExportButton({ isOwn }: { isOwn: boolean }) {
  const { t } = useTranslation();
  const { brand } = useBranch();
  const today = useToday();
  return (
    <ExportButton
      nameParts={[t('customers.title'), today, brand.name]}
      sendRequest={(options) => exportCustomers({ ...options, query: { is_own: isOwn } })}
    />
  );
}

export function OrdersExportButton({ filter }: { filter: OrderFilter }) {
  const { t } = useTranslation();
  const { branch } = useBranch();
  const today = useToday();
  return (
    <ExportButton
      nameParts={[t('sales.orders.title'), filter.lastDate ?? today, branch.name]}
      sendRequest={(options) => exportOrders({ ...options, query: buildOrderQuery(filter) })}
    />
  );
}

export function AttendanceExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  return (
    <ExportButton
      nameParts={[t('attendance.team.title'), month, branch.name]}
      sendRequest={(options) => exportAttendance({ ...options, path: { ...path, month } })}
    />
  );
}

export function PayrollExportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const { path, branch, hasPermission } = useBranch();
  if (!hasPermission('salaries_manage')) {
    return null;
  }
  return (
    <ExportButton
      nameParts={[t('exports.payroll'), month, branch.name]}
      sendRequest={(options) => exportPayroll({ ...options, path: { ...path, month } })}
    />
  );
}

const styles = StyleSheet.create({ indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
