import { type Cents, CENTS_PER_DOLLAR } from '../money/cents';

/** The change from `clearedCents` up to the next dollar, or zero when `spendCents` cannot cover it. */
export function calculateRoundUp(clearedCents: Cents, spendCents: Cents): Cents {
  const changeCents = (CENTS_PER_DOLLAR - (clearedCents % CENTS_PER_DOLLAR)) % CENTS_PER_DOLLAR;
  return changeCents <= spendCents ? changeCents : 0;
}
