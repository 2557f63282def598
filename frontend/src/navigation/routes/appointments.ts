import { AppointmentDetailScreen } from '../../screens/appointments/AppointmentDetailScreen';
import { ClassRosterScreen } from '../../screens/classes/ClassRosterScreen';
import { requireAccess } from '../screenLayouts';

const layout = requireAccess({ module: 'appointments', permissions: ['appointments_own'] });

export const appointmentRoutes = {
  AppointmentDetail: {
    screen: AppointmentDetailScreen,
    linking: 'appointments/:appointmentId',
    layout,
  },
  ClassRoster: { screen: ClassRosterScreen, linking: 'classes/:classSessionId', layout },
};
