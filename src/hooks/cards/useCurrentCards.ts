import { buildCurrentCardsQuery, type Card } from '../../../domain/cards/card';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

/** The kid's cards that are not cancelled, the virtual one first. */
export function useCurrentCards(kidId: string): QueryResult<Card[]> {
  return mapQuery(useCollection(buildCurrentCardsQuery(kidId)), (cards) => [
    ...cards.filter((card) => card.type === 'virtual'),
    ...cards.filter((card) => card.type === 'physical'),
  ]);
}
