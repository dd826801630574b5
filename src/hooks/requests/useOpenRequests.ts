import { buildKidOpenRequestsQuery, type KidRequest } from '../../../domain/requests/request';
import type { QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

export function useOpenRequests(kidId: string): QueryResult<KidRequest[]> {
  return useCollection(buildKidOpenRequestsQuery(kidId, useToday()));
}
