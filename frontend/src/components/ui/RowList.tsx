import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { FAB_SIZE } from './Fab';
import { Section } from './Section';
import type { TextButtonProps } from './TextButton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { radius, spacing, useColors } from '../../theme';

// FlashList assumes 200 points for each row that it gets before its first measurement, and then
// corrects only 250 positions at a time. A long scroll jump outruns that and shows no rows.
const MAX_UNMEASURED_ENTRY_COUNT = 200;

export interface RowSection<Item> {
  key: string;
  title?: string;
  action?: TextButtonProps;
  items: Item[];
}

type Entry<Item> =
  | { type: 'title'; key: string; title: string; action?: TextButtonProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface RowListProps<Item> {
  sections: RowSection<Item>[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Scrolls with the rows, and stays when there are none. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  refetch(): Promise<unknown>;
  onEndReached?(): void;
}

function buildEntries<Item>(
  { key, title, action, items }: RowSection<Item>,
  getKey: (item: Item) => string,
): Entry<Item>[] {
  const rows = items.map((item, index): Entry<Item> => ({
    type: 'row',
    key: `${key}/${getKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title ? [{ type: 'title', key, title, action }, ...rows] : rows;
}

/** A virtualized list with one card of rows for each section. Use it in a non-scrollable `Screen`. */
export function RowList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  refetch,
  onEndReached,
}: RowListProps<Item>) {
  const colors = useColors();
  const refreshProps = usePullToRefresh(refetch);
  const [hasMeasuredRows, setHasMeasuredRows] = useState(false);
  const entries = sections.flatMap((section) => buildEntries(section, getKey));

  function renderEntry(entry: Entry<Item>): ReactElement {
    if (entry.type === 'title') {
      return (
        <View style={styles.title}>
          <Section title={entry.title} action={entry.action} />
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          { backgroundColor: colors.surface },
          entry.isFirst && styles.firstRow,
          entry.isLast && styles.lastRow,
        ]}
      >
        {!entry.isFirst && <Divider bold />}
        {renderRow(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={hasMeasuredRows ? entries : entries.slice(0, MAX_UNMEASURED_ENTRY_COUNT)}
      onLoad={() => setHasMeasuredRows(true)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => renderEntry(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <View style={[styles.emptyState, header && styles.belowHeader]}>{emptyState}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: FAB_SIZE + spacing.xxl },
  emptyState: { flexGrow: 1 },
  belowHeader: { paddingTop: spacing.md },
  title: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
