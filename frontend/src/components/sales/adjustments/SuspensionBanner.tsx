import { useTranslation } from 'react-i18next';

import type { BalanceSummary } from '../../../api/generated';
import { useToday } from '../../../hooks/useNow';
import { formatDateRange } from '../../../utils/dateRange';
import { getSuspensionRange } from '../../../utils/sales/suspensions';
import { shiftDate } from '../../../utils/time';
import { Banner } from '../../ui';

/** Names a suspension that is in progress or has not started. */
export function SuspensionBanner({ balance }: { balance: BalanceSummary }) {
  const { t } = useTranslation();
  const today = useToday();
  const range = getSuspensionRange(balance);

  if (!range || range.last_date < today || balance.state === 'used_up') {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="snow-outline"
      title={t('balanceAdjustment.suspension.notice', { dates: formatDateRange(range) })}
      message={t('balanceAdjustment.suspension.resumesOn', {
        date: shiftDate(range.last_date, { days: 1 }),
      })}
    />
  );
}
