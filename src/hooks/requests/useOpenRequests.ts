import {
  buildLatestPendingRequestsQuery,
  isRequestOpen,
  type KidRequest,
} from '../../../domain/requests/request';
import { mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

export function useOpenRequests(kidId: string): QueryResult<KidRequest[]> {
  const today = useToday();
  return mapQuery(useCollection(buildLatestPendingRequestsQuery(kidId)), (requests) =>
    requests.filter((request) => isRequestOpen(request, today)),
  );
}
