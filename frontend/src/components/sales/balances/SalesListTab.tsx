import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrepaidKind } from '../../../api/generated';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { Button, EmptyState, FilterChips, PagedList, Screen } from '../../ui';
import { PREPAID_ICONS } from '../products/ProductRow';
import { SaleSheet } from '../products/SaleSheet';

export interface PrepaidTabProps {
  kind: PrepaidKind;
  header: ReactNode;
}

interface SalesListTabProps<Item extends { id: string }, Filter>
  extends PrepaidTabProps, Pick<ComponentProps<typeof PagedList<Item>>, 'query' | 'renderRow'> {
  filterOptions: { value: Filter; label: string }[];
  /** Undefined lists everything. */
  filter: Filter | undefined;
  onChangeFilter(filter: Filter | undefined): void;
}

/** A filtered list of one kind's balances or orders, with the action that sells another. */
export function SalesListTab<Item extends { id: string }, Filter>({
  kind,
  header,
  query,
  renderRow,
  filterOptions,
  filter,
  onChangeFilter,
}: SalesListTabProps<Item, Filter>) {
  const { t } = useTranslation();
  const { canSell } = usePrepaidAccess();
  const [isSelling, setIsSelling] = useState(false);
  const sellAction = canSell
    ? { label: t(`prepaid.${kind}.sell`), onPress: () => setIsSelling(true) }
    : undefined;
  const filterLabel = filterOptions.find(({ value }) => value === filter)?.label;
  const hasNoSales = filter === undefined && query.data?.pages[0]?.items.length === 0;

  const emptyState = hasNoSales ? (
    <EmptyState
      illustration={PREPAID_ICONS[kind]}
      title={t(`prepaid.${kind}.noSalesTitle`)}
      message={t(`prepaid.${kind}.description`)}
      action={sellAction}
    />
  ) : (
    <EmptyState
      illustration="funnel"
      title={t('prepaid.noMatchTitle', { filter: filterLabel })}
      message={t('prepaid.noMatchMessage')}
      action={{
        label: t('prepaid.showAll'),
        variant: 'secondary',
        onPress: () => onChangeFilter(undefined),
      }}
    />
  );

  return (
    <Screen
      header={header}
      footer={!hasNoSales && sellAction && <Button {...sellAction} />}
      query={query}
      isScrollable={false}
    >
      {!hasNoSales && (
        <FilterChips
          options={[{ value: undefined, label: t('prepaid.all') }, ...filterOptions]}
          value={filter}
          onChange={onChangeFilter}
        />
      )}
      <PagedList key={filterLabel} query={query} renderRow={renderRow} emptyState={emptyState} />
      {isSelling && <SaleSheet kind={kind} onClose={() => setIsSelling(false)} />}
    </Screen>
  );
}
