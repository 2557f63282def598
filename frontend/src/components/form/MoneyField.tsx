import { useLocales } from 'expo-localization';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Holds an amount as a decimal string with a point, whichever separator the phone's keypad has. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...fieldProps
}: TextFieldProps<Values> & { currency: string }) {
  const [{ decimalSeparator }] = useLocales();
  const commaReplacement = decimalSeparator === ',' ? '.' : '';
  return (
    <TextField
      kind="decimal"
      suffix={currency}
      parseText={(text) => text.trim().replaceAll(',', commaReplacement)}
      {...fieldProps}
    />
  );
}
