import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radius, spacing, type Tone, toneColors, useColors } from '../../theme';

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
      <AppText variant="caption" weight="semiBold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
