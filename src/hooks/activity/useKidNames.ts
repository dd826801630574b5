import { kidsCollection } from '../../../domain/family/kid';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

/**
 * First names by kid id, for a list of the whole family's entries. It includes removed kids, whose
 * entries remain. It is empty when `scopeKidId` is set, since one kid's list needs no names.
 */
export function useKidNames(scopeKidId: string | null): QueryResult<Map<string | null, string>> {
  const kidsQuery = useCollection(scopeKidId === null ? { collection: kidsCollection } : null);
  return mapQuery(kidsQuery, (kids) => new Map(kids.map((kid) => [kid.id, kid.firstName])));
}
