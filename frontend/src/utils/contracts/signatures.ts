import { z } from 'zod/v3';

import type { ContractSummary, Signature } from '../../api/generated';
import { formatDateTime } from '../time';

/** Accepts any output of the pad. The server checks the image and gives the reason for a refusal. */
export const signatureSchema = z.custom<Signature | null>();

export function formatSigningTime({ signed_at }: ContractSummary, timezone: string): string {
  return formatDateTime(signed_at, timezone, 'dayMonthYear');
}
