/** The editors' rows. All but `CustomerRow` read `SlotValues` from a `FormProvider`. */
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowIcon, SelectRow } from './SelectRow';
import type { ServiceResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { SlotValues } from '../../../hooks/appointments/slotSchema';
import type { AppointmentForm } from '../../../hooks/appointments/useAppointmentForm';
import { useBookableStaff } from '../../../hooks/appointments/useBookableStaff';
import { type Catalog, isClassService, useCatalog } from '../../../hooks/catalog/useCatalog';
import { useSessionsLeftText } from '../../../hooks/sales/useCustomerBalances';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatDuration } from '../../../utils/time';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { EmployeeAvatar } from '../../identity/EmployeeAvatar';
import { Avatar, EmptyState, ListRow, QueryView, type SelectOption } from '../../ui';

export function CustomerRow({ control }: Pick<AppointmentForm, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'customer' });
  const [isOpen, setIsOpen] = useState(false);
  const customer = field.value;
  const serviceId = useWatch({ control, name: 'service_id' });
  const sessionsLeftText = useSessionsLeftText(customer?.id, serviceId);
  return (
    <>
      <ListRow
        leading={customer ? <Avatar name={customer.name} /> : <RowIcon name="person-outline" />}
        title={customer?.name ?? t('appointments.editor.chooseCustomer')}
        titleColor={customer ? 'onSurface' : 'primary'}
        subtitle={sessionsLeftText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CustomerPickerSheet onSelect={field.onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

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

export function StaffRow() {
  const { control } = useFormContext<SlotValues>();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'staff_id' });
  const serviceId = useWatch({ control, name: 'service_id' });
  const staffOptions = useBookableStaff()
    .filter(
      ({ id, service_ids }) =>
        id === field.value || !serviceId || !service_ids || service_ids.includes(serviceId),
    )
    .map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <EmployeeAvatar employeeId={id} name={name} />,
    }));
  const anyStaffOption = {
    value: null,
    label: t('appointments.editor.anyStaff'),
    leading: <RowIcon name="people-outline" />,
  };

  return (
    <SelectRow
      icon="people-outline"
      title={t('appointments.editor.chooseStaff')}
      options={[anyStaffOption, ...staffOptions]}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onSelect={field.onChange}
    />
  );
}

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
