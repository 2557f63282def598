import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectRow } from './SelectRow';
import type { ServiceResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { SlotValues } from '../../../hooks/appointments/slotSchema';
import { isClassService, useCatalog } from '../../../hooks/catalog/useCatalog';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatDuration } from '../../../utils/time';
import { EmptyState, QueryView, type SelectOption } from '../../ui';

export function buildServiceOption(
  { id, name, duration_minutes, price }: ServiceResponse,
  currency: string,
): SelectOption<string> {
  return {
    value: id,
    label: name,
    description: joinDetails(formatDuration(duration_minutes), formatMoney(price, currency)),
  };
}

export function NoServices() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="pricetag"
      title={t('catalog.services.emptyTitle')}
      message={t('catalog.services.emptyMessage')}
    />
  );
}

interface ServiceRowProps {
  /** Lists the classes in place of the individual services. */
  isClass?: boolean;
  onSelect?(service: ServiceResponse): void;
}

/** The `service_id` of the `SlotValues` in the enclosing `FormProvider`. */
export function ServiceRow({ isClass = false, onSelect }: ServiceRowProps) {
  const { control } = useFormContext<SlotValues>();
  const { t } = useTranslation();
  const { currency } = useBranch();
  const { field, fieldState } = useController({ control, name: 'service_id' });
  const query = useCatalog();
  const services =
    query.data?.services.filter(
      (service) =>
        service.id === field.value || (!service.is_archived && isClassService(service) === isClass),
    ) ?? [];

  function selectService(serviceId: string | null): void {
    field.onChange(serviceId);
    const service = services.find(({ id }) => id === serviceId);
    if (service) {
      onSelect?.(service);
    }
  }

  return (
    <SelectRow
      icon="pricetag-outline"
      title={t(isClass ? 'classes.editor.chooseClass' : 'appointments.editor.chooseService')}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onSelect={selectService}
      options={services.map((service) => buildServiceOption(service, currency))}
      emptyState={<QueryView query={query}>{() => <NoServices />}</QueryView>}
    />
  );
}
