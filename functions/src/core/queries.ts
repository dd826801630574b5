import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollectionPath, type StoredDocument } from '../../../domain/data/collection';
import type { CollectionQuery, QueryFilter } from '../../../domain/data/query';

export async function fetchQuery<Document extends StoredDocument>(
  firestore: Firestore,
  familyId: string,
  { collection, where = [], orderBy, limit }: CollectionQuery<Document>,
): Promise<Document[]> {
  let query: Query = firestore.collection(getCollectionPath(familyId, collection));
  for (const [field, operator, value] of where) query = query.where(field, operator, value);
  if (orderBy) query = query.orderBy(...orderBy);
  if (limit !== undefined) query = query.limit(limit);

  const snapshot = await query.get();
  return snapshot.docs.map((document) => collection.schema.parse(document.data()));
}

function matchesFilter<Document>(document: Document, filter: QueryFilter<Document>): boolean {
  const [field, operator, operand] = filter;
  const value = document[field];
  if (operator === 'in') return operand.includes(value);
  if (operator === '==') return value === operand;
  // As in Firestore, a range filter matches only values of the operand's type.
  if (typeof value !== typeof operand) return false;
  return operator === '<=' ? value <= operand : value >= operand;
}

/** Evaluates `query` over `documents` in memory. */
export function evaluateQuery<Document extends StoredDocument>(
  documents: readonly Document[],
  { where = [], orderBy, limit }: CollectionQuery<Document>,
): Document[] {
  const matches = documents.filter((document) =>
    where.every((filter) => matchesFilter(document, filter)),
  );
  if (orderBy) {
    const [field, direction] = orderBy;
    const sign = direction === 'asc' ? 1 : -1;
    matches.sort((first, second) => {
      if (first[field] === second[field]) return 0;
      return first[field] < second[field] ? -sign : sign;
    });
  }
  return matches.slice(0, limit);
}
