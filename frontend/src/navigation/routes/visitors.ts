import { CheckInScanScreen } from '../../screens/appointments/CheckInScanScreen';
import { BookingCodeScreen } from '../../screens/visitors/BookingCodeScreen';
import { VisitorBookingScreen } from '../../screens/visitors/VisitorBookingScreen';
import { VisitorConfirmationScreen } from '../../screens/visitors/VisitorConfirmationScreen';
import { requireAccess } from '../screenLayouts';

/** The staff's screens for receiving visitors. */
export const receptionRoutes = {
  CheckInScan: {
    screen: CheckInScanScreen,
    linking: 'scan',
    layout: requireAccess({ module: 'appointments', permissions: ['appointments_check_in'] }),
  },
  BookingCode: {
    screen: BookingCodeScreen,
    linking: 'booking-code',
    layout: requireAccess({ module: 'visitor_booking' }),
  },
};

/** Open with or without a login. The paths are those of the server's web pages. */
export const visitorRoutes = {
  VisitorBooking: { screen: VisitorBookingScreen, linking: 'book/:bookingCode' },
  VisitorConfirmation: { screen: VisitorConfirmationScreen, linking: 'book/manage/:token' },
};
