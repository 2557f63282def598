import { useTranslation } from 'react-i18next';

import type { EmployeeOption } from '../../../api/generated';
import { PickerField } from '../../form';
import { OrderDateFilter } from '../../sales/orders/OrderDateFilter';
import { FilterSheetFooter, SelectSheet, Sheet } from '../../ui';

export interface AuditFilter {
  actorId?: string;
  firstDate?: string;
  lastDate?: string;
}

interface AuditFilterSheetProps {
  filter: AuditFilter;
  actors: EmployeeOption[];
  onChange(filter: AuditFilter): void;
  onClose(): void;
}

export function AuditFilterSheet({ filter, actors, onChange, onClose }: AuditFilterSheetProps) {
  const { t } = useTranslation();
  const actorOptions = [
    { value: undefined, label: t('sales.filter.anyone') },
    ...actors.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Sheet
      title={t('audit.filter')}
      footer={
        <FilterSheetFooter
          isFilterActive={Object.values(filter).some(Boolean)}
          onClear={() => onChange({})}
          onClose={onClose}
        />
      }
      onClose={onClose}
    >
      <PickerField
        label={t('audit.actor')}
        valueText={actorOptions.find(({ value }) => value === filter.actorId)?.label}
        renderPicker={(closePicker) => (
          <SelectSheet
            title={t('audit.actor')}
            options={actorOptions}
            value={filter.actorId}
            onSelect={(actorId) => onChange({ ...filter, actorId })}
            onClose={closePicker}
          />
        )}
      />
      <OrderDateFilter dates={filter} onChange={(dates) => onChange({ ...filter, ...dates })} />
    </Sheet>
  );
}
