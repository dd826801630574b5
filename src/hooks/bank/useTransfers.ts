import { pendingLoadsQuery, transferHistoryQuery } from '../../../domain/bank/queries';
import {
  pendingTransfersQuery,
  type Transfer,
  transfersCollection,
} from '../../../domain/bank/transfer';
import type { QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useDocument } from '../useDocument';
import { type PagedResult, usePagedCollection } from '../usePagedCollection';

export function useTransfer(transferId: string): QueryResult<Transfer | null> {
  return useDocument(transfersCollection, transferId);
}

export function useTransferHistory(): PagedResult<Transfer> {
  return usePagedCollection((limit) => ({ ...transferHistoryQuery, limit }));
}

export function usePendingTransfers(): QueryResult<Transfer[]> {
  return useCollection(pendingTransfersQuery);
}

/** Oldest first. */
export function usePendingLoads(): QueryResult<Transfer[]> {
  return useCollection(pendingLoadsQuery);
}
