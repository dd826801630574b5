import { type Allowance, allowancesCollection } from '../../../domain/allowance/allowance';
import type { QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';

/** `data` is null when the kid has no allowance or `kidId` is null. */
export function useAllowance(kidId: string | null): QueryResult<Allowance | null> {
  return useDocument(allowancesCollection, kidId);
}
