import { i18n } from '../i18n';

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, isWholeAmount: boolean): Intl.NumberFormat {
  const key = `${i18n.language} ${currency} ${isWholeAmount}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(i18n.language, {
      style: 'currency',
      currency,
      minimumFractionDigits: isWholeAmount ? 0 : undefined,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Formats a decimal string for display. The number is not used for arithmetic. */
export function formatMoney(amount: string, currency: string): string {
  const value = Number(amount);
  return getFormatter(currency, Number.isInteger(value)).format(value).replace('-', '−');
}
