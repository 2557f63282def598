import { ReportAppointmentsScreen } from '../../screens/reports/ReportAppointmentsScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { requireAccess } from '../screenLayouts';

export const reportRoutes = {
  Reports: {
    screen: ReportsScreen,
    linking: 'reports',
    layout: requireAccess({ module: 'reports' }),
  },
  ReportAppointments: {
    screen: ReportAppointmentsScreen,
    layout: requireAccess({ module: 'appointments', permissions: ['appointments_own'] }),
  },
};
