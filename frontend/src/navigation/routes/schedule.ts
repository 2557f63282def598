import { ClosuresScreen } from '../../screens/appointments/ClosuresScreen';
import { CopyAppointmentsScreen } from '../../screens/appointments/CopyAppointmentsScreen';
import { ReassignmentScreen } from '../../screens/appointments/ReassignmentScreen';
import { StaffAvailabilityScreen } from '../../screens/appointments/StaffAvailabilityScreen';
import { requireAccess } from '../screenLayouts';

export const scheduleRoutes = {
  CopyAppointments: {
    screen: CopyAppointmentsScreen,
    layout: requireAccess({ module: 'appointments', permissions: ['appointments_own'] }),
  },
  StaffAvailability: {
    screen: StaffAvailabilityScreen,
    linking: 'settings/employees/:employeeId/availability',
    layout: requireAccess({ module: 'appointments', permissions: ['employees_edit'] }),
  },
  // It can act at another branch, so the server's refusal reports missing access.
  Reassignment: ReassignmentScreen,
  Closures: {
    screen: ClosuresScreen,
    linking: 'settings/closures',
    layout: requireAccess({ permissions: ['settings_edit'] }),
  },
};
