import type { ImportSummary } from '../../api/generated';
import { i18n } from '../../i18n';

export function hasAdditions(summary: ImportSummary): boolean {
  return summary.new_customer_count > 0 || summary.session_count > 0;
}

/** Returns text such as "3 customers and 20 sessions". */
export function describeAdditions({ new_customer_count, session_count }: ImportSummary): string {
  const customers = i18n.t('imports.customerCount', { count: new_customer_count });
  const sessions = i18n.t('imports.sessionCount', { count: session_count });
  if (session_count === 0) {
    return customers;
  }
  return new_customer_count === 0
    ? sessions
    : i18n.t('imports.customersAndSessions', { customers, sessions });
}
