import type { SpendingState } from '../../../domain/cards/decision';
import { createDefaultLimits, limitsCollection } from '../../../domain/cards/limits';
import type { Kid } from '../../../domain/family/kid';
import { mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useDocument } from '../useDocument';

/** The input of the card decision, as the server builds it for `kid`. */
export function useSpendingState(kid: Kid): QueryResult<SpendingState> {
  const today = useToday();
  return mapQuery(useDocument(limitsCollection, kid.id), (limits) => ({
    kid,
    today,
    limits: limits ?? createDefaultLimits(kid.id),
  }));
}
