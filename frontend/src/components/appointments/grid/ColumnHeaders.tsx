import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { spacing, useColors } from '../../../theme';
import { GUTTER_WIDTH } from '../../../utils/appointments/gridGeometry';
import type { GridLayout } from '../../../utils/appointments/gridLayout';
import { getFirstName } from '../../../utils/names';
import { AppText, Avatar, Icon, Row } from '../../ui';

interface ColumnHeadersProps {
  layout: GridLayout;
  columnWidth: number;
  scrollX: SharedValue<number>;
}

/** Stays above the grid and follows its horizontal scrolling. */
export function ColumnHeaders({
  layout: { columns, mode },
  columnWidth,
  scrollX,
}: ColumnHeadersProps) {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  function getLabel(name: string): string {
    const namesakes = columns.filter((column) => getFirstName(column.name) === getFirstName(name));
    return mode === 'staff' && namesakes.length === 1 ? getFirstName(name) : name;
  }

  return (
    <View style={[styles.bar, { borderColor: useColors().outlineVariant }]}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.headers, scrollStyle]}>
          {columns.map(({ id, name }) => (
            <Row key={id} gap="sm" style={[styles.header, { width: columnWidth }]}>
              {mode === 'staff' ? (
                <Avatar name={name} size={26} />
              ) : (
                <Icon name="cube-outline" size={18} color="onSurfaceVariant" />
              )}
              <AppText
                role="heading"
                variant="small"
                weight="semiBold"
                numberOfLines={1}
                style={styles.name}
              >
                {getLabel(name)}
              </AppText>
            </Row>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER_WIDTH, borderBottomWidth: 1 },
  viewport: { overflow: 'hidden' },
  headers: { flexDirection: 'row' },
  header: { minHeight: 44, paddingHorizontal: spacing.xs },
  name: { flexShrink: 1 },
});
