import type { Permission } from '../../api/generated';
import { ApprovalsScreen } from '../../screens/attendance/ApprovalsScreen';
import { AttendanceDayScreen } from '../../screens/attendance/AttendanceDayScreen';
import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { LeaveReassignmentScreen } from '../../screens/attendance/LeaveReassignmentScreen';
import { LeaveTypesScreen } from '../../screens/attendance/LeaveTypesScreen';
import { RequestDetailScreen } from '../../screens/attendance/RequestDetailScreen';
import { RequestsScreen } from '../../screens/attendance/RequestsScreen';
import { TeamAttendanceScreen } from '../../screens/attendance/TeamAttendanceScreen';
import { requireAccess } from '../screenLayouts';

const requireAttendanceAccess = (...permissions: Permission[]) =>
  requireAccess({ module: 'attendance', permissions });

export const attendanceRoutes = {
  LeaveReassignment: {
    screen: LeaveReassignmentScreen,
    linking: 'staff-reassignment',
    layout: requireAccess({ module: 'appointments', permissions: ['appointments_all'] }),
  },
  Attendance: {
    screen: AttendanceScreen,
    linking: 'attendance',
    layout: requireAttendanceAccess('punches_own', 'punches_edit'),
  },
  AttendanceDay: {
    screen: AttendanceDayScreen,
    linking: 'attendance/:employeeId/:date',
    layout: requireAttendanceAccess('punches_own', 'punches_edit'),
  },
  TeamAttendance: {
    screen: TeamAttendanceScreen,
    linking: 'team-attendance',
    layout: requireAttendanceAccess('punches_edit'),
  },
  AttendanceRequests: {
    screen: RequestsScreen,
    linking: 'requests',
    layout: requireAttendanceAccess('requests_own'),
  },
  AttendanceRequest: {
    screen: RequestDetailScreen,
    linking: 'requests/:requestId',
    layout: requireAttendanceAccess('requests_own', 'requests_approve'),
  },
  Approvals: {
    screen: ApprovalsScreen,
    linking: 'approvals',
    layout: requireAttendanceAccess('requests_approve'),
  },
  LeaveTypes: {
    screen: LeaveTypesScreen,
    linking: 'settings/leave-types',
    layout: requireAttendanceAccess('settings_edit'),
  },
};
