import type { SpendingState } from '../../../domain/cards/decision';
import { createDefaultLimits, limitsCollection } from '../../../domain/cards/limits';
import type { Kid } from '../../../domain/family/kid';
import { mapQuery, type QueryResult } from '../queryResult';
import { useNow, useToday } from '../useClock';
import { useDocument } from '../useDocument';

/** The input of the card decision, as the server builds it for `kid`. */
export function useSpendingState(kid: Kid): QueryResult<SpendingState> {
  const today = useToday();
  const now = useNow();
  return mapQuery(useDocument(limitsCollection, kid.id), (limits) => ({
    kid,
    today,
    now,
    limits: limits ?? createDefaultLimits(kid.id),
  }));
}
