import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AttendanceRequestSummary, RequestKind, RequestStatus } from '../../../api/generated';
import type { Tone } from '../../../theme';
import { describeRequestTime, getRequestTitle } from '../../../utils/attendance/text';
import { formatDateRange } from '../../../utils/dateRange';
import { joinDetails } from '../../../utils/text';
import { EmployeeAvatar } from '../../identity/EmployeeAvatar';
import { type IconName, ListRow, StatusPill } from '../../ui';

export const requestIcons: Record<RequestKind, IconName> = {
  leave: 'sunny-outline',
  overtime: 'hourglass-outline',
  correction: 'create-outline',
};

const statusTones: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
  cancelled: 'neutral',
};

export function RequestStatusPill({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill tone={statusTones[status]} label={t(`attendance.requests.status.${status}`)} />
  );
}

interface RequestRowProps {
  request: AttendanceRequestSummary;
  /** For a list that spans several employees. */
  hasEmployee?: boolean;
}

export function RequestRow({ request, hasEmployee }: RequestRowProps) {
  const navigation = useNavigation();
  const title = getRequestTitle(request);
  const dateText = formatDateRange(request);
  const timeText = describeRequestTime(request);
  const content = hasEmployee
    ? {
        leading: <EmployeeAvatar employeeId={request.employee_id} name={request.employee_name} />,
        title: request.employee_name,
        subtitle: `${joinDetails(title, dateText)}\n${timeText ?? ''}`.trim(),
      }
    : { icon: requestIcons[request.kind], title, subtitle: joinDetails(dateText, timeText) };

  return (
    <ListRow
      {...content}
      trailing={<RequestStatusPill status={request.status} />}
      hasChevron={false}
      onPress={() => navigation.navigate('AttendanceRequest', { requestId: request.id })}
    />
  );
}
