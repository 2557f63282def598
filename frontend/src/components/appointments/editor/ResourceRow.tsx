import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectRow } from './SelectRow';
import type { SlotValues } from '../../../hooks/appointments/slotSchema';
import type { Catalog } from '../../../hooks/catalog/useCatalog';

/** The `resource_id` of the `SlotValues` in the enclosing `FormProvider`. */
export function ResourceRow({ catalog }: { catalog: Catalog }) {
  const { control } = useFormContext<SlotValues>();
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'resource_id' });
  const serviceId = useWatch({ control, name: 'service_id' });
  const isRequired = catalog.services.find(({ id }) => id === serviceId)?.is_resource_required;
  const options = [
    {
      value: null,
      label: t(isRequired ? 'appointments.editor.anyResource' : 'appointments.editor.noResource'),
    },
    ...catalog.activeResources.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <SelectRow
      icon="cube-outline"
      title={t('appointments.editor.chooseResource')}
      options={options}
      value={field.value}
      onSelect={field.onChange}
    />
  );
}
