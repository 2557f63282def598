import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { UnpaidVisit } from '../../api/generated';
import { listUnpaidVisitsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  TextButton,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDaySections } from '../../hooks/useDaySections';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatAttendeeName } from '../../utils/appointments/checkIn';
import { formatMoney } from '../../utils/money';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';

export function UnpaidVisitsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listUnpaidVisitsInfiniteOptions({ path: useBranch().path }));
  const buildSections = useDaySections((visit: UnpaidVisit) => visit.start_at);
  const openOrders = () => navigation.navigate('Orders');
  const ordersButton = <TextButton label={t('sales.orders.title')} onPress={openOrders} />;

  return (
    <Screen
      header={<ScreenHeader title={t('sales.unpaid.title')} action={ordersButton} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        buildSections={buildSections}
        renderRow={(visit) => <UnpaidVisitRow visit={visit} />}
        emptyState={
          <EmptyState
            illustration="wallet"
            title={t('sales.unpaid.emptyTitle')}
            message={t('sales.unpaid.emptyMessage')}
            action={{ label: t('sales.unpaid.seeOrders'), onPress: openOrders }}
          />
        }
      />
    </Screen>
  );
}

function UnpaidVisitRow({ visit }: { visit: UnpaidVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, timezone } = useBranch();
  return (
    <ListRow
      leading={<Avatar name={visit.customer_name} />}
      title={formatAttendeeName(visit)}
      subtitle={joinDetails(
        formatTime(visit.start_at, timezone),
        visit.service_name,
        getFirstName(visit.staff_name),
        visit.status === 'booked' && t('sales.unpaid.notCheckedIn'),
      )}
      value={formatMoney(visit.amount_due, currency)}
      hasChevron={false}
      onPress={() => navigation.navigate('Checkout', { appointmentId: visit.id })}
    />
  );
}
