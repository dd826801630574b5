import type { Cents } from '../money/cents';
import { MAX_LOAD_CENTS, MIN_LOAD_CENTS } from './transfer';

const FIRST_LOAD_CENTS = 5000;

/** Returns `requiredCents` clamped to the limits of one load, or else the family's usual amount. */
export function suggestLoadCents(lastLoadCents: Cents | null, requiredCents?: Cents): Cents {
  if (requiredCents === undefined) return lastLoadCents ?? FIRST_LOAD_CENTS;
  return Math.min(Math.max(requiredCents, MIN_LOAD_CENTS), MAX_LOAD_CENTS);
}
