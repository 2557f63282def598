import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../theme';

/** `progress` runs from 0 to 1. The text beside the bar must give the same figure. */
export function ProgressBar({ progress }: { progress: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
});
