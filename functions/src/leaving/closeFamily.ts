import { activeBankAccountsQuery } from '../../../domain/bank/bankAccount';
import { pendingTransfersQuery } from '../../../domain/bank/transfer';
import { addHours } from '../../../domain/calendar/timeZones';
import { pendingPurchasesQuery } from '../../../domain/cards/purchase';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import {
  CLOSURE_RETENTION_DAYS,
  type ClosingBlocker,
  listClosingBlockers,
} from '../../../domain/family/leaving';
import { parentsCollection } from '../../../domain/family/parent';
import { verifyOwnPin } from '../auth/verifyPin';
import { bankTokensCollection } from '../bank/bankTokens';
import { defineCommand } from '../core/command';
import { createFieldError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { closuresCollection } from './closures';
import { CLOSED_FAMILY_FIELDS, eraseFamilyTask } from './eraseFamily';
import { deactivateKid } from './kidRemoval';
import { revokeMemberAccess } from './revokeMemberAccess';

const BLOCKER_MESSAGES: Record<ClosingBlocker, string> = {
  pending_purchases: 'Wait for pending card purchases to finish first',
  kid_balance: "Return your kids' money to the family balance first",
  overdraft: 'Load money to cover what is owed first',
  family_balance: 'Send the family balance to your bank first',
  pending_transfers: 'Wait for pending bank transfers to finish first',
};

const ANONYMIZED_KID_FIELDS: Partial<Kid> = { firstName: 'Kid', consent: null };

async function assertFamilyCanClose(transaction: FamilyTransaction, kids: Kid[]): Promise<void> {
  const pendingPurchases = await transaction.query(pendingPurchasesQuery);
  const pendingTransfers = await transaction.query(pendingTransfersQuery);
  const [blocker] = listClosingBlockers({
    familyBalanceCents: transaction.family.familyBalanceCents,
    kids,
    pendingPurchaseCount: pendingPurchases.length,
    pendingTransferCount: pendingTransfers.length,
  });
  if (blocker) throw createStateError(BLOCKER_MESSAGES[blocker]);
}

/** Keeps the owner's e-mail address and the default account's token, both with an expiry. */
async function retainContactDetails(transaction: FamilyTransaction): Promise<void> {
  const { ownerParentId } = transaction.family;
  const { email, kycStatus } = await transaction.require(parentsCollection, ownerParentId);
  // Without an identity there was never a card or a transfer, so no late money can arrive.
  if (kycStatus === null) return;

  const deleteAt = addHours(transaction.now, CLOSURE_RETENTION_DAYS * 24);
  const bankAccounts = await transaction.query(activeBankAccountsQuery);
  const usableAccounts = bankAccounts.filter((account) => !account.needsRelink);
  const retainedAccount =
    usableAccounts.find((account) => account.isDefault) ?? usableAccounts.at(-1);
  const bankAccountId = retainedAccount?.id ?? null;

  transaction.set(closuresCollection, { id: transaction.familyId, email, bankAccountId, deleteAt });
  for (const { id } of await transaction.query({ collection: bankTokensCollection })) {
    if (id === bankAccountId) transaction.update(bankTokensCollection, id, { deleteAt });
    else transaction.delete(bankTokensCollection, id);
  }
}

export const closeFamily = defineCommand('closeFamily', {
  roles: ['owner'],
  allowsUnverified: true,
  providers: ['cardIssuer'],
  async prepare(context, { pin }) {
    const { kycStatus } = await context.reader.require(parentsCollection, context.session.memberId);
    // The PIN is chosen with the identity, and the family is empty until then.
    if (kycStatus === null) return;
    if (pin === undefined) throw createFieldError('pin', 'Enter the 4-digit PIN');
    await verifyOwnPin(context, pin);
  },
  async execute(transaction) {
    const kids = await transaction.query({ collection: kidsCollection });
    const parents = await transaction.query({ collection: parentsCollection });
    await assertFamilyCanClose(transaction, kids);
    await retainContactDetails(transaction);

    for (const kid of kids) {
      if (kid.status === 'active') await deactivateKid(transaction, kid.id);
      transaction.update(kidsCollection, kid.id, ANONYMIZED_KID_FIELDS);
    }
    for (const parent of parents) await revokeMemberAccess(transaction, parent.id);
    transaction.updateFamily(CLOSED_FAMILY_FIELDS);

    const memberIds = [...parents, ...kids].map((member) => member.id);
    transaction.enqueue(eraseFamilyTask, { familyId: transaction.familyId, memberIds });
  },
});
