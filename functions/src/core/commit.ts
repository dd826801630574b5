import type { Timestamp } from 'firebase-admin/firestore';
import type { Session } from '../../../domain/auth/session';
import { getCollectionPath, getFamilyPath } from '../../../domain/data/collection';
import { FAMILY_SCHEMA_VERSION, familySchema } from '../../../domain/family/family';
import { createNotFoundError } from './errors';
import { FamilyTransaction, type TransactionOrigin } from './FamilyTransaction';
import { diffFields } from './firestoreData';
import { runInlineEntries } from './outbox';
import { partitionTargets, type PrefetchTarget } from './prefetch';
import { fetchQuerySnapshot } from './queries';
import { awaitConditionalWrite, ConflictError, retryOnConflict } from './retryOnConflict';
import { getNow, type Runtime } from './runtime';

export interface CommitOptions extends TransactionOrigin {
  familyId: string;
  /** Documents and queries to read in the same round trip as the family. */
  prefetch?: readonly PrefetchTarget[];
  /** How long to keep retrying on conflict. */
  timeoutMs?: number;
}

async function beginTransaction(
  runtime: Runtime,
  { familyId, prefetch = [], refId, session }: CommitOptions,
): Promise<{ transaction: FamilyTransaction; lastUpdateTime: Timestamp }> {
  const { firestore } = runtime;
  const { keys, queries } = partitionTargets(prefetch);
  // A failed query is ignored here, because the handler repeats it if it needs the result.
  const [documentsRead, ...queryReads] = await Promise.allSettled([
    firestore.getAll(
      firestore.doc(getFamilyPath(familyId)),
      ...keys.map(([collection, id]) =>
        firestore.collection(getCollectionPath(familyId, collection)).doc(id),
      ),
    ),
    ...queries.map((query) => fetchQuerySnapshot(firestore, familyId, query)),
  ]);
  if (documentsRead.status === 'rejected') throw documentsRead.reason;
  const [familySnapshot, ...documentSnapshots] = documentsRead.value;
  if (!familySnapshot?.updateTime) throw createNotFoundError();

  const lastUpdateTime = familySnapshot.updateTime;
  const family = familySchema.parse(familySnapshot.data());
  if (family.schemaVersion > FAMILY_SCHEMA_VERSION) {
    // Parsing drops unknown fields, so an older deployment would erase them on its next write.
    throw new Error(`Family ${familyId} has unsupported schemaVersion ${family.schemaVersion}`);
  }
  const transaction = new FamilyTransaction(firestore, family, { refId, session }, getNow(runtime));
  transaction.cacheDocuments(keys, documentSnapshots);
  queries.forEach((query, index) => {
    const read = queryReads[index];
    if (read?.status !== 'fulfilled') return;
    // A result from before the family's last commit may be stale, yet would pass the precondition.
    if (read.value.readTime >= lastUpdateTime) transaction.cacheQuery(query, read.value);
  });
  return { transaction, lastUpdateTime };
}

async function runCommitHooks(
  { features }: Runtime,
  transaction: FamilyTransaction,
): Promise<void> {
  const { familyBalanceCents, ledgerSequence } = transaction.initialFamily;
  if (transaction.family.familyBalanceCents !== familyBalanceCents) {
    for (const feature of features) await feature.onFamilyBalanceChange?.(transaction);
  }
  if (transaction.family.ledgerSequence !== ledgerSequence) {
    for (const feature of features) feature.onLedgerChange?.(transaction);
  }
  for (const feature of features) feature.beforeCommit?.(transaction);
}

/** An attempt that overlaps another commit can read from both sides of it, and reject wrongly. */
async function assertFamilyUnchanged(
  { firestore }: Runtime,
  familyId: string,
  lastUpdateTime: Timestamp,
): Promise<void> {
  const { updateTime } = await firestore.doc(getFamilyPath(familyId)).get();
  if (!updateTime?.isEqual(lastUpdateTime)) throw new ConflictError();
}

async function writeTransaction(
  { firestore }: Runtime,
  transaction: FamilyTransaction,
  lastUpdateTime: Timestamp,
): Promise<void> {
  const { family, initialFamily } = transaction;
  const writes = transaction.listWrites();
  if (writes.length === 0 && family === initialFamily) return;

  const batch = firestore.batch();
  batch.update(
    firestore.doc(getFamilyPath(family.id)),
    diffFields(initialFamily, { ...family, version: family.version + 1 }),
    { lastUpdateTime },
  );
  for (const write of writes) write(batch, firestore);
  await awaitConditionalWrite(batch.commit());
}

/**
 * Runs `change` and writes what it staged as one batch, on condition that no other commit has
 * touched the family since it was read. On conflict `change` runs again, so it must have no side
 * effects outside the transaction.
 */
export async function commitFamilyChange<Result>(
  runtime: Runtime,
  options: CommitOptions,
  change: (transaction: FamilyTransaction) => Promise<Result>,
): Promise<Result> {
  const committed = await retryOnConflict(async () => {
    const { transaction, lastUpdateTime } = await beginTransaction(runtime, options);
    const result = await change(transaction).catch(async (error: unknown) => {
      await assertFamilyUnchanged(runtime, options.familyId, lastUpdateTime);
      throw error;
    });
    await runCommitHooks(runtime, transaction);
    await writeTransaction(runtime, transaction, lastUpdateTime);
    return { result, outboxEntries: transaction.outboxEntries };
  }, options.timeoutMs);

  await runInlineEntries(runtime, committed.outboxEntries);
  return committed.result;
}

export type FamilyReader = Pick<
  FamilyTransaction,
  'familyId' | 'family' | 'now' | 'today' | 'get' | 'require' | 'query'
>;

/** Opens a read-only view of a family, for work outside a commit. */
export async function readFamily(
  runtime: Runtime,
  familyId: string,
  prefetch?: readonly PrefetchTarget[],
  session?: Session,
): Promise<FamilyReader> {
  const options = { familyId, prefetch, session, refId: 'read' };
  const { transaction } = await beginTransaction(runtime, options);
  return transaction;
}
