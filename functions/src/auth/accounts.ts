import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { DEFAULT_TIME_ZONE, type Instant } from '../../../domain/calendar/timeZones';
import {
  defineCollection,
  getCollectionPath,
  getFamilyPath,
} from '../../../domain/data/collection';
import { type Family, FAMILY_SCHEMA_VERSION } from '../../../domain/family/family';
import { type Parent, parentsCollection } from '../../../domain/family/parent';
import { EMPTY_FORECAST_INPUTS } from '../../../domain/forecast/inputs';
import { deriveId, generateId } from '../core/hashing';
import { getParentId } from '../core/recordIds';
import { awaitConditionalWrite, retryOnConflict } from '../core/retryOnConflict';
import { getNow, type Runtime } from '../core/runtime';

/** Maps an e-mail address, by its hash, to a parent. */
const accountSchema = z.object({ id: z.string(), familyId: z.string(), parentId: z.string() });
type Account = z.infer<typeof accountSchema>;

export const accountsCollection = defineCollection('accounts', accountSchema);

export function getAccountReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection(accountsCollection.name).doc(deriveId(email));
}

function buildFamily({ familyId, parentId }: Account, now: Instant): Family {
  return {
    id: familyId,
    schemaVersion: FAMILY_SCHEMA_VERSION,
    version: 0,
    status: 'active',
    name: 'Your family',
    ownerParentId: parentId,
    parentIds: [parentId],
    parentNamesById: {},
    parentSequence: 1,
    timeZone: DEFAULT_TIME_ZONE,
    kidCount: 0,
    familyBalanceCents: 0,
    overdraftCause: null,
    ledgerSequence: 0,
    usualLoadCents: null,
    autoTopUp: null,
    topUpUsage: null,
    forecastInputs: EMPTY_FORECAST_INPUTS,
    lastAlertedPayday: null,
    createdAt: now,
  };
}

export function buildParent(fields: Pick<Parent, 'id' | 'familyId' | 'email' | 'isOwner'>): Parent {
  return {
    ...fields,
    authUserId: fields.id,
    phone: null,
    legalName: null,
    dob: null,
    address: null,
    kycStatus: null,
    issuerCardholderRef: null,
  };
}

/** Creates the account, its family and its parent in one batch if `email` has no account yet. */
export function findOrCreateAccount(
  runtime: Runtime,
  email: string,
): Promise<{ account: Account; isNew: boolean }> {
  const { firestore } = runtime;
  const accountReference = getAccountReference(firestore, email);

  return retryOnConflict(async () => {
    const snapshot = await accountReference.get();
    if (snapshot.exists) return { account: accountSchema.parse(snapshot.data()), isNew: false };

    const familyId = generateId();
    const account = { id: accountReference.id, familyId, parentId: getParentId(familyId, 1) };
    const owner = buildParent({ id: account.parentId, familyId, email, isOwner: true });
    const parentsPath = getCollectionPath(familyId, parentsCollection);
    const batch = firestore
      .batch()
      .create(accountReference, account)
      .create(firestore.doc(getFamilyPath(familyId)), buildFamily(account, getNow(runtime)))
      .create(firestore.collection(parentsPath).doc(owner.id), owner);
    await awaitConditionalWrite(batch.commit());
    return { account, isNew: true };
  });
}
