import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { useCustomerTemplates } from '../../hooks/contracts/useCustomerTemplates';
import { type FieldBinding, PickerField } from '../form';
import { SelectSheet } from '../ui';

/** Chooses the template that a service or product requires. Without any, it renders nothing. */
export function RequiredContractField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldBinding<Values, string | null | undefined> & { label: string }) {
  const { t } = useTranslation();
  const { hasModule } = useBranch();
  const { data: allTemplates = [] } = useCustomerTemplates();
  const { field } = useController({ control, name });
  const templateId: string | null = field.value ?? null;

  const templates = allTemplates.filter(({ id, is_archived }) => !is_archived || id === templateId);
  if (!hasModule('contracts') || templates.length === 0) {
    return null;
  }
  const options = [
    { value: null, label: t('contracts.requirement.none') },
    ...templates.map(({ id, title, is_archived }) => ({
      value: id,
      label: is_archived ? t('contracts.requirement.archived', { title }) : title,
    })),
  ];
  return (
    <PickerField
      label={label}
      valueText={options.find(({ value }) => value === templateId)?.label}
      renderPicker={(closePicker) => (
        <SelectSheet
          title={label}
          options={options}
          value={templateId}
          onSelect={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
