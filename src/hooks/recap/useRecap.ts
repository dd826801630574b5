import { latestRecapQuery, type Recap, recapsCollection } from '../../../domain/recap/recap';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useDocument } from '../useDocument';

/** Without `recapId`, the latest recap. `data` is null when there is none. */
export function useRecap(recapId: string | undefined): QueryResult<Recap | null> {
  const requestedRecap = useDocument(recapsCollection, recapId ?? null);
  const latestRecaps = useCollection(recapId ? null : latestRecapQuery);
  return recapId ? requestedRecap : mapQuery(latestRecaps, ([recap]) => recap ?? null);
}
