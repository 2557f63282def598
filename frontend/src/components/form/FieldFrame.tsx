import type { PropsWithChildren } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type AppColors, CONTROL_HEIGHT, radius, spacing } from '../../theme';
import { AppText, Stack } from '../ui';

/** Binds a field to the form value at `name`, which must have the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and its error or hint below it. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps) {
  const note = errorMessage ?? hint;
  return (
    <Stack gap="xs">
      <AppText variant="small" weight="medium" color="onSurfaceVariant">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="small"
          color={errorMessage ? 'error' : 'onSurfaceVariant'}
        >
          {note}
        </AppText>
      ) : null}
    </Stack>
  );
}

export function getFieldBoxStyle(
  colors: AppColors,
  hasError: boolean,
  isFocused = false,
): ViewStyle {
  const validBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  return {
    ...styles.box,
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.error : validBorderColor,
  };
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
});
