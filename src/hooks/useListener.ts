import { skipToken } from '@reduxjs/toolkit/query/react';
import type { StoredDocument } from '../../domain/data/collection';
import type { ListenTarget } from '../services/watchDocuments';
import { documentsApi, restartListener } from '../store/documentsApi';
import { useAppDispatch } from '../store/store';
import type { QueryResult } from './queryResult';

const NO_DOCUMENTS: never[] = [];

const ERROR_MESSAGES = {
  denied: "This isn't available on your account.",
  failed: 'Something went wrong on our side. Try again in a moment.',
};

/** The base of `useCollection` and `useDocument`. A null `target` gives no documents. */
export function useListener<Document extends StoredDocument>(
  target: ListenTarget<Document> | null,
): QueryResult<Document[]> {
  const dispatch = useAppDispatch();
  const { currentData } = documentsApi.useWatchDocumentsQuery(target ?? skipToken);

  // The endpoint is not generic, but it parsed these documents with `target.schema`.
  const documents = (currentData?.documents ?? undefined) as Document[] | undefined;
  const data = target ? documents : NO_DOCUMENTS;
  const error = currentData?.error ? ERROR_MESSAGES[currentData.error] : null;
  return {
    data,
    error,
    isLoading: data === undefined && error === null,
    retry: () => {
      if (target) dispatch(restartListener(target));
    },
  };
}
