import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary, ListCustomersResponse } from '../../api/generated';
import { listCustomersOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AppText, ListRow, QueryView, RowGroup, SearchField, Sheet, StaleDataBanner } from '../ui';
import { CustomerListRow } from './CustomerListRow';
import { CustomerSheet } from './CustomerSheet';

const RESULT_COUNT = 20;

interface CustomerPickerSheetProps {
  title?: string;
  /** A customer who cannot be chosen. */
  excludedId?: string;
  canAdd?: boolean;
  onSelect(customer: CustomerSummary): void;
  onClose(): void;
}

/** Finds a customer by name or phone, or adds one. */
export function CustomerPickerSheet({
  title,
  excludedId,
  canAdd = true,
  onSelect,
  onClose,
}: CustomerPickerSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const typedSearch = searchText.trim();
  const search = useDebouncedValue(typedSearch);
  const query = useQuery({
    ...listCustomersOptions({ path, query: { search, limit: RESULT_COUNT } }),
    placeholderData: keepPreviousData,
  });

  function selectCustomer(customer: CustomerSummary): void {
    onClose();
    onSelect(customer);
  }

  function renderResults({ items, next_cursor }: ListCustomersResponse) {
    const customers = items.filter(({ id }) => id !== excludedId);
    const emptyText = search
      ? t('customers.picker.noResults', { search })
      : t('customers.picker.empty');
    return (
      <>
        <RowGroup>
          {customers.map((customer) => (
            <CustomerListRow
              key={customer.id}
              customer={customer}
              hasChevron={false}
              onSelect={selectCustomer}
            />
          ))}
        </RowGroup>
        <AppText color="onSurfaceVariant" align="center">
          {customers.length === 0 && emptyText}
          {next_cursor !== null && t('customers.picker.more')}
        </AppText>
      </>
    );
  }

  return (
    <Sheet
      title={title ?? t('customers.picker.title')}
      searchField={
        <SearchField
          placeholder={t('customers.picker.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      onClose={onClose}
    >
      <StaleDataBanner query={query} isInline />
      <RowGroup>
        {canAdd && (
          <ListRow
            icon="person-add-outline"
            title={
              typedSearch
                ? t('customers.picker.addNamed', { search: typedSearch })
                : t('customers.picker.add')
            }
            titleColor="primary"
            onPress={() => setIsAdding(true)}
          />
        )}
      </RowGroup>
      <QueryView query={query}>{renderResults}</QueryView>
      {isAdding && (
        <CustomerSheet
          search={typedSearch}
          onSaved={selectCustomer}
          onSelectDuplicate={selectCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
