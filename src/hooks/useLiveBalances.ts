import { type Family, familySchema } from '../../domain/family/family';
import { getCollectionPath } from '../../domain/data/collection';
import { activeKidsQuery, type Kid, kidsCollection } from '../../domain/family/kid';
import { type Parent, parentsCollection } from '../../domain/family/parent';
import { useSession } from '../context/SessionContext';
import { mapQuery, type QueryResult } from './queryResult';
import { useDocument } from './useDocument';
import { useListener } from './useListener';

// The listeners behind the balance cache. Screens use the hooks in useFamily.ts instead.

export function useLiveFamily(): QueryResult<Family | null> {
  const { role, familyId } = useSession();
  const target = { collectionPath: 'families', documentId: familyId, schema: familySchema };
  const result = useListener(role === 'parent' ? target : null);
  return mapQuery(result, (families) => families[0] ?? null);
}

export function useLiveKids(): QueryResult<Kid[]> {
  const session = useSession();
  const { where, orderBy } = activeKidsQuery;
  return useListener({
    collectionPath: getCollectionPath(session.familyId, kidsCollection),
    schema: kidsCollection.schema,
    ...(session.role === 'kid' ? { documentId: session.kidId } : { where, orderBy }),
  });
}

export function useLiveParent(): QueryResult<Parent | null> {
  const { role, memberId } = useSession();
  return useDocument(parentsCollection, role === 'parent' ? memberId : null);
}
