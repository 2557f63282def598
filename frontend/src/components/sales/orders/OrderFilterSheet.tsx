import { useTranslation } from 'react-i18next';

import { OrderDateFilter } from './OrderDateFilter';
import { OrderKind, type OrderStaffOption, OrderStatus, Tender } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { isOrderFilterActive, type OrderFilter } from '../../../utils/sales/orderFilter';
import { isPrepaidTender, orderKindModules } from '../../../utils/sales/orders';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { PickerField } from '../../form';
import { EmployeeFilterField } from '../../organization/employee/EmployeeFilterField';
import { Chip, FilterSheetFooter, Grid, Section, Sheet } from '../../ui';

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

  const footer = (
    <FilterSheetFooter
      isFilterActive={isOrderFilterActive(filter)}
      onClear={() => onChange({})}
      onClose={onClose}
    />
  );

  return (
    <Sheet title={t('sales.filter.title')} footer={footer} onClose={onClose}>
      <ChipSection
        title={t('sales.filter.status')}
        options={Object.values(OrderStatus)}
        value={filter.status}
        getLabel={(status) => t(`sales.statuses.${status}`)}
        onChange={(status) => updateFilter({ status })}
      />
      <ChipSection
        title={t('sales.filter.kind')}
        options={Object.values(OrderKind).filter(isKindEnabled)}
        value={filter.kind}
        getLabel={(kind) => t(`sales.filter.kinds.${kind}`)}
        onChange={(kind) => updateFilter({ kind })}
      />
      <ChipSection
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
          valueText={filter.customerId ? filter.customerName : t('sales.filter.anyone')}
          renderPicker={(closePicker) => (
            <CustomerPickerSheet
              onSelect={({ id, name }) => updateFilter({ customerId: id, customerName: name })}
              onClose={closePicker}
            />
          )}
        />
        <EmployeeFilterField
          label={t('appointments.detail.staff')}
          employees={staff}
          employeeId={filter.staffId}
          onChange={(staffId) => updateFilter({ staffId })}
        />
      </Grid>
    </Sheet>
  );
}

interface ChipSectionProps<Value extends string> {
  title: string;
  options: Value[];
  value: Value | undefined;
  getLabel(option: Value): string;
  onChange(value: Value | undefined): void;
}

/** Tapping the selected chip clears the choice. */
function ChipSection<Value extends string>({
  title,
  options,
  value,
  getLabel,
  onChange,
}: ChipSectionProps<Value>) {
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
