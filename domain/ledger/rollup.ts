import { z } from 'zod';
import { type Day, type Month, monthSchema } from '../calendar/days';
import type { Category } from '../cards/categories';
import { defineCollection } from '../data/collection';
import { type EntryKind, getBalanceChange, type LedgerEntry } from './entry';

/**
 * `net_*` is an account's signed change, `moved_*` a kind's gross cents, `spent_*` net spending, and
 * `saved_by_kid` the net of the kid's own vault moves.
 */
export type RollupCounter =
  | `net_${'family' | 'spend' | 'vault'}`
  | `moved_${EntryKind}`
  | `spent_${Category}`
  | 'saved_by_kid'
  | 'saved_by_round_up'
  | `count_${'purchase' | 'decline' | 'chore_approved' | 'chore_expired'}`;

export type RollupCounters = Partial<Record<RollupCounter, number>>;

/** One month of counters for a kid, or for the family balance when `kidId` is null. */
const rollupSchema = z.object({
  id: z.string(),
  kidId: z.string().nullable(),
  month: monthSchema,
  countersByDay: z.record(
    z.string(),
    z.record(z.string(), z.int()).transform((counters): RollupCounters => counters),
  ),
});
export type Rollup = z.infer<typeof rollupSchema>;

export const rollupsCollection = defineCollection('rollups', rollupSchema);

export function getRollupId(kidId: string | null, month: Month): string {
  return `${kidId ?? 'family'}_${month}`;
}

export function listDailyCounters(
  rollups: readonly Rollup[],
): [day: Day, counters: RollupCounters][] {
  return rollups.flatMap((rollup) => Object.entries(rollup.countersByDay));
}

export interface RollupIncrement {
  kidId: string | null;
  day: Day;
  counter: RollupCounter;
  amount: number;
}

export function listRollupIncrements(entry: LedgerEntry): RollupIncrement[] {
  const { kidId, day, kind, category, purchaseDay } = entry;
  const increments: RollupIncrement[] = [
    { kidId: null, day, counter: 'net_family', amount: getBalanceChange(entry, 'family') },
    { kidId, day, counter: 'net_spend', amount: getBalanceChange(entry, 'spend') },
    { kidId, day, counter: 'net_vault', amount: getBalanceChange(entry, 'vault') },
    { kidId, day, counter: `moved_${kind}`, amount: Math.abs(entry.amountCents) },
  ];
  if (kind === 'purchase' || kind === 'decline') {
    increments.push({ kidId, day, counter: `count_${kind}`, amount: 1 });
  }
  if (entry.actorId === kidId && !entry.trigger) {
    increments.push({
      kidId,
      day,
      counter: 'saved_by_kid',
      amount: getBalanceChange(entry, 'vault'),
    });
  }
  if (entry.trigger === 'round_up') {
    const amount = getBalanceChange(entry, 'vault');
    increments.push({ kidId, day, counter: 'saved_by_round_up', amount });
  }
  if (category && purchaseDay) {
    const amount = getBalanceChange(entry, 'merchant');
    increments.push({ kidId, day: purchaseDay, counter: `spent_${category}`, amount });
  }
  return increments.filter((increment) => increment.amount !== 0);
}
