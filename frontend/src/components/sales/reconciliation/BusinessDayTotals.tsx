import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessDay, TenderTotals } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { Tone } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { isPositiveAmount } from '../../../utils/sales/pricing';
import { joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { useUnpaidVisitsRow } from '../../home/useUnpaidVisitsRow';
import { AppText, Banner, HeroCard, ListRow, RowGroup, Stack, StatusPill } from '../../ui';

const statusTones = {
  open: 'neutral',
  reconciled: 'success',
  outdated: 'warning',
} satisfies Record<string, Tone>;

function getStatus({ is_reconciled, reconciliations }: BusinessDay): keyof typeof statusTones {
  if (reconciliations.length === 0) {
    return 'open';
  }
  return is_reconciled ? 'reconciled' : 'outdated';
}

/** A day's revenue by tender, and its unpaid visits. */
export function BusinessDayTotals({ day }: { day: BusinessDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, hasPermission } = useBranch();
  const unpaidVisitsRow = useUnpaidVisitsRow(day);
  const date = day.business_date;
  const status = getStatus(day);

  function renderTender({ tender, payment_count, refunded, revenue }: TenderTotals) {
    const stored = day.reconciliations[0]?.tender_totals.find((row) => row.tender === tender);
    const openOrders = () =>
      navigation.navigate('Orders', { tender, firstDate: date, lastDate: date });
    return (
      <ListRow
        key={tender}
        title={t(`sales.tenders.${tender}`)}
        subtitle={joinDetails(
          t('cashReconciliation.paymentCount', { count: payment_count }),
          isPositiveAmount(refunded) &&
            t('cashReconciliation.refunded', { amount: formatMoney(refunded, currency) }),
          stored &&
            stored.revenue !== revenue &&
            t('cashReconciliation.atReconciliation', {
              amount: formatMoney(stored.revenue, currency),
            }),
        )}
        value={formatMoney(revenue, currency)}
        onPress={hasPermission('orders_checkout') ? openOrders : undefined}
      />
    );
  }

  return (
    <>
      <HeroCard
        label={formatDate(date, 'long')}
        badge={
          <StatusPill tone={statusTones[status]} label={t(`cashReconciliation.status.${status}`)} />
        }
      >
        <Stack>
          <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(day.revenue, currency)}
          </AppText>
          <AppText color="onHeroVariant">{t('cashReconciliation.revenueHint')}</AppText>
        </Stack>
      </HeroCard>
      {status === 'outdated' && (
        <Banner
          tone="warning"
          title={t('cashReconciliation.outdatedTitle')}
          message={t('cashReconciliation.outdatedMessage')}
        />
      )}
      <RowGroup>{day.tender_totals.map(renderTender)}</RowGroup>
      <RowGroup>
        {unpaidVisitsRow && <ListRow {...unpaidVisitsRow} titleColor="warning" />}
      </RowGroup>
    </>
  );
}
