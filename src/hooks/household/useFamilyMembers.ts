import type { Family } from '../../../domain/family/family';
import { type Parent, parentsCollection } from '../../../domain/family/parent';
import {
  type Invitation,
  invitationsCollection,
  MAX_PARENT_COUNT,
} from '../../../domain/household/invitation';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useFamily } from '../useFamily';

interface FamilyMembers {
  family: Family;
  /** The owner comes first. */
  parents: Parent[];
  sentInvitation: Invitation | undefined;
  canInvite: boolean;
}

export function useFamilyMembers(): QueryResult<FamilyMembers> {
  const query = combineQueries({
    family: useFamily(),
    parents: useCollection({ collection: parentsCollection, orderBy: ['isOwner', 'desc'] }),
    invitations: useCollection({ collection: invitationsCollection, limit: 1 }),
  });
  return mapQuery(query, ({ family, parents, invitations: [sentInvitation] }) => ({
    family,
    parents,
    sentInvitation,
    canInvite: parents.length < MAX_PARENT_COUNT && !sentInvitation,
  }));
}
