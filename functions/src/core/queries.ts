import type { Firestore, Query, QuerySnapshot, WhereFilterOp } from 'firebase-admin/firestore';
import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../../domain/data/collection';
import type { CollectionQuery, QueryFilter } from '../../../domain/data/query';

/** A `CollectionQuery` without its document type, so that different queries fit in one list. */
export interface UntypedQuery {
  collection: Collection<StoredDocument>;
  where?: readonly (readonly [field: string, operator: WhereFilterOp, value: unknown])[];
  orderBy?: readonly [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

export function getQueryKey({ collection, where, orderBy, limit }: UntypedQuery): string {
  return JSON.stringify([collection.name, where, orderBy, limit]);
}

export function fetchQuerySnapshot(
  firestore: Firestore,
  familyId: string,
  { collection, where = [], orderBy, limit }: UntypedQuery,
): Promise<QuerySnapshot> {
  let query: Query = firestore.collection(getCollectionPath(familyId, collection));
  for (const [field, operator, value] of where) query = query.where(field, operator, value);
  if (orderBy) query = query.orderBy(...orderBy);
  if (limit !== undefined) query = query.limit(limit);
  return query.get();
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
