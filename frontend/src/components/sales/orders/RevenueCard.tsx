import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFailure } from '../../../api/errors';
import { getRevenueTotalsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useToday } from '../../../hooks/useNow';
import { type DateRange, formatDateRange } from '../../../utils/dateRange';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { AppText, Banner, BlockSkeleton, HeroCard, Stack } from '../../ui';

/** The revenue of `range`, or of today. The list below it explains a failure that they share. */
export function RevenueCard({ range }: { range: DateRange | undefined }) {
  const { t } = useTranslation();
  const { path, currency } = useBranch();
  const today = useToday();
  const {
    data: totals,
    error,
    isLoading,
  } = useQuery(
    getRevenueTotalsOptions({ path, query: range ?? { first_date: today, last_date: today } }),
  );

  if (getFailure(error).code === 'period_too_long') {
    return (
      <Banner
        tone="neutral"
        title={t('sales.orders.revenueUnavailable')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (!totals) {
    return isLoading ? <BlockSkeleton heights={[130]} /> : null;
  }
  return (
    <HeroCard
      label={joinDetails(
        t('sales.orders.revenue'),
        range ? formatDateRange(range) : t('common.today'),
      )}
    >
      <Stack>
        <AppText variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totals.revenue, currency)}
        </AppText>
        <AppText color="onHeroVariant">
          {joinDetails(
            t('sales.orders.taken', { amount: formatMoney(totals.taken, currency) }),
            t('sales.refund.total', { amount: formatMoney(totals.refunded, currency) }),
          )}
        </AppText>
      </Stack>
    </HeroCard>
  );
}
