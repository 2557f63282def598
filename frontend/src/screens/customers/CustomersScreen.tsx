import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { CustomerSummary } from '../../api/generated';
import { listCustomersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BranchHeader } from '../../components/app/BranchHeader';
import { CustomerListRow } from '../../components/customers/CustomerListRow';
import { CustomerSheet } from '../../components/customers/CustomerSheet';
import { CustomersExportButton } from '../../components/exports/ExportButtons';
import { ImportButton } from '../../components/imports/ImportButton';
import {
  AppText,
  EmptyState,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Stack,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, hasPermission } = useBranch();
  const [searchText, setSearchText] = useState('');
  const [isOwnSelected, setIsOwnSelected] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const canSeeAll = hasPermission('customers_all');
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    listCustomersInfiniteOptions({ path, query: { search, is_own: isOwnSelected } }),
    { shouldKeepPreviousRows: search !== '' },
  );
  const addAction = { label: t('customers.picker.add'), onPress: () => setIsAdding(true) };

  function openCustomer({ id }: CustomerSummary): void {
    Keyboard.dismiss();
    setIsAdding(false);
    navigation.navigate('CustomerDetail', { customerId: id });
  }

  const scope = canSeeAll && !isOwnSelected ? 'all' : 'own';
  const emptyState = search ? (
    <NoResults
      search={search}
      action={{ ...addAction, label: t('customers.picker.addNamed', { search }) }}
    />
  ) : (
    <EmptyState
      illustration="people"
      title={t(`customers.list.${scope}.emptyTitle`)}
      message={t(`customers.list.${scope}.emptyMessage`)}
      action={addAction}
    />
  );

  return (
    <Screen header={<BranchHeader />} fab={addAction} query={query} isScrollable={false}>
      <Stack gap="md" style={styles.controls}>
        <Row gap="lg">
          <Stack isFlexible>
            <AppText role="heading" variant="title">
              {t(canSeeAll ? 'customers.title' : 'customers.list.own.label')}
            </AppText>
          </Stack>
          <ImportButton />
          <CustomersExportButton isOwn={isOwnSelected} />
        </Row>
        <SearchField
          placeholder={t('customers.picker.search')}
          value={searchText}
          onChange={setSearchText}
        />
        {canSeeAll && (
          <SegmentedControl
            options={[
              { value: false, label: t('customers.list.all.label') },
              { value: true, label: t('customers.list.own.label') },
            ]}
            value={isOwnSelected}
            onChange={setIsOwnSelected}
          />
        )}
      </Stack>
      <PagedList
        // A new result starts at its first row.
        key={`${scope} ${search}`}
        query={query}
        renderRow={(customer) => <CustomerListRow customer={customer} onSelect={openCustomer} />}
        emptyState={emptyState}
      />
      {isAdding && (
        <CustomerSheet
          search={search}
          onSaved={openCustomer}
          onSelectDuplicate={openCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
