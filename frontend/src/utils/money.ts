import { i18n } from '../i18n';

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, hasDecimals: boolean): Intl.NumberFormat {
  const key = `${i18n.language} ${currency} ${hasDecimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(i18n.language, {
      style: 'currency',
      currency,
      minimumFractionDigits: hasDecimals ? undefined : 0,
    });
  formatters.set(key, formatter);
  return formatter;
}

export function hasFraction(amount: string): boolean {
  return !Number.isInteger(Number(amount));
}

/**
 * Formats a decimal string for display. The number is not used for arithmetic. `keepsDecimals`
 * gives a whole amount its decimals, to line it up with others.
 */
export function formatMoney(amount: string, currency: string, keepsDecimals = false): string {
  const formatter = getFormatter(currency, keepsDecimals || hasFraction(amount));
  return formatter.format(Number(amount)).replace('-', '−');
}
