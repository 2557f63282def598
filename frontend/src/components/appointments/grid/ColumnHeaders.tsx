import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { spacing, useColors } from '../../../theme';
import { GUTTER_WIDTH } from '../../../utils/appointments/gridGeometry';
import type { GridColumn, GridLayout } from '../../../utils/appointments/gridLayout';
import { getFirstName } from '../../../utils/names';
import { EmployeeAvatar } from '../../identity/EmployeeAvatar';
import { AppText, Icon, Touchable } from '../../ui';

export type StaffColumn = GridColumn & { id: string };

interface ColumnHeadersProps {
  layout: GridLayout;
  columnWidth: number;
  scrollX: SharedValue<number>;
  onPressStaff(staff: StaffColumn): void;
}

/** Stays above the grid and follows its horizontal scrolling. */
export function ColumnHeaders({
  layout: { columns, mode },
  columnWidth,
  scrollX,
  onPressStaff,
}: ColumnHeadersProps) {
  const { t } = useTranslation();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  function getLabel(name: string): string {
    const matchingColumns = columns.filter(
      (column) => getFirstName(column.name) === getFirstName(name),
    );
    return mode === 'staff' && matchingColumns.length === 1 ? getFirstName(name) : name;
  }

  function renderHeader({ id, name }: GridColumn) {
    const style = [styles.header, { width: columnWidth }];
    const label = (
      <AppText
        role="heading"
        variant="small"
        weight="semiBold"
        numberOfLines={1}
        style={styles.name}
      >
        {getLabel(name)}
      </AppText>
    );
    if (mode === 'staff' && id !== null) {
      return (
        <Touchable
          key={id}
          aria-label={t('schedule.staffOptions', { name })}
          onPress={() => onPressStaff({ id, name })}
          style={style}
        >
          <EmployeeAvatar employeeId={id} name={name} size={26} />
          {label}
          <Icon name="chevron-down" size={12} color="onSurfaceVariant" />
        </Touchable>
      );
    }
    return (
      <View key={id} style={style}>
        <Icon name="cube-outline" size={18} color="onSurfaceVariant" />
        {label}
      </View>
    );
  }

  return (
    <View style={[styles.bar, { borderColor: useColors().outlineVariant }]}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.headers, scrollStyle]}>
          {columns.map(renderHeader)}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER_WIDTH, borderBottomWidth: 1 },
  viewport: { overflow: 'hidden' },
  headers: { flexDirection: 'row' },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.xs,
  },
  name: { flexShrink: 1 },
});
