/** Firestore's TTL policy needs a timestamp field, so a `deleteAt` instant is mirrored as `ttl`. */
export function toFirestoreData(document: object): Record<string, unknown> {
  const data: Record<string, unknown> = { ...document };
  if (typeof data.deleteAt === 'string') data.ttl = new Date(data.deleteAt);
  return data;
}
