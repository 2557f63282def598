import { useTranslation } from 'react-i18next';

import { CAPACITY_RANGE, DEFAULT_CAPACITY } from '../../hooks/classes/useClassForm';
import { RowGroup, StepperRow, SwitchRow } from '../ui';

interface ClassCapacityFieldsProps {
  /** Null for a service that is not a class. */
  capacity: number | null;
  onChange(capacity: number | null): void;
}

export function ClassCapacityFields({ capacity, onChange }: ClassCapacityFieldsProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        title={t('classes.service.isClass')}
        subtitle={t('classes.service.isClassHint')}
        isOn={capacity !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_CAPACITY : null)}
      />
      {capacity !== null && (
        <StepperRow
          title={t('classes.seats')}
          value={capacity}
          onChange={onChange}
          {...CAPACITY_RANGE}
        />
      )}
    </RowGroup>
  );
}
