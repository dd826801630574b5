import type { Collection, StoredDocument } from '../../../domain/data/collection';
import { getQueryKey, type UntypedQuery } from './queries';

export type DocumentKey = readonly [collection: Collection<StoredDocument>, id: string];

/** A read to make ahead of its use, in the same round trip as others. It never changes a result. */
export type PrefetchTarget = DocumentKey | UntypedQuery;

/** Drops duplicate queries. */
export function partitionTargets(targets: readonly PrefetchTarget[]): {
  keys: DocumentKey[];
  queries: UntypedQuery[];
} {
  const keys: DocumentKey[] = [];
  const queriesByKey = new Map<string, UntypedQuery>();
  for (const target of targets) {
    if ('collection' in target) queriesByKey.set(getQueryKey(target), target);
    else keys.push(target);
  }
  return { keys, queries: [...queriesByKey.values()] };
}
