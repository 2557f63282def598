import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { CoveredServicesField } from './CoveredServicesField';
import type { PrepaidKind, ProductResponse } from '../../../api/generated';
import {
  createProductMutation,
  removeProductMutation,
  updateProductMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { zProductRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useCatalogRemoval } from '../../../hooks/catalog/useCatalogRemoval';
import { useAppForm } from '../../../hooks/useAppForm';
import { trimAmount } from '../../../utils/sales/pricing';
import { RequiredContractField } from '../../contracts/RequiredContractField';
import { FormSheet, MoneyField, TextField } from '../../form';
import { AppText, Grid } from '../../ui';

const integerTextSchema = z.string().regex(/^\d+$/).transform(Number);
const productSchema = zProductRequest.extend({
  use_count: integerTextSchema.pipe(zProductRequest.shape.use_count),
  validity_days: integerTextSchema.pipe(zProductRequest.shape.validity_days),
});

function getFormValues(product: ProductResponse | undefined): z.input<typeof productSchema> {
  return product
    ? {
        ...product,
        price: trimAmount(product.price),
        use_count: String(product.use_count),
        validity_days: String(product.validity_days),
      }
    : {
        name: '',
        price: '',
        use_count: '10',
        validity_days: '90',
        service_keys: [],
        contract_template_id: null,
      };
}

interface ProductSheetProps {
  kind: PrepaidKind;
  /** Undefined to add a product. */
  product?: ProductResponse;
  onClose(): void;
}

export function ProductSheet({ kind, product, onClose }: ProductSheetProps) {
  const { t } = useTranslation();
  const { path, currency } = useBranch();
  const creation = useMutation(createProductMutation());
  const update = useMutation(updateProductMutation());
  const removal = useMutation(removeProductMutation());
  const confirmRemoval = useCatalogRemoval(onClose);
  const { form, control, submission } = useAppForm({
    schema: productSchema,
    defaultValues: getFormValues(product),
    async onSubmit(body) {
      await (product
        ? update.mutateAsync({ path: { ...path, product_id: product.id }, body })
        : creation.mutateAsync({ path, body: { ...body, kind } }));
      onClose();
    },
  });

  const saveLabel = t(product?.is_archived ? 'catalog.restore' : 'common.actions.save');
  const removeAction = product?.is_archived === false && {
    label: t('prepaid.products.remove'),
    onPress: () =>
      confirmRemoval({
        name: product.name,
        consequence: t('prepaid.products.removeMessage'),
        sendRequest: () => removal.mutateAsync({ path: { ...path, product_id: product.id } }),
      }),
  };

  return (
    <FormSheet
      title={t(product ? `prepaid.${kind}.edit` : `prepaid.${kind}.add`)}
      submitLabel={product ? saveLabel : t(`prepaid.${kind}.submit`)}
      submission={submission}
      destructiveAction={removeAction}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('prepaid.products.name')}
        placeholder={t(`prepaid.${kind}.namePlaceholder`)}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <MoneyField
        control={control}
        name="price"
        label={t('prepaid.products.price')}
        currency={currency}
      />
      <Grid columnCount={2}>
        <TextField
          control={control}
          name="use_count"
          inputMode="numeric"
          label={t(`prepaid.${kind}.useCountLabel`)}
        />
        <TextField
          control={control}
          name="validity_days"
          inputMode="numeric"
          label={t('prepaid.products.validity')}
          suffix={t('prepaid.products.days')}
        />
      </Grid>
      <CoveredServicesField control={control} name="service_keys" />
      <RequiredContractField
        control={control}
        name="contract_template_id"
        label={t('contracts.requirement.product')}
      />
      {product && (
        <AppText variant="small" color="onSurfaceVariant">
          {t('prepaid.products.editHint')}
        </AppText>
      )}
    </FormSheet>
  );
}
