import { type Category, categorySchema } from '../cards/categories';
import { listDailyCounters, type Rollup, type RollupCounter } from '../ledger/rollup';
import { type Cents, sumCents } from '../money/cents';
import type { Period } from './periods';

export interface CategorySpending {
  category: Category;
  /** Net of refunds, so a refund with no purchase can make it negative. */
  spentCents: Cents;
}

export interface PeriodTotals {
  /** Largest first, without the categories that net to zero. */
  categories: CategorySpending[];
  spentCents: Cents;
  /** The vault's net change. Giving a gift does not lower it. */
  savedCents: Cents;
  allowanceCents: Cents;
  choreRewardCents: Cents;
  /** Allowance, chore rewards, interest, the match and money from the family. */
  incomeCents: Cents;
  purchaseCount: number;
  declineCount: number;
  approvedChoreCount: number;
  /** Approved plus expired. A chore that is open or waiting for a parent is not counted. */
  finishedChoreCount: number;
}

export function calculateTotals(rollups: readonly Rollup[], period: Period): PeriodTotals {
  const dailyCounters = listDailyCounters(rollups)
    .filter(([day]) => day >= period.firstDay && day <= period.lastDay)
    .map(([, counters]) => counters);

  function sumCounter(counter: RollupCounter): number {
    return dailyCounters.reduce((total, counters) => total + (counters[counter] ?? 0), 0);
  }

  const categories = categorySchema.options
    .map((category) => ({ category, spentCents: sumCounter(`spent_${category}`) }))
    .filter(({ spentCents }) => spentCents !== 0)
    .sort((first, second) => second.spentCents - first.spentCents);
  const allowanceCents = sumCounter('moved_allowance');
  const choreRewardCents = sumCounter('moved_chore');
  const savingsRewardCents = sumCounter('moved_interest') + sumCounter('moved_match');
  const approvedChoreCount = sumCounter('count_chore_approved');

  return {
    categories,
    spentCents: sumCents(categories.map(({ spentCents }) => spentCents)),
    savedCents: sumCounter('net_vault') + sumCounter('moved_donation'),
    allowanceCents,
    choreRewardCents,
    incomeCents:
      allowanceCents + choreRewardCents + savingsRewardCents + sumCounter('moved_to_kid'),
    purchaseCount: sumCounter('count_purchase'),
    declineCount: sumCounter('count_decline'),
    approvedChoreCount,
    finishedChoreCount: approvedChoreCount + sumCounter('count_chore_expired'),
  };
}

/** Rounds to a whole percent. Null unless `part` is a share of a positive `whole`. */
export function calculateSharePercent(part: number, whole: number): number | null {
  if (whole <= 0 || part < 0 || part > whole) return null;
  return Math.round((part * 100) / whole);
}

export function calculateCompletionPercent(totals: PeriodTotals): number | null {
  return calculateSharePercent(totals.approvedChoreCount, totals.finishedChoreCount);
}

/** Keeps the first `maxNamedCount` named categories, and adds the rest to a final "other". */
export function mergeMinorCategories(
  categories: readonly CategorySpending[],
  maxNamedCount: number,
): CategorySpending[] {
  const namedCategories = categories
    .filter(({ category }) => category !== 'other')
    .slice(0, maxNamedCount);
  const minorCategories = categories.filter((spending) => !namedCategories.includes(spending));
  const spentCents = sumCents(minorCategories.map((spending) => spending.spentCents));
  if (spentCents === 0) return namedCategories;
  return [...namedCategories, { category: 'other', spentCents }];
}
