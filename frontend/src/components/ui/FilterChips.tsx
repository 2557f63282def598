import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { spacing } from '../../theme';

interface FilterChipsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One line of chips that scrolls sideways. It brings its own page margin. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isInline
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
