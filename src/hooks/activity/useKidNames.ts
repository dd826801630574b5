import { kidsCollection } from '../../../domain/family/kid';
import type { LedgerEntry } from '../../../domain/ledger/entry';
import { useCollection } from '../useCollection';
import { useKids } from '../useFamily';

/**
 * First names by kid id, for a list of the whole family's `entries`. It is empty when `scopeKidId`
 * is set, since one kid's list needs no names. Removed kids are read only if an entry is theirs.
 */
export function useKidNames(
  scopeKidId: string | null,
  entries: readonly LedgerEntry[] = [],
): Map<string | null, string> {
  const isFamilyScope = scopeKidId === null;
  const { data: activeKids = [] } = useKids();
  const hasRemovedKid = entries.some(
    ({ kidId }) => kidId !== null && !activeKids.some(({ id }) => id === kidId),
  );
  const { data: removedKids = [] } = useCollection(
    isFamilyScope && hasRemovedKid
      ? { collection: kidsCollection, where: [['status', '==', 'removed']] }
      : null,
  );

  const kids = isFamilyScope ? [...activeKids, ...removedKids] : [];
  return new Map(kids.map((kid) => [kid.id, kid.firstName]));
}
