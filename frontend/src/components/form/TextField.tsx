import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, maxFontScales, spacing, typography, useColors } from '../../theme';
import { AppText, Row } from '../ui';
import { type FieldBinding, FieldFrame, getFieldBoxStyle } from './FieldFrame';

const keyboardPresets = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  multiline: { multiline: true, returnKeyType: 'default' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Values extends FieldValues>
  extends FieldBinding<Values, string>, TextInputProps {
  label: string;
  kind?: keyof typeof keyboardPresets;
  hint?: string;
  suffix?: string;
  minHeight?: number;
  /** Puts the label beside the input, for a `RowGroup`. */
  isRow?: boolean;
  /** Converts typed text to the stored value. */
  parseText?(text: string): string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  kind = 'text',
  hint,
  suffix,
  minHeight,
  isRow,
  parseText,
  ...inputProps
}: TextFieldProps<Values>) {
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string): void {
    // A keyboard's suggestion appends a space, which no email address holds.
    const cleanText = kind === 'email' ? text.trim() : text;
    onChange(parseText ? parseText(cleanText) : cleanText);
  }

  const input = (
    <>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.onSurfaceVariant}
        maxFontSizeMultiplier={maxFontScales.input}
        selectionColor={colors.primary}
        returnKeyType="done"
        autoComplete="off"
        style={[
          styles.input,
          isRow && styles.rowInput,
          kind === 'multiline' && styles.multiline,
          minHeight !== undefined && { minHeight },
          { color: colors.onSurface },
        ]}
        {...keyboardPresets[kind]}
        {...inputProps}
      />
      {suffix ? <AppText color="onSurfaceVariant">{suffix}</AppText> : null}
    </>
  );

  if (isRow) {
    return (
      <View>
        <Row gap="sm" style={styles.row}>
          <AppText color="onSurfaceVariant">{label}</AppText>
          {input}
        </Row>
        {fieldState.error && (
          <AppText role="alert" variant="small" color="error" style={styles.rowError}>
            {fieldState.error.message}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={getFieldBoxStyle(colors, fieldState.invalid, isFocused)}>{input}</View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 0 },
  row: { minHeight: CONTROL_HEIGHT },
  rowInput: { textAlign: 'right' },
  rowError: { paddingBottom: spacing.sm },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
