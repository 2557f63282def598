import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, shadow, spacing, useColors } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return (
    <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...viewProps} />
  );
}

/** A card of rows with a line between them. Without rows it renders nothing. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.card, boxShadow: shadow.card },
  rowGroup: { paddingVertical: 0, gap: 0 },
});
