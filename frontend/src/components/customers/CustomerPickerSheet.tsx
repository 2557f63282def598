import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary, ListCustomersResponse } from '../../api/generated';
import { listCustomersOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatPhone } from '../../utils/phone';
import {
  AppText,
  Avatar,
  ListRow,
  QueryView,
  RowGroup,
  SearchField,
  Sheet,
  StaleDataBanner,
} from '../ui';
import { NewCustomerSheet } from './NewCustomerSheet';

const RESULT_COUNT = 20;

interface CustomerPickerSheetProps {
  onSelect(customer: CustomerSummary): void;
  onClose(): void;
}

/** Finds a customer by name or phone, or adds one. */
export function CustomerPickerSheet({ onSelect, onClose }: CustomerPickerSheetProps) {
  const { t } = useTranslation();
  const { path, brand } = useBranch();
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
    const emptyText = search
      ? t('customers.picker.noResults', { search })
      : t('customers.picker.empty');
    return (
      <>
        <RowGroup>
          {items.map((customer) => (
            <ListRow
              key={customer.id}
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              subtitle={
                customer.phone ? formatPhone(customer.phone, brand.phone_region) : undefined
              }
              hasChevron={false}
              onPress={() => selectCustomer(customer)}
            />
          ))}
        </RowGroup>
        <AppText color="onSurfaceVariant" align="center">
          {items.length === 0 && emptyText}
          {next_cursor !== null && t('customers.picker.more')}
        </AppText>
      </>
    );
  }

  return (
    <Sheet
      title={t('customers.picker.title')}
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
      </RowGroup>
      <QueryView query={query}>{renderResults}</QueryView>
      {isAdding && (
        <NewCustomerSheet
          search={typedSearch}
          onCreated={selectCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
