import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NoProducts } from './NoProducts';
import { ProductRow } from './ProductRow';
import { ProductSheet } from './ProductSheet';
import type { ProductResponse } from '../../../api/generated';
import { listProductsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { useItemEditor } from '../../../hooks/useItemEditor';
import { QueryView, RowGroup, Screen, Section } from '../../ui';
import type { PrepaidTabProps } from '../balances/SalesListTab';

export function ProductsTab({ kind, header }: PrepaidTabProps) {
  const { t } = useTranslation();
  const { canEditProducts } = usePrepaidAccess();
  const query = useQuery(listProductsOptions({ path: useBranch().path, query: { kind } }));
  const editor = useItemEditor<ProductResponse>();
  const addAction = { label: t(`prepaid.${kind}.add`), onPress: editor.open };

  function renderRow(product: ProductResponse) {
    return (
      <ProductRow
        key={product.id}
        product={product}
        onPress={canEditProducts ? () => editor.open(product) : undefined}
      />
    );
  }

  function renderProducts(products: ProductResponse[]) {
    if (products.length === 0) {
      return <NoProducts kind={kind} onAdd={editor.open} />;
    }
    const archivedProducts = products.filter((product) => product.is_archived);
    return (
      <>
        <RowGroup>{products.filter((product) => !product.is_archived).map(renderRow)}</RowGroup>
        {archivedProducts.length > 0 && (
          <Section title={t('catalog.archived')}>
            <RowGroup>{archivedProducts.map(renderRow)}</RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen
      header={header}
      fab={canEditProducts && query.data?.length ? addAction : undefined}
      query={query}
    >
      <QueryView query={query}>{renderProducts}</QueryView>
      {editor.isOpen && <ProductSheet kind={kind} product={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
