import { useTranslation } from 'react-i18next';

import type { EmployeeOption } from '../../../api/generated';
import { OrderDateFilter } from '../../sales/orders/OrderDateFilter';
import { FilterSheetFooter, Sheet } from '../../ui';
import { EmployeeFilterField } from '../employee/EmployeeFilterField';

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
      <EmployeeFilterField
        label={t('audit.actor')}
        employees={actors}
        employeeId={filter.actorId}
        onChange={(actorId) => onChange({ ...filter, actorId })}
      />
      <OrderDateFilter dates={filter} onChange={(dates) => onChange({ ...filter, ...dates })} />
    </Sheet>
  );
}
