import { countDaysBetween, type Day, getDayInMonth, type Month } from '../calendar/days';
import { listDailyCounters, type Rollup } from '../ledger/rollup';
import { type Cents, sumCents } from '../money/cents';
import { getNextMonthStart } from './plan';

const MONTHS_PER_YEAR = 12;

/** A vault's latest balance, with the signed changes that led to it. */
export interface VaultHistory {
  balanceCents: Cents;
  changes: readonly { day: Day; amountCents: Cents }[];
}

export interface Interest {
  averageBalanceCents: Cents;
  interestCents: Cents;
}

export function buildVaultHistory(balanceCents: Cents, rollups: readonly Rollup[]): VaultHistory {
  const changes = listDailyCounters(rollups).map(([day, counters]) => ({
    day,
    amountCents: counters.net_vault ?? 0,
  }));
  return { balanceCents, changes };
}

/**
 * A twelfth of `interestPercent` of the average end-of-day balance in `month`, rounded down once.
 * `history` must include every change since the start of `month`.
 */
export function calculateInterest(
  history: VaultHistory,
  month: Month,
  interestPercent: number,
): Interest {
  const firstDay = getDayInMonth(month, 1);
  const dayCount = countDaysBetween(firstDay, getNextMonthStart(firstDay));

  // The latest balance includes each change, so subtract it for the days that ended before it.
  const excessCentDays = history.changes.map(({ day, amountCents }) => {
    const earlierDayCount = Math.min(Math.max(countDaysBetween(firstDay, day), 0), dayCount);
    return amountCents * earlierDayCount;
  });
  const centDays = history.balanceCents * dayCount - sumCents(excessCentDays);

  return {
    averageBalanceCents: Math.floor(centDays / dayCount),
    interestCents: Math.floor((centDays * interestPercent) / (dayCount * MONTHS_PER_YEAR * 100)),
  };
}
