import { type Chore, choresCollection } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';
import { useKid } from '../useFamily';

/** `data` is null when the chore or its kid no longer exists. */
export function useChoreDetail(choreId: string): QueryResult<{ chore: Chore; kid: Kid } | null> {
  const choreQuery = useDocument(choresCollection, choreId);
  const kidQuery = useKid(choreQuery.data?.kidId ?? null);
  return mapQuery(combineQueries({ chore: choreQuery, kid: kidQuery }), ({ chore, kid }) =>
    chore && kid ? { chore, kid } : null,
  );
}
