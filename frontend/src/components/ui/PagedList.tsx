import { FlashList } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Divider } from 'react-native-paper';

import { FAB_SIZE } from './Fab';
import { type QueryState, QueryView } from './QueryView';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { radius, spacing, useColors } from '../../theme';

interface PagedListProps<Item> {
  query: QueryState<InfiniteData<{ items: Item[] }>> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): Promise<unknown>;
  };
  renderRow(item: Item): ReactNode;
  emptyState: ReactElement;
}

/** A virtualized card of rows that loads further pages. Use it in a non-scrollable `Screen`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const colors = useColors();
  const refreshControl = <RefreshControl {...usePullToRefresh(query.refetch)} />;
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.stateContent]}
      >
        <QueryView query={query}>{() => emptyState}</QueryView>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.states.loading')} style={styles.spinner} />
        ) : null
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider bold />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: FAB_SIZE + spacing.xxl },
  stateContent: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  spinner: { padding: spacing.lg },
});
