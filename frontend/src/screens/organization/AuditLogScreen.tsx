import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntryResponse } from '../../api/generated';
import {
  listAuditActorsOptions,
  listAuditEntriesInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { AuditEntryRow } from '../../components/organization/audit/AuditEntryRow';
import { AuditEntrySheet } from '../../components/organization/audit/AuditEntrySheet';
import {
  type AuditFilter,
  AuditFilterSheet,
} from '../../components/organization/audit/AuditFilterSheet';
import {
  EmptyState,
  FilterBar,
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDaySections } from '../../hooks/useDaySections';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDateRange } from '../../utils/dateRange';
import {
  AUDIT_CATEGORIES,
  type AuditCategory,
  listCategoryActions,
} from '../../utils/organization/auditCategories';
import { getFilterDateRange } from '../../utils/sales/orderFilter';
import { joinDetails } from '../../utils/text';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const [category, setCategory] = useState<AuditCategory>();
  const [filter, setFilter] = useState<AuditFilter>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const [openEntry, setOpenEntry] = useState<AuditEntryResponse>();
  const dateRange = getFilterDateRange(filter);
  const query = usePagedQuery(
    listAuditEntriesInfiniteOptions({
      path,
      query: {
        actions: category && listCategoryActions(category),
        actor_id: filter.actorId,
        ...dateRange,
      },
    }),
  );
  const { data: actors = [] } = useQuery(listAuditActorsOptions({ path }));
  const buildSections = useDaySections((entry: AuditEntryResponse) => entry.created_at);
  const summary = joinDetails(
    actors.find(({ id }) => id === filter.actorId)?.name,
    dateRange && formatDateRange(dateRange),
  );

  function clearFilters(): void {
    setCategory(undefined);
    setFilter({});
  }

  const emptyState =
    category || summary ? (
      <EmptyState
        illustration="telescope"
        title={t('common.states.noResultsTitle')}
        message={t('audit.noResults')}
        action={{ label: t('schedule.filter.clear'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        illustration="reader"
        title={t('audit.emptyTitle')}
        message={t('audit.emptyMessage', { branch: branch.name })}
      />
    );
  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t('audit.filter')}
      onPress={() => setIsFiltering(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('audit.title')} action={filterButton} />}
      query={query}
      isScrollable={false}
    >
      <FilterChips
        options={[
          { value: undefined, label: t('audit.all') },
          ...AUDIT_CATEGORIES.map((value) => ({ value, label: t(`audit.categories.${value}`) })),
        ]}
        value={category}
        onChange={setCategory}
      />
      {summary !== '' && <FilterBar summary={summary} onClear={() => setFilter({})} />}
      <PagedList
        query={query}
        buildSections={buildSections}
        renderRow={(entry) => <AuditEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        emptyState={emptyState}
      />
      {isFiltering && (
        <AuditFilterSheet
          filter={filter}
          actors={actors}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
      {openEntry && <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </Screen>
  );
}
