import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { maxFontScales, radius, shadow, spacing, typography, useColors } from '../../theme';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="md" style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search-outline" size={20} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        maxFontSizeMultiplier={maxFontScales.input}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="outline"
          label={t('common.actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radius.field, boxShadow: shadow.card },
  input: { ...typography.input, flex: 1, minWidth: 0, minHeight: 48 },
});
