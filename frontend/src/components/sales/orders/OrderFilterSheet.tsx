import { useTranslation } from 'react-i18next';

import { OrderDateFilter } from './OrderDateFilter';
import { OrderKind, type OrderStaffOption, OrderStatus, Tender } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { isOrderFilterActive, type OrderFilter } from '../../../utils/sales/orderFilter';
import { isPrepaidTender, orderKindModules } from '../../../utils/sales/orders';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { PickerField } from '../../form';
import { Chip, FilterSheetFooter, Grid, Section, SelectSheet, Sheet } from '../../ui';

interface OrderFilterSheetProps {
  filter: OrderFilter;
  staff: OrderStaffOption[];
  onChange(filter: OrderFilter): void;
  onClose(): void;
}

/** Each choice applies at once. */
export function OrderFilterSheet({ filter, staff, onChange, onClose }: OrderFilterSheetProps) {
  const { t } = useTranslation();
  const { hasModule } = useBranch();
  const updateFilter = (changes: OrderFilter) => onChange({ ...filter, ...changes });
  const isKindEnabled = (kind: OrderKind) => hasModule(orderKindModules[kind]);
  const staffLabel = t('appointments.detail.staff');
  const staffOptions = [
    { value: undefined, label: t('sales.filter.anyone') },
    ...staff.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const footer = (
    <FilterSheetFooter
      isFilterActive={isOrderFilterActive(filter)}
      onClear={() => onChange({})}
      onClose={onClose}
    />
  );

  return (
    <Sheet title={t('sales.filter.title')} footer={footer} onClose={onClose}>
      <FilterChips
        title={t('sales.filter.status')}
        options={Object.values(OrderStatus)}
        value={filter.status}
        getLabel={(status) => t(`sales.statuses.${status}`)}
        onChange={(status) => updateFilter({ status })}
      />
      <FilterChips
        title={t('sales.filter.kind')}
        options={Object.values(OrderKind).filter(isKindEnabled)}
        value={filter.kind}
        getLabel={(kind) => t(`sales.filter.kinds.${kind}`)}
        onChange={(kind) => updateFilter({ kind })}
      />
      <FilterChips
        title={t('sales.paidWith')}
        options={Object.values(Tender).filter(
          (tender) => !isPrepaidTender(tender) || isKindEnabled(tender),
        )}
        value={filter.tender}
        getLabel={(tender) => t(`sales.tenders.${tender}`)}
        onChange={(tender) => updateFilter({ tender })}
      />
      <OrderDateFilter dates={filter} onChange={updateFilter} />
      <Grid columnCount={2}>
        <PickerField
          label={t('sales.customer')}
          valueText={filter.customerName}
          renderPicker={(closePicker) => (
            <CustomerPickerSheet
              onSelect={({ id, name }) => updateFilter({ customerId: id, customerName: name })}
              onClose={closePicker}
            />
          )}
        />
        <PickerField
          label={staffLabel}
          valueText={staff.find(({ id }) => id === filter.staffId)?.name}
          renderPicker={(closePicker) => (
            <SelectSheet
              title={staffLabel}
              options={staffOptions}
              value={filter.staffId}
              onSelect={(staffId) => updateFilter({ staffId })}
              onClose={closePicker}
            />
          )}
        />
      </Grid>
    </Sheet>
  );
}

interface FilterChipsProps<Value extends string> {
  title: string;
  options: Value[];
  value: Value | undefined;
  getLabel(option: Value): string;
  onChange(value: Value | undefined): void;
}

/** Tapping the selected chip clears the choice. */
function FilterChips<Value extends string>({
  title,
  options,
  value,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <Section title={title}>
      <Grid columnCount={options.length % 2 === 0 ? 2 : 3}>
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </Grid>
    </Section>
  );
}
