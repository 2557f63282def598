import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HomeResponse } from '../../../api/generated';
import { formatMonth } from '../../../utils/time';
import type { ListRowProps } from '../../ui';

/** The rows of Home's "Needs you" section for approvals, a payslip and a settlement. */
export function useAttendanceRows(home: HomeResponse): ListRowProps[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvalCount = home.attendance?.approval_count;
  const month = home.unconfirmed_payslip_month;
  const unsettledMonth = home.unsettled_month;

  const rows: ListRowProps[] = [];
  if (approvalCount) {
    rows.push({
      icon: 'document-text-outline',
      title: t('attendance.approvals.count', { count: approvalCount }),
      onPress: () => navigation.navigate('Approvals'),
    });
  }
  if (month) {
    rows.push({
      icon: 'wallet-outline',
      title: t('payroll.payslip.confirmPrompt', { month: formatMonth(month, 'month') }),
      onPress: () => navigation.navigate('Payslip', { month }),
    });
  }
  if (unsettledMonth) {
    rows.push({
      icon: 'lock-closed-outline',
      title: t('payroll.settlement.prompt', { month: formatMonth(unsettledMonth, 'month') }),
      onPress: () => navigation.navigate('Settlement', { month: unsettledMonth }),
    });
  }
  return rows;
}
