import { AppointmentDetailScreen } from '../../screens/appointments/AppointmentDetailScreen';
import { requireAccess } from '../screenLayouts';

const layout = requireAccess({ module: 'appointments', permissions: ['appointments_own'] });

export const appointmentRoutes = {
  AppointmentDetail: {
    screen: AppointmentDetailScreen,
    linking: 'appointments/:appointmentId',
    layout,
  },
};
