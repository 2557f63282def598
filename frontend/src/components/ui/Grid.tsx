import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Lays its children out in rows of `columnCount` equal cells. */
export function Grid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        // Rounded down, because widths that add up to just over 100% would wrap the last cell.
        <View
          key={cell.key}
          style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
