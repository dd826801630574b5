import { buildPendingPurchasesQuery } from '../../../domain/cards/purchase';
import { buildKidChoresQuery } from '../../../domain/chores/chore';
import { ERASED_DOB, kidsCollection } from '../../../domain/family/kid';
import { type KidRemovalBlocker, listKidRemovalBlockers } from '../../../domain/family/leaving';
import { lessonProgressCollection } from '../../../domain/lessons/progress';
import { buildGoalsQuery } from '../../../domain/vault/goal';
import { endKidAllowance } from '../allowance/allowances';
import { cancelKidCards } from '../cards/cardState';
import { dismissKidDeclines } from '../cards/declineCommands';
import { endKidChores } from '../chores/series';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { deleteKidMilestones } from '../milestones/settings';
import { deleteKidMerchantHistories } from '../repeatingCharges/deleteKidMerchantHistories';
import { cancelKidRequests } from '../requests/openRequests';
import { endKidSavings } from '../savings/plans';
import { deleteKidGoalsAndBudget } from '../vault/goals';
import { emptyVault } from '../vault/vaultMoves';
import { revokeMemberAccess } from './revokeMemberAccess';

const BLOCKER_MESSAGES: Record<KidRemovalBlocker, string> = {
  pending_purchases: 'Wait for pending card purchases to finish first',
  submitted_chores: 'Approve or reject the submitted chores first',
  kid_balance: "Return this kid's money to the family balance first",
};

/** Ends the kid's cards, schedules and devices. The kid document must already be loaded. */
export async function deactivateKid(transaction: FamilyTransaction, kidId: string): Promise<void> {
  await cancelKidCards(transaction, kidId);
  await dismissKidDeclines(transaction, kidId);
  await cancelKidRequests(transaction, kidId);
  await deleteKidMerchantHistories(transaction, kidId);
  await endKidChores(transaction, kidId);
  await endKidAllowance(transaction, kidId);
  endKidSavings(transaction, kidId);
  deleteKidMilestones(transaction, kidId);
  await deleteKidGoalsAndBudget(transaction, kidId);
  await revokeMemberAccess(transaction, kidId);
  transaction.delete(lessonProgressCollection, kidId);
  transaction.update(kidsCollection, kidId, {
    status: 'removed',
    dob: ERASED_DOB,
    shippingAddress: null,
    parentNamesById: {},
    deviceLinked: false,
    pairingExpiresAt: null,
  });
  transaction.updateFamily({ kidCount: transaction.family.kidCount - 1 });
}

export const returnKidFunds = defineCommand('returnKidFunds', {
  roles: ['parent'],
  prefetch: ({ kidId }) => [buildGoalsQuery(kidId)],
  async execute(transaction, { kidId }) {
    await emptyVault(transaction, kidId);
    const { spendCents } = await transaction.require(kidsCollection, kidId);
    if (spendCents > 0)
      await postEntry(transaction, { kind: 'from_kid', kidId, amountCents: spendCents });
  },
});

export const removeKid = defineCommand('removeKid', {
  roles: ['parent'],
  providers: ['cardIssuer'],
  async execute(transaction, { kidId }) {
    const pendingPurchases = await transaction.query(buildPendingPurchasesQuery(kidId));
    const submittedChores = await transaction.query(buildKidChoresQuery(kidId, ['submitted']));
    const [blocker] = listKidRemovalBlockers({
      kid: await transaction.require(kidsCollection, kidId),
      pendingPurchaseCount: pendingPurchases.length,
      submittedChoreCount: submittedChores.length,
    });
    if (blocker) throw createStateError(BLOCKER_MESSAGES[blocker]);
    await deactivateKid(transaction, kidId);
  },
});
