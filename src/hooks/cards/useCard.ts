import { type Card, cardsCollection } from '../../../domain/cards/card';
import type { QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';

export function useCard(cardId: string): QueryResult<Card | null> {
  return useDocument(cardsCollection, cardId);
}
