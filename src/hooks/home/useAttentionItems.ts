import { useMemo } from 'react';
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

interface PreviewSize {
  rowCount: number;
  /** Exceeds `rowCount`, so that the result shows whether more documents exist. */
  limit: number;
}

const DEFAULT_PREVIEW_SIZE: PreviewSize = { rowCount: 1, limit: 2 };
// The higher limit lets "Approve all" include chores that have no row.
const CHORE_PREVIEW_SIZE: PreviewSize = { rowCount: 2, limit: 10 };
const EXPANDED_LIMIT = 25;

interface Preview<Document> {
  documents: Document[];
  visibleDocuments: Document[];
  /** True when the query filled its limit, so that `documents` may be incomplete. */
  isTruncated: boolean;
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
  size: PreviewSize = DEFAULT_PREVIEW_SIZE,
): QueryResult<Preview<Document>> {
  const limit = isExpanded ? (query.limit ?? EXPANDED_LIMIT) : size.limit;
  return mapQuery(useCollection({ ...query, limit }), (documents) => ({
    documents,
    visibleDocuments: isExpanded ? documents : documents.slice(0, size.rowCount),
    isTruncated: documents.length === limit,
  }));
}

/** The records that await a parent. Until `isExpanded`, it reads only a few of each kind. */
export function useAttentionItems(isExpanded: boolean): QueryResult<AttentionItems> {
  const today = useToday();
  const timeZone = useTimeZone();
  // Finding the day's first instant takes several Intl calls, too many for every render.
  const requestsQuery = useMemo(() => buildOpenRequestsQuery(today, timeZone), [today, timeZone]);
  return combineQueries({
    chores: usePreview(submittedChoresQuery, isExpanded, CHORE_PREVIEW_SIZE),
    requests: usePreview(requestsQuery, isExpanded),
    declines: usePreview(buildUnresolvedDeclinesQuery(today), isExpanded),
    paydays: usePreview(waitingPaydaysQuery, isExpanded),
    failedLoads: usePreview(failedLoadsQuery, isExpanded),
    gifts: usePreview(reachedGiftsQuery, isExpanded),
  });
}
