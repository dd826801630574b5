import { type DeclineFix, getDeclineFix } from '../../../domain/cards/declineFix';
import type { Purchase } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { mapQuery, type QueryResult } from '../queryResult';
import { useSpendingState } from './useSpendingState';

/** What `fixDecline` would change. `data` is null when the cause has already been removed. */
export function useDeclineFix({ decline }: Purchase, kid: Kid): QueryResult<DeclineFix | null> {
  return mapQuery(useSpendingState(kid), (state) => {
    const fix = decline && getDeclineFix(decline, state);
    return fix?.type === 'unlock' && !kid.cardLocked ? null : fix;
  });
}
