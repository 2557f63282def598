import { StyleSheet, View } from 'react-native';

import { type ColorPair, spacing, useColors } from '../../../theme';
import { AppText, Icon, type IconName } from '../../ui';

const LINE_HEIGHT = 17;
export const CARD_RADIUS = 10;

interface CardFaceProps extends ColorPair {
  /** In order of importance. Those that do not fit `height` are left out. */
  lines: string[];
  icon?: IconName;
  height: number;
}

/** The look of a card on the grid, at rest or lifted. */
export function CardFace({ lines, icon, height, foreground, background }: CardFaceProps) {
  const lineCount = Math.max(1, Math.floor((height - spacing.md) / LINE_HEIGHT));
  const isSingleLine = lineCount === 1;
  return (
    <View
      style={[
        styles.face,
        isSingleLine && styles.singleLine,
        { backgroundColor: useColors()[background] },
      ]}
    >
      {lines.slice(0, lineCount).map((line, index) => (
        <AppText
          key={index}
          variant={index === 0 ? 'small' : 'caption'}
          weight={index === 0 ? 'semiBold' : 'regular'}
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={icon && index === lineCount - 1 && styles.lineBesideIcon}
        >
          {line}
        </AppText>
      ))}
      {icon && (
        <View style={[styles.icon, !isSingleLine && styles.bottomIcon]}>
          <Icon name={icon} size={14} color={foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    overflow: 'hidden',
    paddingLeft: spacing.sm,
    paddingRight: 2,
    paddingTop: 5,
    borderRadius: CARD_RADIUS,
  },
  singleLine: { justifyContent: 'center', paddingTop: 0 },
  lineBesideIcon: { marginRight: spacing.page },
  icon: { position: 'absolute', right: 6 },
  bottomIcon: { bottom: 6 },
});
