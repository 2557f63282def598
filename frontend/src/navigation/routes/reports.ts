import { PrepaidReportScreen } from '../../screens/reports/PrepaidReportScreen';
import { ReportAppointmentsScreen } from '../../screens/reports/ReportAppointmentsScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { requireAccess } from '../screenLayouts';

export const reportRoutes = {
  Reports: {
    screen: ReportsScreen,
    linking: 'reports',
    layout: requireAccess({ module: 'reports' }),
  },
  PrepaidReport: {
    screen: PrepaidReportScreen,
    linking: 'reports/prepaid',
    layout: requireAccess({ module: 'reports', permissions: ['customers_own'] }),
  },
  ReportAppointments: {
    screen: ReportAppointmentsScreen,
    layout: requireAccess({ module: 'appointments', permissions: ['appointments_own'] }),
  },
};
