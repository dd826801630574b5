import { type Payday, waitingPaydaysQuery } from '../../../domain/allowance/payday';
import { failedLoadsQuery } from '../../../domain/bank/queries';
import type { Transfer } from '../../../domain/bank/transfer';
import type { Purchase } from '../../../domain/cards/purchase';
import { buildUnresolvedDeclinesQuery } from '../../../domain/cards/queries';
import type { Chore } from '../../../domain/chores/chore';
import { submittedChoresQuery } from '../../../domain/chores/queries';
import type { StoredDocument } from '../../../domain/data/collection';
import type { CollectionQuery } from '../../../domain/data/query';
import { buildOpenRequestsQuery, type KidRequest } from '../../../domain/requests/request';
import { reachedGiftsQuery } from '../../../domain/savings/queries';
import type { Goal } from '../../../domain/vault/goal';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useTimeZone, useToday } from '../useClock';
import { useCollection } from '../useCollection';

const DEFAULT_ROW_COUNT = 1;
const CHORE_ROW_COUNT = 2;
const EXPANDED_LIMIT = 25;

interface Preview<Document> {
  documents: Document[];
  visibleDocuments: Document[];
}

export interface AttentionItems {
  chores: Preview<Chore>;
  requests: Preview<KidRequest>;
  declines: Preview<Purchase>;
  paydays: Preview<Payday>;
  failedLoads: Preview<Transfer>;
  gifts: Preview<Goal>;
}

function usePreview<Document extends StoredDocument>(
  query: CollectionQuery<Document>,
  isExpanded: boolean,
  rowCount: number = DEFAULT_ROW_COUNT,
): QueryResult<Preview<Document>> {
  // The extra document shows whether more exist.
  const limit = isExpanded ? (query.limit ?? EXPANDED_LIMIT) : rowCount + 1;
  return mapQuery(useCollection({ ...query, limit }), (documents) => ({
    documents,
    visibleDocuments: isExpanded ? documents : documents.slice(0, rowCount),
  }));
}

/** The records that await a parent. Until `isExpanded`, it reads only a few of each kind. */
export function useAttentionItems(isExpanded: boolean): QueryResult<AttentionItems> {
  const today = useToday();
  const timeZone = useTimeZone();
  return combineQueries({
    chores: usePreview(submittedChoresQuery, isExpanded, CHORE_ROW_COUNT),
    requests: usePreview(buildOpenRequestsQuery(today, timeZone), isExpanded),
    declines: usePreview(buildUnresolvedDeclinesQuery(today), isExpanded),
    paydays: usePreview(waitingPaydaysQuery, isExpanded),
    failedLoads: usePreview(failedLoadsQuery, isExpanded),
    gifts: usePreview(reachedGiftsQuery, isExpanded),
  });
}
