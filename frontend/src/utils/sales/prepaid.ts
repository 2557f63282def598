import type {
  BalanceState,
  BalanceSummary,
  Module,
  Permission,
  PrepaidKind,
  ProductResponse,
} from '../../api/generated';
import { i18n } from '../../i18n';
import { formatList, joinDetails } from '../text';
import { formatDate } from '../time';

/** The module of each kind, and the permissions of which any one opens its screen. */
export const PREPAID_ACCESS: Record<PrepaidKind, { module: Module; permissions: Permission[] }> = {
  program: { module: 'programs', permissions: ['orders_sell', 'programs_edit'] },
  ticket: { module: 'tickets', permissions: ['orders_sell', 'programs_edit', 'tickets_transfer'] },
};

export const USABLE_STATES: BalanceState[] = ['active', 'expiring'];
export const OUTSTANDING_STATES: BalanceState[] = [...USABLE_STATES, 'suspended'];
export const ENDED_STATES: BalanceState[] = ['used_up', 'expired'];

export function isUsableBalance({ state }: BalanceSummary): boolean {
  return USABLE_STATES.includes(state);
}

export function formatUseCount(kind: PrepaidKind, count: number): string {
  return i18n.t(`prepaid.${kind}.useCount`, { count });
}

export function formatUsesLeft({
  uses_left,
  uses_total,
}: Pick<BalanceSummary, 'uses_left' | 'uses_total'>): string {
  return i18n.t('sales.usesLeftOfTotal', { left: uses_left, total: uses_total });
}

export function formatValidity({ state, expires_on }: BalanceSummary): string {
  const date = formatDate(expires_on, 'dayMonthYear');
  return i18n.t(state === 'expired' ? 'prepaid.balance.expiredOn' : 'prepaid.balance.validUntil', {
    date,
  });
}

/** An empty `serviceNames` means every service. */
export function formatCoveredServices(serviceNames: string[]): string {
  return formatList(serviceNames) || i18n.t('prepaid.allServices');
}

export function formatProductTerms({
  kind,
  use_count,
  validity_days,
  service_names,
}: ProductResponse): string {
  return joinDetails(
    formatUseCount(kind, use_count),
    i18n.t('prepaid.products.dayCount', { count: validity_days }),
    formatCoveredServices(service_names),
  );
}
