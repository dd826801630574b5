import { type Cents, CENTS_PER_DOLLAR } from '../money/cents';
import { MAX_LOAD_CENTS, MIN_LOAD_CENTS } from './transfer';

const FIRST_LOAD_CENTS = 5000;

function clampToLoadLimits(amountCents: Cents): Cents {
  return Math.min(Math.max(amountCents, MIN_LOAD_CENTS), MAX_LOAD_CENTS);
}

/** Returns `requiredCents` clamped to the limits of one load, or else the family's usual amount. */
export function suggestLoadCents(usualLoadCents: Cents | null, requiredCents?: Cents): Cents {
  if (requiredCents === undefined) return usualLoadCents ?? FIRST_LOAD_CENTS;
  return clampToLoadLimits(requiredCents);
}

/** Rounds `requiredCents` up to whole dollars, clamped to the limits of one load. */
export function roundUpToLoadCents(requiredCents: Cents): Cents {
  return clampToLoadLimits(Math.ceil(requiredCents / CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR);
}
