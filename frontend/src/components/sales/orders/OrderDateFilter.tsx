import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useNow';
import { listDatePresets, type OrderFilter } from '../../../utils/sales/orderFilter';
import { formatDate } from '../../../utils/time';
import { PickerField } from '../../form';
import { Chip, DatePickerSheet, Grid, Section } from '../../ui';

type FilterDates = Pick<OrderFilter, 'firstDate' | 'lastDate'>;

const NO_DATES: FilterDates = { firstDate: undefined, lastDate: undefined };

export function OrderDateFilter({
  dates,
  onChange,
}: {
  dates: FilterDates;
  onChange(dates: FilterDates): void;
}) {
  const { t } = useTranslation();
  const today = useToday();

  function selectDate(field: keyof FilterDates, date: string): void {
    const range = { firstDate: dates.firstDate ?? date, lastDate: dates.lastDate ?? today };
    range[field] = date;
    onChange(range.firstDate <= range.lastDate ? range : { firstDate: date, lastDate: date });
  }

  function renderDateField(field: keyof FilterDates) {
    const label = t(`sales.filter.${field}`);
    const date = dates[field];
    return (
      <PickerField
        label={label}
        valueText={date && formatDate(date, 'field')}
        renderPicker={(closePicker) => (
          <DatePickerSheet
            title={label}
            date={date ?? today}
            today={today}
            onChange={(selectedDate) => selectDate(field, selectedDate)}
            onClose={closePicker}
          />
        )}
      />
    );
  }

  return (
    <Section title={t('sales.filter.dates')}>
      <Grid columnCount={3}>
        {listDatePresets(today).map(({ name, firstDate, lastDate }) => {
          const isSelected = firstDate === dates.firstDate && lastDate === dates.lastDate;
          return (
            <Chip
              key={name}
              label={t(`sales.filter.datePresets.${name}`)}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? NO_DATES : { firstDate, lastDate })}
            />
          );
        })}
      </Grid>
      <Grid columnCount={2}>
        {renderDateField('firstDate')}
        {renderDateField('lastDate')}
      </Grid>
    </Section>
  );
}
