import Big from 'big.js';

import { amountSchema } from './pricing';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatMoney } from '../money';

/** Returns undefined while `openingFloat` is not an amount. */
export function calculateExpectedCash(
  openingFloat: string,
  cashRevenue: string,
): string | undefined {
  return amountSchema.safeParse(openingFloat).success
    ? Big(openingFloat).plus(cashRevenue).toFixed()
    : undefined;
}

/** Returns undefined while `countedCash` is not an amount. */
export function calculateVariance(countedCash: string, expectedCash: string): string | undefined {
  return amountSchema.safeParse(countedCash).success
    ? Big(countedCash).minus(expectedCash).toFixed()
    : undefined;
}

export function describeVariance(
  variance: string,
  currency: string,
): { label: string; tone: Tone } {
  const amount = Big(variance);
  if (amount.eq(0)) {
    return { label: i18n.t('cashReconciliation.variance.zero'), tone: 'success' };
  }
  const params = { amount: formatMoney(amount.abs().toFixed(), currency) };
  return amount.lt(0)
    ? { label: i18n.t('cashReconciliation.variance.negative', params), tone: 'error' }
    : { label: i18n.t('cashReconciliation.variance.positive', params), tone: 'warning' };
}
