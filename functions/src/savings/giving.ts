import type { Payday } from '../../../domain/allowance/payday';
import { kidsCollection } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { listGiftShares, sumGiftShares } from '../../../domain/savings/giving';
import { buildGoalsQuery, goalsCollection } from '../../../domain/vault/goal';
import { notifyMember } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { changeGoalSavings, listGoalDocuments, requireKidGoal } from '../vault/goals';

/** Moves each gift goal's share of a paid allowance from spend into that goal. Returns the total. */
export async function payGiftShares(
  transaction: FamilyTransaction,
  payday: Payday,
): Promise<Cents> {
  const { id: kidId, mayHaveGiftShares } = await transaction.require(kidsCollection, payday.kidId);
  if (!mayHaveGiftShares) return 0;

  const shares = listGiftShares(await transaction.query(buildGoalsQuery(kidId)), payday);
  for (const { goal, amountCents } of shares) {
    await postEntry(transaction, {
      kind: 'vault_in',
      trigger: 'giving_split',
      kidId,
      amountCents,
      sourceId: goal.id,
      description: goal.name,
    });
    await changeGoalSavings(transaction, goal, amountCents);
  }
  return sumGiftShares(shares);
}

/** The goal stays and starts again from zero, with the same share of the allowance. */
export const confirmGift = defineCommand('confirmGift', {
  roles: ['parent'],
  prefetch: listGoalDocuments,
  async execute(transaction, { kidId, goalId }) {
    const goal = await requireKidGoal(transaction, kidId, goalId);
    if (!goal.isGift) throw createStateError('This goal is not a gift');
    if (!goal.done) throw createStateError('This gift was already confirmed, or is not ready yet');

    const amountCents = goal.savedCents;
    await postEntry(transaction, {
      kind: 'donation',
      kidId,
      amountCents,
      sourceId: goalId,
      description: goal.name,
    });
    await changeGoalSavings(transaction, goal, -amountCents);
    transaction.update(goalsCollection, goalId, { donatedCents: goal.donatedCents + amountCents });
    notifyMember(transaction, kidId, {
      title: `You gave ${formatCents(amountCents)}. Thank you!`,
      body: `A parent will pass it on to ${goal.name}. Your goal starts again for your next gift.`,
      refType: 'goal',
      refId: goalId,
    });
  },
});
