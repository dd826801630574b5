import { type Budget, budgetsCollection } from '../../../domain/vault/budget';
import type { QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';

export function useBudget(kidId: string): QueryResult<Budget | null> {
  return useDocument(budgetsCollection, kidId);
}
