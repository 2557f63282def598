import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CategoryResponse } from '../../api/generated';
import {
  createCategoryMutation,
  deleteCategoryMutation,
  updateCategoryMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zCategoryRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useCatalogRemoval } from '../../hooks/catalog/useCatalogRemoval';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, TextField } from '../form';

interface CategorySheetProps {
  /** Undefined to add a category. */
  category?: CategoryResponse;
  onClose(): void;
}

export function CategorySheet({ category, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const creation = useMutation(createCategoryMutation());
  const update = useMutation(updateCategoryMutation());
  const deletion = useMutation(deleteCategoryMutation());
  const confirmRemoval = useCatalogRemoval(onClose);
  const { control, submission } = useAppForm({
    schema: zCategoryRequest,
    defaultValues: category ?? { name: '' },
    async onSubmit(body) {
      await (category
        ? update.mutateAsync({ path: { ...path, category_id: category.id }, body })
        : creation.mutateAsync({ path, body }));
      onClose();
    },
  });

  const deleteAction = category && {
    label: t('catalog.categories.remove'),
    onPress: () =>
      confirmRemoval({
        name: category.name,
        consequence: t('catalog.categories.removeMessage'),
        sendRequest: () => deletion.mutateAsync({ path: { ...path, category_id: category.id } }),
      }),
  };

  return (
    <FormSheet
      title={t(category ? 'catalog.categories.editTitle' : 'catalog.categories.newTitle')}
      submitLabel={t(category ? 'common.actions.save' : 'catalog.categories.add')}
      submission={submission}
      destructiveAction={deleteAction}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('catalog.categories.name')}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
