import { skipToken } from '@reduxjs/toolkit/query/react';
import { useContext, useState } from 'react';
import type { StoredDocument } from '../../domain/data/collection';
import { IsTabHiddenContext } from '../context/IsTabHiddenContext';
import type { ListenTarget } from '../services/watchDocuments';
import { documentsApi, getTargetKey, restartListener } from '../store/documentsApi';
import { useAppDispatch } from '../store/store';
import type { QueryResult } from './queryResult';

const NO_DOCUMENTS: never[] = [];

const ERROR_MESSAGES = {
  denied: "This isn't available on your account.",
  failed: 'Something went wrong on our side. Try again in a moment.',
};

interface Snapshot<Document> {
  /** Identifies the target regardless of its `limit`. */
  queryKey: string | null;
  limit: number | undefined;
  documents: Document[] | undefined;
}

/** Keeps the last defined `documents` for as long as `target` changes only its `limit`. */
function useLastSnapshot<Document extends StoredDocument>(
  target: ListenTarget<Document> | null,
  documents: Document[] | undefined,
): Snapshot<Document> {
  const queryKey = target && getTargetKey({ ...target, limit: undefined });
  const snapshot = { queryKey, limit: target?.limit, documents };
  const [lastSnapshot, setLastSnapshot] = useState(snapshot);

  const hasNewDocuments = documents !== undefined && documents !== lastSnapshot.documents;
  if (queryKey === lastSnapshot.queryKey && !hasNewDocuments) return lastSnapshot;
  setLastSnapshot(snapshot);
  return snapshot;
}

/**
 * The base of `useCollection` and `useDocument`. A null `target` gives no documents.
 * In a hidden tab it unsubscribes, and keeps its last documents until new ones arrive.
 */
export function useListener<Document extends StoredDocument>(
  target: ListenTarget<Document> | null,
): QueryResult<Document[]> {
  const dispatch = useAppDispatch();
  const { currentData } = documentsApi.useWatchDocumentsQuery(target ?? skipToken, {
    skip: useContext(IsTabHiddenContext),
  });

  // The endpoint is not generic, but it parsed these documents with `target.schema`.
  const documents = (currentData?.documents ?? undefined) as Document[] | undefined;
  const snapshot = useLastSnapshot(target, target ? documents : NO_DOCUMENTS);
  const hasLoaded = snapshot.documents !== undefined && snapshot.limit === target?.limit;
  const error = currentData?.error ? ERROR_MESSAGES[currentData.error] : null;
  return {
    data: snapshot.documents,
    error,
    isLoading: !hasLoaded && error === null,
    retry: () => {
      if (target) dispatch(restartListener(target));
    },
  };
}
