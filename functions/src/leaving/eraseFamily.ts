import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { transfersCollection } from '../../../domain/bank/transfer';
import { cardsCollection } from '../../../domain/cards/card';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { getCollectionPath, getFamilyPath } from '../../../domain/data/collection';
import type { Family } from '../../../domain/family/family';
import { kidsCollection } from '../../../domain/family/kid';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { accountsCollection } from '../auth/accounts';
import { bankTokensCollection } from '../bank/bankTokens';
import { defineTask } from '../core/outbox';
import { idempotencyRecordsCollection } from '../core/idempotency';
import { paginateQuery } from '../core/pagination';
import { checkpointsCollection } from '../reconciliation/checkpoints';
import { reconciliationRequestsCollection } from '../reconciliation/schedule';
import { closuresCollection } from './closures';

export const CLOSED_FAMILY_FIELDS: Partial<Family> = {
  status: 'closed',
  name: 'Closed family',
  parentIds: [],
  parentNamesById: {},
  autoTopUp: null,
};

// An allowlist, so that a collection added later is erased by default. Late events need these.
const RETAINED_COLLECTION_NAMES = [
  ledgerCollection,
  kidsCollection,
  cardsCollection,
  purchasesCollection,
  transfersCollection,
  idempotencyRecordsCollection,
  closuresCollection,
  bankTokensCollection,
  checkpointsCollection,
  reconciliationRequestsCollection,
].map((collection) => collection.name);

/** Chore titles and goal names are free text, so they can contain names. */
async function eraseLedgerDescriptions(firestore: Firestore, familyId: string): Promise<void> {
  const describedEntriesQuery = firestore
    .collection(getCollectionPath(familyId, ledgerCollection))
    .orderBy('description');
  for await (const page of paginateQuery(describedEntriesQuery)) {
    const batch = firestore.batch();
    for (const entry of page) batch.update(entry.ref, { description: FieldValue.delete() });
    await batch.commit();
  }
}

export const eraseFamilyTask = defineTask({
  name: 'eraseFamily',
  payloadSchema: z.object({ familyId: z.string(), memberIds: z.array(z.string()) }),
  isInline: true,
  async run({ firestore, auth }, { familyId, memberIds }) {
    const accounts = await firestore
      .collection(accountsCollection.name)
      .where('familyId', '==', familyId)
      .get();
    for (const account of accounts.docs) await account.ref.delete();

    for (const collection of await firestore.doc(getFamilyPath(familyId)).listCollections()) {
      if (!RETAINED_COLLECTION_NAMES.includes(collection.id))
        await firestore.recursiveDelete(collection);
    }
    await eraseLedgerDescriptions(firestore, familyId);
    await auth.deleteUsers(memberIds);
  },
});

/** Not inline, so that `acceptInvitation` returns the new token before the old device is unlinked. */
export const eraseUnusedFamilyTask = defineTask({
  ...eraseFamilyTask,
  name: 'eraseUnusedFamily',
  isInline: false,
});
