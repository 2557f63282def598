import { useTranslation } from 'react-i18next';

import type { CashReconciliationResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { formatMoney } from '../../../utils/money';
import { describeVariance } from '../../../utils/sales/cashReconciliation';
import { formatDateTime } from '../../../utils/time';
import { ListRow, RowGroup, Section, StatusPill, ValueRow } from '../../ui';

interface ReconciliationSectionProps {
  title: string;
  reconciliations: CashReconciliationResponse[];
}

/** One card for each stored count. Without any it renders nothing. */
export function ReconciliationSection({ title, reconciliations }: ReconciliationSectionProps) {
  const { t } = useTranslation();
  const { currency, timezone } = useBranch();

  if (reconciliations.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {reconciliations.map((row) => (
        <RowGroup key={row.id}>
          <ListRow
            title={t('cashReconciliation.reconciledBy', { name: row.actor_name })}
            subtitle={formatDateTime(row.created_at, timezone)}
            trailing={<StatusPill {...describeVariance(row.variance, currency)} />}
          />
          <ValueRow
            label={t('cashReconciliation.openingFloat')}
            value={formatMoney(row.opening_float, currency)}
          />
          <ValueRow
            label={t('cashReconciliation.expectedCash')}
            value={formatMoney(row.expected_cash, currency)}
          />
          <ValueRow
            label={t('cashReconciliation.countedCash')}
            value={formatMoney(row.counted_cash, currency)}
          />
          {row.note !== '' && <ValueRow label={t('cashReconciliation.note')} value={row.note} />}
        </RowGroup>
      ))}
    </Section>
  );
}
