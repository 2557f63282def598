/** The server's arithmetic, repeated so that a total updates while the user types. */
import Big from 'big.js';

import type { DiscountRequest, ExtraLineRequest } from '../../api/generated';
import { zExtraLineRequest } from '../../api/generated/zod.gen';

export const amountSchema = zExtraLineRequest.shape.unit_price;

type PricedLine = Pick<ExtraLineRequest, 'unit_price' | 'quantity'>;

export interface Totals {
  subtotal: string;
  discount: string;
  /** 0 while the discount is above the subtotal. */
  total: string;
  isDiscountTooLarge: boolean;
}

/** False for text that is not an amount. */
export function isAmountAbove(text: string, limit: string): boolean {
  return amountSchema.safeParse(text).success && Big(text).gt(limit);
}

export function isPositiveAmount(text: string): boolean {
  return isAmountAbove(text, '0');
}

export function roundAmount(amount: Big | string, minorUnitDigits: number): string {
  return Big(amount).toFixed(minorUnitDigits, Big.roundHalfUp);
}

/** Drops a fraction of zeros, for the initial text of a field. */
export function trimAmount(amount: string): string {
  return amount.replace(/\.0+$/, '');
}

export function calculateLineAmount({ unit_price, quantity }: PricedLine): string {
  return Big(unit_price).times(quantity).toFixed();
}

export function calculateTotals(
  lines: PricedLine[],
  discount: DiscountRequest | null,
  minorUnitDigits: number,
): Totals {
  const subtotal = lines.reduce((sum, line) => sum.plus(calculateLineAmount(line)), Big(0));
  const discountAmount = roundAmount(
    discount?.kind === 'percent'
      ? subtotal.times(discount.value).div(100)
      : (discount?.value ?? '0'),
    minorUnitDigits,
  );
  const isDiscountTooLarge = subtotal.lt(discountAmount);
  return {
    subtotal: roundAmount(subtotal, minorUnitDigits),
    discount: discountAmount,
    total: roundAmount(isDiscountTooLarge ? '0' : subtotal.minus(discountAmount), minorUnitDigits),
    isDiscountTooLarge,
  };
}

/** Returns null unless `cashReceived` is an amount that covers `total`. */
export function calculateChange(cashReceived: string, total: string): string | null {
  const coversTotal = amountSchema.safeParse(cashReceived).success && Big(cashReceived).gte(total);
  return coversTotal ? Big(cashReceived).minus(total).toFixed() : null;
}
