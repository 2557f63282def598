import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ResourceResponse } from '../../api/generated';
import {
  createResourceMutation,
  removeResourceMutation,
  updateResourceMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zResourceRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useCatalogRemoval } from '../../hooks/catalog/useCatalogRemoval';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, StepperField, TextField } from '../form';
import { RowGroup } from '../ui';

const MAX_CAPACITY = zResourceRequest.shape.capacity.maxValue ?? Infinity;

interface ResourceSheetProps {
  /** Undefined to add a resource. */
  resource?: ResourceResponse;
  onClose(): void;
}

export function ResourceSheet({ resource, onClose }: ResourceSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const creation = useMutation(createResourceMutation());
  const update = useMutation(updateResourceMutation());
  const removal = useMutation(removeResourceMutation());
  const confirmRemoval = useCatalogRemoval(onClose);
  const { control, submission } = useAppForm({
    schema: zResourceRequest,
    defaultValues: resource ?? { name: '', capacity: 1 },
    async onSubmit(body) {
      await (resource
        ? update.mutateAsync({ path: { ...path, resource_id: resource.id }, body })
        : creation.mutateAsync({ path, body }));
      onClose();
    },
  });

  const saveLabel = t(resource?.is_archived ? 'catalog.restore' : 'common.actions.save');
  const removeAction = resource?.is_archived === false && {
    label: t('catalog.resources.remove'),
    onPress: () =>
      confirmRemoval({
        name: resource.name,
        sendRequest: () => removal.mutateAsync({ path: { ...path, resource_id: resource.id } }),
      }),
  };

  return (
    <FormSheet
      title={t(resource ? 'catalog.resources.editTitle' : 'catalog.resources.newTitle')}
      submitLabel={resource ? saveLabel : t('catalog.resources.submit')}
      submission={submission}
      destructiveAction={removeAction}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('catalog.resources.name')} />
      <RowGroup>
        <StepperField
          control={control}
          name="capacity"
          title={t('catalog.resources.capacity')}
          min={1}
          max={MAX_CAPACITY}
        />
      </RowGroup>
    </FormSheet>
  );
}
