import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { StoredDocument } from '../../domain/data/collection';
import { type ListenTarget, watchDocuments } from '../services/watchDocuments';
import type { StoreDependencies } from './StoreDependencies';

/** A listener outlives its last subscriber by this long, because restarting it reads everything. */
export const UNUSED_LISTENER_TIMEOUT_SECONDS = 60;

interface ListenerState {
  /** Null until the server's first snapshot. An error leaves the last documents in place. */
  documents: StoredDocument[] | null;
  error: 'denied' | 'failed' | null;
}

export function getTargetKey(target: ListenTarget): string {
  const { collectionPath, documentId, where, orderBy, limit } = target;
  return JSON.stringify([collectionPath, documentId, where, orderBy, limit]);
}

/** Keeps one Firestore listener for each distinct target, for as long as a component uses it. */
export const documentsApi = createApi({
  reducerPath: 'documents',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: UNUSED_LISTENER_TIMEOUT_SECONDS,
  endpoints: (build) => ({
    watchDocuments: build.query<ListenerState, ListenTarget>({
      serializeQueryArgs: ({ queryArgs }) => getTargetKey(queryArgs),
      queryFn: () => ({ data: { documents: null, error: null } }),
      onCacheEntryAdded: async (target, lifecycle) => {
        const { firestore, crashReporter, listenersByTargetKey } =
          lifecycle.extra as StoreDependencies;
        let { data: state } = await lifecycle.cacheDataLoaded;

        function updateState(changes: Partial<ListenerState>): void {
          // Unchanged documents keep their identity, so memoized rows skip rendering.
          state = copyWithStructuralSharing(state, { ...state, ...changes });
          lifecycle.updateCachedData(() => state);
        }

        const listener = watchDocuments(firestore, target, {
          onDocuments: (documents) => updateState({ documents, error: null }),
          onError: (error) => {
            const isDenied = 'code' in error && error.code === 'permission-denied';
            if (!isDenied && !state.error) crashReporter?.recordError(error);
            updateState({ error: isDenied ? 'denied' : 'failed' });
          },
        });
        listenersByTargetKey.set(getTargetKey(target), listener);

        await lifecycle.cacheEntryRemoved;
        listenersByTargetKey.delete(getTargetKey(target));
        listener.stop();
      },
    }),
  }),
});

export function restartListener(
  target: ListenTarget,
): ThunkAction<void, unknown, StoreDependencies, UnknownAction> {
  return (_dispatch, _getState, { listenersByTargetKey }) =>
    listenersByTargetKey.get(getTargetKey(target))?.restart();
}
