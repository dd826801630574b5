import type { Allowance } from '../allowance/allowance';
import { calculatePercentOf, type Cents, splitEarnings, sumCents } from '../money/cents';
import { getRemainingGoalCents, type Goal } from '../vault/goal';

interface GiftShare {
  goal: Goal;
  amountCents: Cents;
}

/**
 * Splits one allowance among the gift goals, in order. The vault's share comes first, and no goal
 * takes more than it still needs.
 */
export function listGiftShares(
  goals: readonly Goal[],
  allowance: Pick<Allowance, 'amountCents' | 'vaultPercent'>,
): GiftShare[] {
  const shares: GiftShare[] = [];
  let availableCents = splitEarnings(allowance.amountCents, allowance.vaultPercent).spendCents;
  for (const goal of goals) {
    const amountCents = Math.min(
      calculatePercentOf(allowance.amountCents, goal.allowancePercent),
      getRemainingGoalCents(goal),
      availableCents,
    );
    availableCents -= amountCents;
    if (amountCents > 0) shares.push({ goal, amountCents });
  }
  return shares;
}

export function sumGiftShares(shares: readonly GiftShare[]): Cents {
  return sumCents(shares.map((share) => share.amountCents));
}

/** The percentage of the allowance that neither the vault nor any of `goals` takes. */
export function getUnallocatedPercent(vaultPercent: number, goals: readonly Goal[]): number {
  const givingPercent = goals.reduce((total, goal) => total + goal.allowancePercent, 0);
  return Math.max(0, 100 - vaultPercent - givingPercent);
}
