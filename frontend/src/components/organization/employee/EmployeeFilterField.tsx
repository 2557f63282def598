import { useTranslation } from 'react-i18next';

import { PickerField } from '../../form';
import { SelectSheet } from '../../ui';

interface EmployeeFilterFieldProps {
  label: string;
  employees: { id: string; name: string }[];
  /** Undefined matches every employee. */
  employeeId: string | undefined;
  onChange(employeeId: string | undefined): void;
}

export function EmployeeFilterField({
  label,
  employees,
  employeeId,
  onChange,
}: EmployeeFilterFieldProps) {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('sales.filter.anyone') },
    ...employees.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <PickerField
      label={label}
      valueText={options.find(({ value }) => value === employeeId)?.label}
      renderPicker={(closePicker) => (
        <SelectSheet
          title={label}
          options={options}
          value={employeeId}
          onSelect={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
