import { getActiveTopUp } from '../../../domain/bank/autoTopUp';
import type { Transfer } from '../../../domain/bank/transfer';
import { pendingPurchasesQuery, type Purchase } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { listClosingBlockers } from '../../../domain/family/leaving';
import type { Cents } from '../../../domain/money/cents';
import { usePendingTransfers } from '../bank/useTransfers';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useFamily, useKids } from '../useFamily';

export interface FamilyClosure {
  familyBalanceCents: Cents;
  isTopUpActive: boolean;
  kids: Kid[];
  pendingPurchases: Purchase[];
  pendingTransfers: Transfer[];
  canClose: boolean;
}

export function useFamilyClosure(): QueryResult<FamilyClosure> {
  const query = combineQueries({
    family: useFamily(),
    kids: useKids(),
    pendingPurchases: useCollection(pendingPurchasesQuery),
    pendingTransfers: usePendingTransfers(),
  });

  return mapQuery(query, ({ family, kids, pendingPurchases, pendingTransfers }) => {
    const { familyBalanceCents } = family;
    const blockers = listClosingBlockers({
      familyBalanceCents,
      kids,
      pendingPurchaseCount: pendingPurchases.length,
      pendingTransferCount: pendingTransfers.length,
    });
    return {
      familyBalanceCents,
      isTopUpActive: getActiveTopUp(family) !== null,
      kids,
      pendingPurchases,
      pendingTransfers,
      canClose: blockers.length === 0,
    };
  });
}
