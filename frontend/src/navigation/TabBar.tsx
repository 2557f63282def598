import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Row, Touchable } from '../components/ui';
import { useBranch } from '../contexts/BranchContext';
import { radius, spacing, useColors } from '../theme';
import { isAccessible } from './AccessGuard';
import { getTabDefinition } from './tabDefinitions';

/** Leaves out the tabs that a role or module excludes. Their routes stay, to answer links. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const branch = useBranch();

  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const tab = getTabDefinition(route.name);
        if (!isAccessible(branch, tab)) {
          return null;
        }
        const isFocused = index === state.index;
        const color = isFocused ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isFocused ? tab.icon : `${tab.icon}-outline`} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(tab.labelKey)}
            </AppText>
            <View style={[styles.dot, isFocused && { backgroundColor: colors.primary }]} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
});
