import type { InfiniteData } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type QueryState, QueryView } from './QueryView';
import { RowList, type RowSection } from './RowList';
import { spacing } from '../../theme';

interface PagedListProps<Item> {
  query: QueryState<InfiniteData<{ items: Item[] }>> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): Promise<unknown>;
  };
  renderRow(item: Item): ReactNode;
  /** Divides the loaded items into titled cards. By default they share one card. */
  buildSections?(items: Item[]): RowSection<Item>[];
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A `RowList` that loads further pages, with the loading, error and empty states of its query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  buildSections = (items) => [{ key: 'all', items }],
  header,
  emptyState,
}: PagedListProps<Item>) {
  const { t } = useTranslation();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <RowList
      sections={buildSections(query.data?.pages.flatMap((page) => page.items) ?? [])}
      getKey={(item) => item.id}
      renderRow={renderRow}
      header={header}
      footer={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.states.loading')} style={styles.spinner} />
        ) : undefined
      }
      emptyState={<QueryView query={query}>{() => emptyState}</QueryView>}
      refetch={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
