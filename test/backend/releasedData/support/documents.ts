import { Timestamp } from 'firebase-admin/firestore';

/** Returns every document in and under `parent` as `{ path, data }`, in path order. */
export async function exportDocuments(parent) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      documents.push({ path: snapshot.ref.path, data: snapshot.data() });
      if (collection.path === 'families') documents.push(...(await exportDocuments(snapshot.ref)));
    }
  }
  return documents;
}

export async function importDocuments(firestore, documents) {
  const batch = firestore.batch();
  for (const { path, data } of documents) batch.create(firestore.doc(path), data);
  await batch.commit();
}

/** JSON Lines: one `[path, data]` per line, with a timestamp as `{ "$timestamp": <ISO instant> }`. */
export function serializeDocuments(documents) {
  const encodeValue = (_key, value) =>
    value instanceof Timestamp ? { $timestamp: value.toDate().toISOString() } : value;
  return documents
    .map(({ path, data }) => `${JSON.stringify([path, data], encodeValue)}\n`)
    .join('');
}

export function parseDocuments(text) {
  const decodeValue = (_key, value) =>
    value?.$timestamp ? Timestamp.fromDate(new Date(value.$timestamp)) : value;
  return text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line, decodeValue))
    .map(([path, data]) => ({ path, data }));
}
