import { useNavigation } from '@react-navigation/native';

import type { ReportSelection } from './useReportSelection';
import type { ListAppointmentsData, Module, Permission } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import type { DateRange } from '../../utils/dateRange';
import type { AppointmentSubject } from '../../utils/reports/text';
import type { OrderFilter } from '../../utils/sales/orderFilter';

export type AppointmentFilter = ListAppointmentsData['query'];

/**
 * Builds the `onPress` that opens the records behind a figure. It is undefined if the user may not
 * see those records, or if the report covers several branches, since each list shows one.
 */
export function useRecordLinks({ scope, month }: ReportSelection) {
  const navigation = useNavigation();
  const { canUse } = useBranch();

  function buildLink(permission: Permission, module: Module, openRecords: () => void) {
    return !scope.branchIds && canUse(permission, module) ? openRecords : undefined;
  }

  return {
    getOrdersLink: ({ first_date, last_date }: DateRange, filter?: OrderFilter) =>
      buildLink('orders_checkout', 'checkout', () =>
        navigation.navigate('Orders', { ...filter, firstDate: first_date, lastDate: last_date }),
      ),
    getAppointmentsLink: (filter: AppointmentFilter, subject?: AppointmentSubject) =>
      buildLink('appointments_own', 'appointments', () =>
        navigation.navigate('ReportAppointments', { filter, subject }),
      ),
    getAttendanceLink: (employeeId: string) =>
      buildLink('punches_edit', 'attendance', () =>
        navigation.navigate('Attendance', { employeeId, month }),
      ),
  };
}
