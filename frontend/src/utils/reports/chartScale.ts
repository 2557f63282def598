const ROUND_FACTORS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round whole number that is at least `maxValue`, and at least 1. */
export function getAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 1)));
  const candidates = ROUND_FACTORS.map((factor) => Math.ceil(factor * magnitude));
  return Math.min(...candidates.filter((candidate) => candidate >= maxValue));
}
