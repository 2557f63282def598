import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CategoryResponse, ServiceRequest, ServiceResponse } from '../../api/generated';
import {
  createServiceMutation,
  removeServiceMutation,
  updateServiceMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zServiceRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useCatalogRemoval } from '../../hooks/catalog/useCatalogRemoval';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, MoneyField, SelectField, SwitchField, TextField } from '../form';
import { RowGroup } from '../ui';
import { DurationField } from './DurationField';
import { trimAmount } from '../../utils/sales/pricing';
import { ClassCapacityFields } from '../classes/ClassCapacityFields';
import { RequiredContractField } from '../contracts/RequiredContractField';

const NEW_SERVICE: ServiceRequest = {
  name: '',
  duration_minutes: 60,
  price: '',
  category_id: null,
  is_resource_required: false,
  class_capacity: null,
  contract_template_id: null,
};

interface ServiceSheetProps {
  /** Undefined to add a service. */
  service?: ServiceResponse;
  categories: CategoryResponse[];
  hasResources: boolean;
  onClose(): void;
}

export function ServiceSheet({ service, categories, hasResources, onClose }: ServiceSheetProps) {
  const { t } = useTranslation();
  const { path, currency } = useBranch();
  const creation = useMutation(createServiceMutation());
  const update = useMutation(updateServiceMutation());
  const removal = useMutation(removeServiceMutation());
  const confirmRemoval = useCatalogRemoval(onClose);
  const { control, submission } = useAppForm({
    schema: zServiceRequest,
    defaultValues: service ? { ...service, price: trimAmount(service.price) } : NEW_SERVICE,
    async onSubmit(body) {
      await (service
        ? update.mutateAsync({ path: { ...path, service_id: service.id }, body })
        : creation.mutateAsync({ path, body }));
      onClose();
    },
  });
  const { field: capacityField } = useController({ control, name: 'class_capacity' });

  const saveLabel = t(service?.is_archived ? 'catalog.restore' : 'common.actions.save');
  const removeAction = service?.is_archived === false && {
    label: t('catalog.services.remove'),
    onPress: () =>
      confirmRemoval({
        name: service.name,
        sendRequest: () => removal.mutateAsync({ path: { ...path, service_id: service.id } }),
      }),
  };

  return (
    <FormSheet
      title={t(service ? 'catalog.services.editTitle' : 'catalog.services.newTitle')}
      submitLabel={service ? saveLabel : t('catalog.services.submit')}
      submission={submission}
      destructiveAction={removeAction}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('catalog.services.name')} />
      <MoneyField
        control={control}
        name="price"
        label={t('catalog.services.price')}
        currency={currency}
      />
      {categories.length > 0 && (
        <SelectField
          control={control}
          name="category_id"
          label={t('catalog.services.category')}
          options={[
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('catalog.services.noCategory') },
          ]}
        />
      )}
      <RowGroup>
        <DurationField control={control} name="duration_minutes" />
        <SwitchField
          control={control}
          name="is_resource_required"
          title={t('catalog.services.needsResource')}
          subtitle={t(
            hasResources ? 'catalog.services.needsResourceHint' : 'catalog.services.noResourceHint',
          )}
        />
      </RowGroup>
      <ClassCapacityFields
        capacity={capacityField.value ?? null}
        onChange={capacityField.onChange}
      />
      <RequiredContractField
        control={control}
        name="contract_template_id"
        label={t('contracts.requirement.service')}
      />
    </FormSheet>
  );
}
