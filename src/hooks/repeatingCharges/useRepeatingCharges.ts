import { buildPendingPurchasesQuery } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { buildRepeatingMerchantsQuery } from '../../../domain/repeatingCharges/merchantHistory';
import {
  listRepeatingCharges,
  type RepeatingCharge,
} from '../../../domain/repeatingCharges/repeatingCharge';
import { useSpendingState } from '../cards/useSpendingState';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

export function useRepeatingCharges(kid: Kid): QueryResult<RepeatingCharge[]> {
  const query = combineQueries({
    histories: useCollection(buildRepeatingMerchantsQuery(kid.id, useToday())),
    pendingPurchases: useCollection(buildPendingPurchasesQuery(kid.id)),
    state: useSpendingState(kid),
  });
  return mapQuery(query, ({ histories, pendingPurchases, state }) =>
    listRepeatingCharges(histories, pendingPurchases, state),
  );
}
