import { buildPendingPurchasesQuery, type Purchase } from '../../../domain/cards/purchase';
import { buildKidChoresQuery, type Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { listKidRemovalBlockers } from '../../../domain/family/leaving';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useActiveKid } from '../useFamily';

export interface KidRemoval {
  kid: Kid;
  pendingPurchases: Purchase[];
  submittedChores: Chore[];
  canRemove: boolean;
}

/** `data` is null when `kidId` is not an active kid. */
export function useKidRemoval(kidId: string): QueryResult<KidRemoval | null> {
  const query = combineQueries({
    kid: useActiveKid(kidId),
    pendingPurchases: useCollection(buildPendingPurchasesQuery(kidId)),
    submittedChores: useCollection(buildKidChoresQuery(kidId, ['submitted'])),
  });

  return mapQuery(query, ({ kid, pendingPurchases, submittedChores }) => {
    if (!kid) return null;
    const blockers = listKidRemovalBlockers({
      kid,
      pendingPurchaseCount: pendingPurchases.length,
      submittedChoreCount: submittedChores.length,
    });
    return { kid, pendingPurchases, submittedChores, canRemove: blockers.length === 0 };
  });
}
