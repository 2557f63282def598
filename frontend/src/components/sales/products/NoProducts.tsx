import { useTranslation } from 'react-i18next';

import { PREPAID_ICONS } from './ProductRow';
import type { PrepaidKind } from '../../../api/generated';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { EmptyState } from '../../ui';

export function NoProducts({ kind, onAdd }: { kind: PrepaidKind; onAdd(): void }) {
  const { t } = useTranslation();
  const { canEditProducts } = usePrepaidAccess();
  return (
    <EmptyState
      illustration={PREPAID_ICONS[kind]}
      title={t(`prepaid.${kind}.noProductsTitle`)}
      message={t(canEditProducts ? `prepaid.${kind}.description` : 'prepaid.products.askManager')}
      action={canEditProducts ? { label: t(`prepaid.${kind}.add`), onPress: onAdd } : undefined}
    />
  );
}
