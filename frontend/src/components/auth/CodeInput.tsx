import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { radius, typography, useColors } from '../../theme';
import { AppText, Row } from '../ui';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One invisible input lies over the boxes, so pasting and the keyboard's autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function getBoxStyle(index: number): ViewStyle {
    if (index < code.length) {
      return { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface };
    }
    if (index === code.length) {
      return {
        backgroundColor: colors.surface,
        borderColor: hasError ? colors.error : colors.primary,
        borderWidth: 2,
      };
    }
    return { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  }

  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, getBoxStyle(index)]}>
            <AppText variant="title" weight="semiBold" color="inverseOnSurface">
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { ...typography.input, opacity: 0.02, color: 'transparent' },
});
