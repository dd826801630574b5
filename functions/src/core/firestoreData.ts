import { type DocumentData, FieldValue } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

/** Firestore's TTL policy needs a timestamp field, so a `deleteAt` instant is mirrored as `ttl`. */
export function toFirestoreData(document: object): Record<string, unknown> {
  const data: Record<string, unknown> = { ...document };
  if (typeof data.deleteAt === 'string') data.ttl = new Date(data.deleteAt);
  return data;
}

/** Returns the update of top-level fields that turns `storedData` into `nextData`. */
export function diffFields(storedData: DocumentData, nextData: DocumentData): DocumentData {
  const changes: DocumentData = {};
  for (const field of Object.keys({ ...storedData, ...nextData })) {
    if (isDeepStrictEqual(storedData[field], nextData[field])) continue;
    changes[field] = nextData[field] === undefined ? FieldValue.delete() : nextData[field];
  }
  return changes;
}
