import { kidsCollection } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { buildGoalsQuery, type Goal } from '../../../domain/vault/goal';
import { notifyMember } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { recordVaultMove } from '../savings/plans';
import { changeGoalSavings, listGoalDocuments, loadUnassignedCents, requireKidGoal } from './goals';

function assertGoalBalanceCovers(goal: Goal, amountCents: Cents): void {
  if (amountCents > goal.savedCents) {
    const message = `There is only ${formatCents(goal.savedCents)} saved for ${goal.name}`;
    throw createStateError(message, { field: 'amountCents' });
  }
}

async function assertGoalsFitInVault(transaction: FamilyTransaction, kidId: string): Promise<void> {
  if ((await loadUnassignedCents(transaction, kidId)) < 0) {
    const message = 'Some of that money is saved for a goal. Pick which goal to take it from';
    throw createStateError(message, { field: 'goalId' });
  }
}

export const moveVault = defineCommand('moveVault', {
  roles: ['parent', 'kid'],
  prefetch: (input) =>
    input.direction === 'out' ? [buildGoalsQuery(input.kidId)] : listGoalDocuments(input),
  async execute(transaction, { kidId, direction, amountCents, goalId }, { session }) {
    const goal = goalId ? await requireKidGoal(transaction, kidId, goalId) : undefined;
    const entry = await postEntry(transaction, {
      kind: `vault_${direction}`,
      kidId,
      amountCents,
      sourceId: goal?.id,
      description: goal?.name,
    });
    const changeCents = direction === 'in' ? amountCents : -amountCents;
    await recordVaultMove(transaction, kidId, changeCents);

    if (goal) {
      if (direction === 'out') assertGoalBalanceCovers(goal, amountCents);
      await changeGoalSavings(transaction, goal, changeCents);
    } else if (direction === 'out') {
      await assertGoalsFitInVault(transaction, kidId);
    }

    if (session.role === 'parent') {
      const preposition = direction === 'in' ? 'into' : 'out of';
      notifyMember(transaction, kidId, {
        title: `${formatCents(amountCents)} moved ${preposition} your vault`,
        body: 'A parent moved it. The money is still yours.',
        refType: 'ledger',
        refId: entry.id,
      });
    }
  },
});

/** Moves the whole vault, goals included, to spend. */
export async function emptyVault(transaction: FamilyTransaction, kidId: string): Promise<void> {
  const { vaultCents } = await transaction.require(kidsCollection, kidId);
  if (vaultCents === 0) return;
  for (const goal of await transaction.query(buildGoalsQuery(kidId))) {
    await changeGoalSavings(transaction, goal, -goal.savedCents);
  }
  await postEntry(transaction, { kind: 'vault_out', kidId, amountCents: vaultCents });
  await recordVaultMove(transaction, kidId, -vaultCents);
}
