import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fab, FAB_SIZE, type FabProps } from './Fab';
import type { QueryState } from './QueryView';
import { StaleDataBanner } from './StaleDataBanner';
import { ScrollLockContext } from '../../contexts/ScrollLockContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing, useColors } from '../../theme';

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  fab?: FabProps;
  /** The screen's main query, for pull to refresh and the offline banner. */
  query?: QueryState;
  /** False while the screen shows an offline notice of its own. */
  hasStaleDataBanner?: boolean;
  /** False for content that scrolls by itself. It then gets no page margin. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  fab,
  query,
  hasStaleDataBanner = true,
  isScrollable = true,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const refreshProps = usePullToRefresh(query?.refetch);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrollLocked, setIsScrollLocked] = useState(false);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: footer ? 0 : bottomInset,
        },
      ]}
    >
      {header}
      {query && hasStaleDataBanner && <StaleDataBanner query={query} />}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
            scrollEnabled={!isScrollLocked}
            refreshControl={query && <RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.scrollContainer}
          >
            <View style={[styles.content, fab && styles.contentAboveFab]}>
              <ScrollLockContext value={setIsScrollLocked}>{children}</ScrollLockContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {fab && <Fab {...fab} />}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  contentAboveFab: { paddingBottom: FAB_SIZE + spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
