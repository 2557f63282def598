import { type FieldValues, useController } from 'react-hook-form';

import { useToday } from '../../hooks/useNow';
import { changeFirstDate, type DateRange } from '../../utils/dateRange';
import { formatDate } from '../../utils/time';
import { DatePickerSheet, type DateSelectionProps, Grid } from '../ui';
import type { FieldBinding } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateInputProps extends Omit<DateSelectionProps, 'today'> {
  label: string;
  errorMessage?: string;
}

function DateInput({ label, errorMessage, ...selection }: DateInputProps) {
  const today = useToday();
  return (
    <PickerField
      label={label}
      valueText={formatDate(selection.date, 'field')}
      errorMessage={errorMessage}
      renderPicker={(closePicker) => (
        <DatePickerSheet {...selection} title={label} today={today} onClose={closePicker} />
      )}
    />
  );
}

/** Holds a `YYYY-MM-DD` date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, string> & Pick<DateInputProps, 'label' | 'isDateDisabled'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...inputProps}
      date={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface DateRangeFieldProps<Values extends FieldValues> extends FieldBinding<Values, DateRange> {
  firstLabel: string;
  /** Without it the range is a single day. */
  lastLabel?: string;
  minDate?: string;
}

/** Holds a `DateRange`, whose dates cannot be put out of order. */
export function DateRangeField<Values extends FieldValues>({
  control,
  name,
  firstLabel,
  lastLabel,
  minDate,
}: DateRangeFieldProps<Values>) {
  const { field } = useController({ control, name });
  const range: DateRange = lastLabel
    ? field.value
    : { ...field.value, last_date: field.value.first_date };
  return (
    <Grid columnCount={lastLabel ? 2 : 1}>
      <DateInput
        label={firstLabel}
        date={range.first_date}
        isDateDisabled={(date) => minDate !== undefined && date < minDate}
        onChange={(date) => field.onChange(changeFirstDate(range, date))}
      />
      {lastLabel ? (
        <DateInput
          label={lastLabel}
          date={range.last_date}
          isDateDisabled={(date) => date < range.first_date}
          onChange={(date) => field.onChange({ ...range, last_date: date })}
        />
      ) : null}
    </Grid>
  );
}
