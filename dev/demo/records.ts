import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../domain/data/collection';
import type { CollectionQuery } from '../../domain/data/query';
import { type Kid, kidsCollection } from '../../domain/family/kid';
import { readFamily } from '../../functions/src/core/commit';
import { fetchQuerySnapshot } from '../../functions/src/core/queries';
import type { SignedInMember } from '../SignedInMember';
import type { StepContext } from './HistoryStep';

export async function fetchRecords<Document extends StoredDocument>(
  { driver, parent }: StepContext,
  query: CollectionQuery<Document>,
): Promise<Document[]> {
  const { firestore } = driver.sandbox.runtime;
  const snapshot = await fetchQuerySnapshot(firestore, parent.familyId, query);
  return snapshot.docs.map((document) => query.collection.schema.parse(document.data()));
}

export async function fetchKid(
  { driver }: StepContext,
  { familyId, memberId }: SignedInMember,
): Promise<Kid> {
  const reader = await readFamily(driver.sandbox.runtime, familyId, [[kidsCollection, memberId]]);
  return reader.require(kidsCollection, memberId);
}

/** For the documents that the app writes directly, such as a budget. They have no command. */
export async function saveClientDocuments<Document extends StoredDocument>(
  { driver, parent }: StepContext,
  collection: Collection<Document>,
  documents: readonly NoInfer<Document>[],
): Promise<void> {
  const { firestore } = driver.sandbox.runtime;
  const reference = firestore.collection(getCollectionPath(parent.familyId, collection));
  const batch = firestore.batch();
  for (const document of documents) batch.set(reference.doc(document.id), document);
  await batch.commit();
}
