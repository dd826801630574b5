import { formatCents } from '../../../domain/money/cents';
import {
  buildGoalsQuery,
  calculateGoalProgress,
  goalsCollection,
  MAX_GOALS_PER_KID,
} from '../../../domain/vault/goal';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import { generateId } from '../core/hashing';
import { changeGoalSavings, listGoalDocuments, loadUnassignedCents, requireKidGoal } from './goals';

export const saveGoal = defineCommand('saveGoal', {
  roles: ['parent', 'kid'],
  prefetch: listGoalDocuments,
  async execute(transaction, { kidId, goalId, name, targetCents, icon }) {
    if (goalId) {
      const goal = await requireKidGoal(transaction, kidId, goalId);
      const progress = calculateGoalProgress(goal.savedCents, targetCents);
      transaction.update(goalsCollection, goalId, {
        ...progress,
        name,
        targetCents,
        icon: icon ?? goal.icon,
      });
      return { goalId };
    }

    const goals = await transaction.query(buildGoalsQuery(kidId));
    if (goals.length >= MAX_GOALS_PER_KID) {
      throw createStateError(`A kid can have up to ${MAX_GOALS_PER_KID} goals. Delete one first`);
    }
    const goal = transaction.set(goalsCollection, {
      id: generateId(),
      kidId,
      name,
      icon: icon ?? 'star',
      targetCents,
      savedCents: 0,
      done: false,
      createdAt: transaction.now,
    });
    return { goalId: goal.id };
  },
});

export const assignToGoal = defineCommand('assignToGoal', {
  roles: ['parent', 'kid'],
  prefetch: listGoalDocuments,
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
