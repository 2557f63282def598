import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAttendanceRequestOptions } from '../../api/generated/@tanstack/react-query.gen';
import { LockedMonthBanner } from '../../components/attendance/LockedMonthBanner';
import { AffectedBookings } from '../../components/attendance/requests/AffectedBookings';
import {
  getAvailableActions,
  RequestActions,
} from '../../components/attendance/requests/RequestActions';
import { RequestFacts } from '../../components/attendance/requests/RequestFacts';
import { RequestStatusPill } from '../../components/attendance/requests/RequestRow';
import {
  AppText,
  BlockSkeleton,
  getCurrentData,
  HeroCard,
  HeroPerson,
  PendingScreen,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { describeRequestTime, getRequestTitle } from '../../utils/attendance/text';
import { formatDateRange } from '../../utils/dateRange';
import { formatDateTime } from '../../utils/time';

export function RequestDetailScreen({ route }: StaticScreenProps<{ requestId: string }>) {
  const { t } = useTranslation();
  const { path, employee } = useBranch();
  const query = useQuery(
    getAttendanceRequestOptions({ path: { ...path, request_id: route.params.requestId } }),
  );
  const request = getCurrentData(query);
  const title = t('attendance.requests.detailTitle');

  if (!request) {
    return (
      <PendingScreen
        title={title}
        query={query}
        skeleton={<BlockSkeleton heights={[172, 104]} />}
      />
    );
  }
  const hasActions = Object.values(getAvailableActions(request, employee.id)).includes(true);
  const timeText = describeRequestTime(request);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      query={query}
      footer={hasActions && <RequestActions request={request} />}
    >
      <HeroCard
        label={getRequestTitle(request)}
        badge={<RequestStatusPill status={request.status} />}
        footer={
          <HeroPerson
            name={request.employee_name}
            description={t('attendance.requests.sentAt', {
              time: formatDateTime(request.created_at, request.timezone),
            })}
          />
        }
      >
        <AppText variant="title" color="onHero">
          {formatDateRange(request)}
        </AppText>
        {timeText ? (
          <AppText variant="heading" color="onHero">
            {timeText}
          </AppText>
        ) : null}
      </HeroCard>
      {request.is_locked && <LockedMonthBanner />}
      <RequestFacts request={request} />
      <AffectedBookings request={request} />
    </Screen>
  );
}
