import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCustomerOptions } from '../../api/generated/@tanstack/react-query.gen';
import { isCustomerQuery } from '../../api/queryKeys';
import { CustomerContracts } from '../../components/contracts/CustomerContracts';
import { AnonymizedCustomerNotice } from '../../components/customers/AnonymizedCustomerNotice';
import { CustomerHeader } from '../../components/customers/CustomerHeader';
import { CustomerOrders } from '../../components/customers/CustomerOrders';
import { CustomerOverview } from '../../components/customers/CustomerOverview';
import { CustomerSheet } from '../../components/customers/CustomerSheet';
import { CustomerVisits } from '../../components/customers/CustomerVisits';
import {
  BlockSkeleton,
  getCurrentData,
  PendingScreen,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Stack,
  TextButton,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { spacing } from '../../theme';

type CustomerTab = 'overview' | 'visits' | 'orders' | 'contracts';

export function CustomerDetailScreen({ route }: StaticScreenProps<{ customerId: string }>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const { path, canUse } = useBranch();
  const queryClient = useQueryClient();
  const query = useQuery(getCustomerOptions({ path: { ...path, customer_id: customerId } }));
  const [selectedTab, setSelectedTab] = useState<CustomerTab>('overview');
  const [isEditing, setIsEditing] = useState(false);

  const customer = getCurrentData(query);
  if (!customer) {
    return <PendingScreen query={query} skeleton={<BlockSkeleton heights={[64, 68, 44, 180]} />} />;
  }
  if (customer.is_anonymized) {
    return (
      <Screen header={<ScreenHeader />}>
        <AnonymizedCustomerNotice mergedIntoId={customer.merged_into_id} />
      </Screen>
    );
  }

  const tabs = (
    [
      'overview',
      canUse('appointments_own', 'appointments') && 'visits',
      canUse('orders_checkout', 'checkout') && 'orders',
      canUse('customers_own', 'contracts') && 'contracts',
    ] as const
  ).filter((name) => name !== false);
  const tab = tabs.includes(selectedTab) ? selectedTab : 'overview';
  const profile = (
    <Stack gap="md">
      <CustomerHeader customer={customer} />
      {tabs.length > 1 && (
        <SegmentedControl
          options={tabs.map((value) => ({ value, label: t(`customers.detail.tabs.${value}`) }))}
          value={tab}
          onChange={setSelectedTab}
        />
      )}
    </Stack>
  );
  const listProps = { customerId, header: <View style={styles.listHeader}>{profile}</View> };
  const editButton = (
    <TextButton label={t('common.actions.edit')} onPress={() => setIsEditing(true)} />
  );
  const refetchProfile = () =>
    queryClient.invalidateQueries({
      predicate: (cachedQuery) => isCustomerQuery(cachedQuery, customerId),
    });
  const closeEditor = () => setIsEditing(false);

  return (
    <Screen
      header={<ScreenHeader action={editButton} />}
      query={{ ...query, refetch: refetchProfile }}
      isScrollable={tab === 'overview' || tab === 'contracts'}
    >
      {tab === 'overview' && (
        <>
          {profile}
          <CustomerOverview customer={customer} onSeeAllVisits={() => setSelectedTab('visits')} />
        </>
      )}
      {tab === 'visits' && <CustomerVisits {...listProps} />}
      {tab === 'orders' && <CustomerOrders {...listProps} />}
      {tab === 'contracts' && (
        <>
          {profile}
          <CustomerContracts customer={customer} />
        </>
      )}
      {isEditing && (
        <CustomerSheet customer={customer} onSaved={closeEditor} onClose={closeEditor} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Matches the top padding of a scrollable `Screen`, so the profile keeps its position on each tab.
  listHeader: { paddingTop: spacing.xs },
});
