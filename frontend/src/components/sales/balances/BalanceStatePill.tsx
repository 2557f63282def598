import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { BalanceState, BalanceSummary } from '../../../api/generated';
import { useToday } from '../../../hooks/useNow';
import type { Tone } from '../../../theme';
import { StatusPill } from '../../ui';

const stateTones: Record<BalanceState, Tone> = {
  active: 'success',
  expiring: 'warning',
  suspended: 'primary',
  used_up: 'neutral',
  expired: 'error',
};

export function BalanceStatePill({ balance: { state, expires_on } }: { balance: BalanceSummary }) {
  const { t } = useTranslation();
  const dayCount = differenceInCalendarDays(parseISO(expires_on), parseISO(useToday()));
  // A cached balance can have expired since it was loaded.
  const currentState = state !== 'used_up' && dayCount < 0 ? 'expired' : state;
  const label =
    currentState === 'expiring'
      ? t('prepaid.balance.expiresIn', { count: dayCount })
      : t(`prepaid.states.${currentState}`);
  return <StatusPill tone={stateTones[currentState]} label={label} />;
}
