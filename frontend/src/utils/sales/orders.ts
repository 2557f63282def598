import Big from 'big.js';

import type {
  LineResponse,
  Module,
  OrderDetail,
  OrderKind,
  OrderSummary,
  Tender,
} from '../../api/generated';
import { i18n } from '../../i18n';
import { formatMoney } from '../money';

export const MONEY_TENDERS = ['cash', 'terminal', 'transfer'] as const satisfies Tender[];

export type MoneyTender = (typeof MONEY_TENDERS)[number];
type PrepaidTender = Exclude<Tender, MoneyTender>;

export const orderKindModules: Record<OrderKind, Module> = {
  appointment: 'appointments',
  program: 'programs',
  ticket: 'tickets',
};

export function isPrepaidTender(tender: Tender | null): tender is PrepaidTender {
  return tender === 'program' || tender === 'ticket';
}

/** True for an order that was paid with money and has no invoice, or only void ones. */
export function isInvoiceMissing({ status, tender, invoices }: OrderDetail): boolean {
  return (
    status === 'paid' &&
    !isPrepaidTender(tender) &&
    invoices.every(({ voided_at }) => voided_at !== null)
  );
}

export function formatLineName({
  name,
  quantity,
}: Pick<LineResponse, 'name' | 'quantity'>): string {
  return quantity === 1 ? name : i18n.t('sales.lineWithQuantity', { name, quantity });
}

export function formatDeduction(amount: string, currency: string, keepsDecimals = false): string {
  return formatMoney(Big(amount).eq(0) ? amount : `-${amount}`, currency, keepsDecimals);
}

/** A redemption takes no money, so it reads as the one use that it cost. */
export function formatOrderCost({ tender, total }: OrderSummary, currency: string): string {
  return isPrepaidTender(tender) ? i18n.t(`sales.oneUse.${tender}`) : formatMoney(total, currency);
}

export function formatOrderStatus({ status, tender, total, refunded_total }: OrderSummary): string {
  const isPartial =
    status === 'refunded' && !isPrepaidTender(tender) && Big(refunded_total).lt(total);
  return i18n.t(isPartial ? 'sales.partlyRefunded' : `sales.statuses.${status}`);
}

export function formatDiscountLabel(percent: string | null): string {
  return percent === null
    ? i18n.t('sales.discount.title')
    : i18n.t('sales.discount.withPercent', { percent: Big(percent).toFixed() });
}
