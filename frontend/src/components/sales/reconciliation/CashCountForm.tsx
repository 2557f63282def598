import { useTranslation } from 'react-i18next';

import { BusinessDayTotals } from './BusinessDayTotals';
import { ReconciliationSection } from './ReconciliationSection';
import type { BusinessDay } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { useCashCountForm } from '../../../hooks/sales/useCashCountForm';
import { formatMoney } from '../../../utils/money';
import { describeVariance } from '../../../utils/sales/cashReconciliation';
import { formatDate } from '../../../utils/time';
import { FormScreen, MoneyField, TextField } from '../../form';
import { Grid, ListRow, RowGroup, type ScreenProps, Section, StatusPill } from '../../ui';

interface CashCountFormProps extends Pick<ScreenProps, 'header' | 'query'> {
  day: BusinessDay;
  onSaved(): Promise<void>;
}

export function CashCountForm({ day, onSaved, ...screenProps }: CashCountFormProps) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const { control, submission, expectedCash, variance } = useCashCountForm(day, onSaved);
  const hasVariance = Boolean(variance) && variance !== '0';

  return (
    <FormScreen
      {...screenProps}
      submission={submission}
      submitLabel={t('cashReconciliation.submit', { date: formatDate(day.business_date, 'short') })}
    >
      <BusinessDayTotals day={day} />
      <Section title={t('cashReconciliation.drawer')}>
        <Grid columnCount={2}>
          <MoneyField
            control={control}
            name="opening_float"
            label={t('cashReconciliation.openingFloat')}
            hint={t('cashReconciliation.openingFloatHint')}
            currency={currency}
          />
          <MoneyField
            control={control}
            name="counted_cash"
            label={t('cashReconciliation.countedCash')}
            hint={t('cashReconciliation.countedCashHint')}
            currency={currency}
          />
        </Grid>
        <RowGroup>
          <ListRow
            title={t('cashReconciliation.expectedCash')}
            subtitle={t('cashReconciliation.expectedCashHint')}
            trailing={variance ? <StatusPill {...describeVariance(variance, currency)} /> : null}
            value={expectedCash && formatMoney(expectedCash, currency)}
          />
        </RowGroup>
        <TextField
          control={control}
          name="note"
          label={t('cashReconciliation.note')}
          placeholder={t(
            hasVariance ? 'cashReconciliation.varianceNotePlaceholder' : 'common.optional',
          )}
        />
      </Section>
      <ReconciliationSection
        title={t('cashReconciliation.earlierCounts')}
        reconciliations={day.reconciliations}
      />
    </FormScreen>
  );
}
