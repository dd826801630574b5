import { allowancesCollection } from '../../../domain/allowance/allowance';
import type { ParsedCommandInput } from '../../../domain/commands';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { getUnallocatedPercent } from '../../../domain/savings/giving';
import {
  buildGoalsQuery,
  calculateGoalProgress,
  type Goal,
  goalsCollection,
  MAX_GOALS_PER_KID,
} from '../../../domain/vault/goal';
import { defineCommand } from '../core/command';
import { CommandError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import { changeGoalSavings, listGoalDocuments, loadUnassignedCents, requireKidGoal } from './goals';

type GoalInput = ParsedCommandInput<'saveGoal'>;

async function createGoal(
  transaction: FamilyTransaction,
  { kidId, name, targetCents }: GoalInput,
): Promise<Goal> {
  const goals = await transaction.query(buildGoalsQuery(kidId));
  if (goals.length >= MAX_GOALS_PER_KID) {
    throw createStateError(`A kid can have up to ${MAX_GOALS_PER_KID} goals. Delete one first`);
  }
  return transaction.set(goalsCollection, {
    id: generateId(),
    kidId,
    name,
    icon: 'star',
    targetCents,
    savedCents: 0,
    done: false,
    isGift: false,
    allowancePercent: 0,
    donatedCents: 0,
    createdAt: transaction.now,
  });
}

async function assertShareIsAvailable(
  transaction: FamilyTransaction,
  { id, kidId }: Goal,
  allowancePercent: number,
): Promise<void> {
  const [allowance, goals] = await Promise.all([
    transaction.get(allowancesCollection, kidId),
    transaction.query(buildGoalsQuery(kidId)),
  ]);
  const otherGoals = goals.filter((goal) => goal.id !== id);
  const availablePercent = getUnallocatedPercent(allowance?.vaultPercent ?? 0, otherGoals);
  if (allowancePercent > availablePercent) {
    const message = `Only ${availablePercent}% of the allowance is left after saving and other gifts`;
    throw createStateError(message, { field: 'allowancePercent' });
  }
}

export const saveGoal = defineCommand('saveGoal', {
  roles: ['parent', 'kid'],
  prefetch: ({ kidId }) => [buildGoalsQuery(kidId)],
  async execute(transaction, input, { session }) {
    const { kidId, goalId, name, targetCents } = input;
    const goal = goalId
      ? await requireKidGoal(transaction, kidId, goalId)
      : await createGoal(transaction, input);

    const isGift = input.isGift ?? goal.isGift;
    if (isGift && !goal.isGift && session.role === 'kid') {
      throw new CommandError('permission-denied', 'Ask a parent to make this goal a gift');
    }
    const allowancePercent = isGift ? (input.allowancePercent ?? goal.allowancePercent) : 0;
    if (allowancePercent > goal.allowancePercent) {
      await assertShareIsAvailable(transaction, goal, allowancePercent);
      transaction.update(kidsCollection, kidId, { mayHaveGiftShares: true });
    }

    transaction.update(goalsCollection, goal.id, {
      ...calculateGoalProgress(goal.savedCents, targetCents),
      name,
      targetCents,
      icon: input.icon ?? goal.icon,
      isGift,
      allowancePercent,
    });
    return { goalId: goal.id };
  },
});

export const assignToGoal = defineCommand('assignToGoal', {
  roles: ['parent', 'kid'],
  prefetch: ({ kidId }) => [buildGoalsQuery(kidId)],
  async execute(transaction, { kidId, goalId, amountCents }) {
    const goal = await requireKidGoal(transaction, kidId, goalId);
    const unassignedCents = await loadUnassignedCents(transaction, kidId);
    if (amountCents > unassignedCents) {
      const message = `Only ${formatCents(unassignedCents)} in the vault is not in a goal yet`;
      throw createStateError(message, { field: 'amountCents' });
    }
    await changeGoalSavings(transaction, goal, amountCents);
  },
});

/** The goal's savings stay in the vault, unassigned. */
export const deleteGoal = defineCommand('deleteGoal', {
  roles: ['parent', 'kid'],
  prefetch: listGoalDocuments,
  async execute(transaction, { kidId, goalId }) {
    await requireKidGoal(transaction, kidId, goalId);
    transaction.delete(goalsCollection, goalId);
  },
});
