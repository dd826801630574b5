import { kidsCollection } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { budgetsCollection } from '../../../domain/vault/budget';
import {
  buildGoalsQuery,
  calculateGoalProgress,
  getUnassignedCents,
  type Goal,
  goalsCollection,
} from '../../../domain/vault/goal';
import { notifyParents } from '../alerts/notify';
import { createNotFoundError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { DocumentKey } from '../core/prefetch';

export function listGoalDocuments({ goalId }: { goalId?: string }): DocumentKey[] {
  return goalId ? [[goalsCollection, goalId]] : [];
}

export async function requireKidGoal(
  transaction: FamilyTransaction,
  kidId: string,
  goalId: string,
): Promise<Goal> {
  const goal = await transaction.require(goalsCollection, goalId);
  if (goal.kidId !== kidId) throw createNotFoundError();
  return goal;
}

export async function loadUnassignedCents(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<Cents> {
  const kid = await transaction.require(kidsCollection, kidId);
  return getUnassignedCents(kid.vaultCents, await transaction.query(buildGoalsQuery(kidId)));
}

/** Changes the earmark only. The caller moves any money. */
export async function changeGoalSavings(
  transaction: FamilyTransaction,
  goal: Goal,
  changeCents: Cents,
): Promise<void> {
  const progress = calculateGoalProgress(goal.savedCents + changeCents, goal.targetCents);
  transaction.update(goalsCollection, goal.id, progress);
  if (goal.done || !progress.done) return;

  const kid = await transaction.require(kidsCollection, goal.kidId);
  notifyParents(transaction, {
    title: goal.isGift
      ? `${kid.firstName}'s gift is ready to confirm`
      : `${kid.firstName} reached a goal`,
    body: `${formatCents(goal.targetCents)} is saved for ${goal.name}.`,
    refType: 'goal',
    refId: goal.id,
  });
}

export async function deleteKidGoalsAndBudget(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  for (const goal of await transaction.query(buildGoalsQuery(kidId))) {
    transaction.delete(goalsCollection, goal.id);
  }
  transaction.delete(budgetsCollection, kidId);
}
