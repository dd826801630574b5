import { z } from 'zod';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { type Cents, centsSchema, sumCents } from '../money/cents';

export const MAX_GOALS_PER_KID = 20;

export const goalIconSchema = z.enum(
  [
    'star',
    'toy',
    'game',
    'bike',
    'skateboard',
    'music',
    'phone',
    'book',
    'clothes',
    'pet',
    'trip',
    'gift',
  ],
  'Pick a picture',
);
export type GoalIcon = z.infer<typeof goalIconSchema>;

/** An earmark on vault money. A kid's goals never total more than the vault balance. */
const goalSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  name: z.string(),
  icon: goalIconSchema,
  targetCents: centsSchema,
  savedCents: centsSchema,
  done: z.boolean(),
  /** A gift to a cause. Once it is reached, a parent confirms it and donates the money. */
  isGift: z.boolean(),
  /** The share of each allowance that goes to this goal. Zero unless `isGift`. */
  allowancePercent: z.int(),
  /** The total of this goal's confirmed gifts. */
  donatedCents: centsSchema,
  createdAt: instantSchema,
});
export type Goal = z.infer<typeof goalSchema>;

export const goalsCollection = defineCollection('goals', goalSchema);

export function buildGoalsQuery(kidId: string): CollectionQuery<Goal> {
  return {
    collection: goalsCollection,
    where: [['kidId', '==', kidId]],
    orderBy: ['createdAt', 'asc'],
  };
}

/** Caps `savedCents` at `targetCents`. The excess stays in the vault, unassigned. */
export function calculateGoalProgress(
  savedCents: Cents,
  targetCents: Cents,
): Pick<Goal, 'savedCents' | 'done'> {
  return { savedCents: Math.min(savedCents, targetCents), done: savedCents >= targetCents };
}

export function getRemainingGoalCents(goal: Goal): Cents {
  return goal.targetCents - goal.savedCents;
}

export function getUnassignedCents(vaultCents: Cents, goals: readonly Goal[]): Cents {
  return vaultCents - sumCents(goals.map((goal) => goal.savedCents));
}
