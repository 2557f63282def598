import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '../../../api/generated';
import { listMergeCandidatesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { AppText, Button, ListSkeleton, QueryView, RowGroup, Section, Sheet } from '../../ui';
import { CustomerListRow } from '../CustomerListRow';
import { CustomerPickerSheet } from '../CustomerPickerSheet';

/** Chooses the duplicate of a customer, and opens the preview of their merge. */
export function MergeCandidatesSheet({
  customerId,
  onClose,
}: {
  customerId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const query = useQuery(listMergeCandidatesOptions({ path, query: { customer_id: customerId } }));
  const [isSearching, setIsSearching] = useState(false);
  const title = t('customerMerge.action');

  function openPreview({ id }: CustomerSummary): void {
    onClose();
    navigation.navigate('CustomerMerge', { customerId, duplicateId: id });
  }

  function renderCandidates(candidates: CustomerSummary[]) {
    if (candidates.length === 0) {
      return <AppText color="onSurfaceVariant">{t('customerMerge.candidates.none')}</AppText>;
    }
    return (
      <Section title={t('customerMerge.candidates.title')}>
        <RowGroup>
          {candidates.map((customer) => (
            <CustomerListRow key={customer.id} customer={customer} onSelect={openPreview} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Sheet
      title={title}
      footer={
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('customerMerge.candidates.search')}
          onPress={() => setIsSearching(true)}
        />
      }
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderCandidates}
      </QueryView>
      {isSearching && (
        <CustomerPickerSheet
          title={title}
          excludedId={customerId}
          canAdd={false}
          onSelect={openPreview}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Sheet>
  );
}
