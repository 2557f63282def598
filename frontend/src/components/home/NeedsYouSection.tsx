import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCashReconciliationRow } from './useCashReconciliationRow';
import { useUnpaidVisitsRow } from './useUnpaidVisitsRow';
import type { HomeResponse } from '../../api/generated';
import { getUnreadSummaryOptions } from '../../api/generated/@tanstack/react-query.gen';
import { describeNotification, formatUnreadCount } from '../../utils/notifications/text';
import { useAttendanceRows } from '../attendance/home/useAttendanceRows';
import { ListRow, type ListRowProps, RowGroup, Section } from '../ui';

/** A row for each task that waits for the user. An area adds its row to `rows`. */
export function NeedsYouSection({ home }: { home: HomeResponse }) {
  const { t } = useTranslation();
  const rows = [
    useUnpaidVisitsRow(home),
    useCashReconciliationRow(home),
    ...useAttendanceRows(home),
    useUnreadAlertsRow(),
  ].filter((row) => row !== undefined);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('home.needsYou')}>
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}

function useUnreadAlertsRow(): ListRowProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: unread } = useQuery(getUnreadSummaryOptions());

  if (!unread?.latest) {
    return undefined;
  }
  const { count, latest } = unread;
  return {
    icon: 'notifications-outline',
    title: t('notifications.unreadAlerts', { count, countText: formatUnreadCount(count) }),
    subtitle: t('notifications.latest', { title: describeNotification(latest).title }),
    onPress: () => navigation.navigate('Notifications'),
  };
}
