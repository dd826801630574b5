import type { Payday } from '../../../domain/allowance/payday';
import { buildRecentPaydaysQuery } from '../../../domain/allowance/queries';
import { type PagedResult, usePagedCollection } from '../usePagedCollection';

const PAGE_SIZE = 8;

export function usePaydayHistory(kidId: string): PagedResult<Payday> {
  return usePagedCollection((limit) => buildRecentPaydaysQuery(kidId, limit), PAGE_SIZE);
}
