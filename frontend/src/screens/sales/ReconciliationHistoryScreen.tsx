import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCashReconciliationsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  AppText,
  DatePickerSheet,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  Stack,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatMoney } from '../../utils/money';
import { describeVariance } from '../../utils/sales/cashReconciliation';
import { formatDate } from '../../utils/time';

export function ReconciliationHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, currency } = useBranch();
  const today = useToday();
  const query = usePagedQuery(listCashReconciliationsInfiniteOptions({ path }));
  const [isPickingDate, setIsPickingDate] = useState(false);
  const pickAction = { label: t('common.datePicker.title'), onPress: () => setIsPickingDate(true) };
  const openDay = (date: string) => navigation.navigate('CashReconciliation', { date });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('cashReconciliation.history.title')}
          action={<IconButton icon="calendar-outline" {...pickAction} />}
        />
      }
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderRow={({ business_date, actor_name, revenue, variance }) => (
          <ListRow
            title={formatDate(business_date, 'short')}
            subtitle={t('cashReconciliation.reconciledBy', { name: actor_name })}
            trailing={
              <Stack align="flex-end" gap="xs">
                <AppText weight="semiBold">{formatMoney(revenue, currency)}</AppText>
                <StatusPill {...describeVariance(variance, currency)} />
              </Stack>
            }
            onPress={() => openDay(business_date)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="cash"
            title={t('cashReconciliation.history.emptyTitle')}
            message={t('cashReconciliation.history.emptyMessage')}
            action={pickAction}
          />
        }
      />
      {isPickingDate && (
        <DatePickerSheet
          title={pickAction.label}
          date={today}
          today={today}
          isDateDisabled={(date) => date > today}
          onChange={openDay}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}
