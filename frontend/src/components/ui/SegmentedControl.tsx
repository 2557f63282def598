import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radius, shadow, spacing, useColors } from '../../theme';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: shadow.card };
  return (
    <Row role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText
                variant="small"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  segment: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
