import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BrandCustomers } from '../../../api/generated';
import type { DepartureForm } from '../../../hooks/organization/useDepartureForm';
import { buildEmployeeOption } from '../../identity/employeeOption';
import { ListRow, RowGroup, SelectSheet } from '../../ui';

/** Chooses the new coach of a departing employee's customers in one brand. */
export function CustomerHandoverField({
  control,
  customers,
}: Pick<DepartureForm, 'control'> & { customers: BrandCustomers }) {
  const { brand_id, brand_name, customer_count, coaches } = customers;
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'customer_handovers' });
  const [isChoosing, setIsChoosing] = useState(false);
  const coachId = field.value.find((handover) => handover.brand_id === brand_id)?.coach_id ?? null;

  function selectCoach(coach_id: string | null): void {
    const otherHandovers = field.value.filter((handover) => handover.brand_id !== brand_id);
    field.onChange(coach_id ? [...otherHandovers, { brand_id, coach_id }] : otherHandovers);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('employment.departure.customers', { count: customer_count })}
          subtitle={brand_name}
          detail={coaches.find(({ id }) => id === coachId)?.name ?? t('common.none')}
          onPress={coaches.length > 0 ? () => setIsChoosing(true) : undefined}
        />
      </RowGroup>
      {isChoosing && (
        <SelectSheet
          title={t('employment.departure.newCoach')}
          options={[
            ...coaches.map(buildEmployeeOption),
            { value: null, label: t('customers.form.noCoach') },
          ]}
          value={coachId}
          onSelect={selectCoach}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
