import { type Family, familySchema } from '../../domain/family/family';
import { getCollectionPath } from '../../domain/data/collection';
import { activeKidsQuery, type Kid, kidsCollection } from '../../domain/family/kid';
import { hasFamilyAccess, type Parent, parentsCollection } from '../../domain/family/parent';
import { useSession } from '../context/SessionContext';
import { selectCachedBalances } from '../store/balancesSlice';
import { useAppSelector } from '../store/store';
import { mapQuery, type QueryResult } from './queryResult';
import { useDocument } from './useDocument';
import { useListener } from './useListener';

// The listeners behind the balance cache. Screens use the hooks in useFamily.ts instead.

/** True for a parent whom the rules admit. The cached parent lets a restart skip one round trip. */
function useCanReadFamily(): boolean {
  const cachedParent = useAppSelector((state) => selectCachedBalances(state)?.parent);
  const parent = useLiveParent().data ?? cachedParent;
  return parent ? hasFamilyAccess(parent) : false;
}

export function useLiveFamily(): QueryResult<Family | null> {
  const { familyId } = useSession();
  const target = { collectionPath: 'families', documentId: familyId, schema: familySchema };
  const result = useListener(useCanReadFamily() ? target : null);
  return mapQuery(result, (families) => families[0] ?? null);
}

export function useLiveKids(): QueryResult<Kid[]> {
  const session = useSession();
  const { where, orderBy } = activeKidsQuery;
  const canReadKids = useCanReadFamily() || session.role === 'kid';
  const target = {
    collectionPath: getCollectionPath(session.familyId, kidsCollection),
    schema: kidsCollection.schema,
    ...(session.role === 'kid' ? { documentId: session.kidId } : { where, orderBy }),
  };
  return useListener(canReadKids ? target : null);
}

export function useLiveParent(): QueryResult<Parent | null> {
  const { role, memberId } = useSession();
  return useDocument(parentsCollection, role === 'parent' ? memberId : null);
}
