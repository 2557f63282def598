import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoProducts } from './NoProducts';
import { ProductRow } from './ProductRow';
import { ProductSheet } from './ProductSheet';
import type { PrepaidKind, ProductResponse } from '../../../api/generated';
import { listProductsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { ListSkeleton, QueryView, RowGroup, Section, Sheet } from '../../ui';

interface SaleSheetProps {
  /** Without it, every enabled kind is offered. */
  kind?: PrepaidKind;
  /** Without it, the customer is chosen after the product. */
  customerId?: string;
  onClose(): void;
}

/** Chooses what to sell and to whom, and opens the checkout. */
export function SaleSheet({ kind, customerId, onClose }: SaleSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enabledKinds } = usePrepaidAccess();
  const [selectedProduct, setSelectedProduct] = useState<ProductResponse>();

  function openCheckout(product: ProductResponse, buyerId: string): void {
    onClose();
    navigation.navigate('Checkout', { customerId: buyerId, productId: product.id });
  }

  function selectProduct(product: ProductResponse): void {
    if (customerId) {
      openCheckout(product, customerId);
    } else {
      setSelectedProduct(product);
    }
  }

  return (
    <Sheet title={t(kind ? `prepaid.${kind}.sell` : 'prepaid.sale.title')} onClose={onClose}>
      {kind ? (
        <ProductChoices kind={kind} onSelect={selectProduct} />
      ) : (
        enabledKinds.map((enabledKind) => (
          <Section key={enabledKind} title={t(`prepaid.${enabledKind}.title`)}>
            <ProductChoices kind={enabledKind} onSelect={selectProduct} />
          </Section>
        ))
      )}
      {selectedProduct && (
        <CustomerPickerSheet
          title={t('prepaid.sale.customerTitle')}
          onSelect={(customer) => openCheckout(selectedProduct, customer.id)}
          onClose={() => setSelectedProduct(undefined)}
        />
      )}
    </Sheet>
  );
}

interface ProductChoicesProps {
  kind: PrepaidKind;
  onSelect(product: ProductResponse): void;
}

function ProductChoices({ kind, onSelect }: ProductChoicesProps) {
  const query = useQuery({
    ...listProductsOptions({ path: useBranch().path, query: { kind } }),
    select: (products) => products.filter((product) => !product.is_archived),
  });
  const [isAdding, setIsAdding] = useState(false);

  function renderProducts(products: ProductResponse[]) {
    if (products.length === 0) {
      return <NoProducts kind={kind} onAdd={() => setIsAdding(true)} />;
    }
    return (
      <RowGroup>
        {products.map((product) => (
          <ProductRow key={product.id} product={product} onPress={() => onSelect(product)} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderProducts}
      </QueryView>
      {isAdding && <ProductSheet kind={kind} onClose={() => setIsAdding(false)} />}
    </>
  );
}
