import { kidsCollection } from '../../../domain/family/kid';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useKids } from '../useFamily';

/**
 * First names by kid id, for a list of the whole family's entries. It includes removed kids, whose
 * entries remain. It is empty when `scopeKidId` is set, since one kid's list needs no names.
 */
export function useKidNames(scopeKidId: string | null): QueryResult<Map<string | null, string>> {
  const isFamilyScope = scopeKidId === null;
  const kidsQuery = combineQueries({
    activeKids: useKids(),
    removedKids: useCollection(
      isFamilyScope ? { collection: kidsCollection, where: [['status', '==', 'removed']] } : null,
    ),
  });

  return mapQuery(kidsQuery, ({ activeKids, removedKids }) => {
    const kids = isFamilyScope ? [...activeKids, ...removedKids] : [];
    return new Map(kids.map((kid) => [kid.id, kid.firstName]));
  });
}
