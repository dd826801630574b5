import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  type Query,
  query,
  type SnapshotMetadata,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import { z } from 'zod';
import type { StoredDocument } from '../../domain/data/collection';
import { type RetryingListener, startRetryingListener } from './retryingListener';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** One document when `documentId` is set; otherwise a query on the collection. */
export interface ListenTarget<Document extends StoredDocument = StoredDocument> {
  collectionPath: string;
  schema: z.ZodType<Document>;
  documentId?: string;
  where?: readonly (readonly [field: string, operator: WhereFilterOp, value: unknown])[];
  orderBy?: readonly [field: string, direction: OrderByDirection];
  limit?: number;
}

interface DocumentsObserver {
  onDocuments: (documents: StoredDocument[]) => void;
  onError: (error: Error) => void;
}

function buildQuery(firestore: Firestore, target: ListenTarget): Query {
  return query(
    collection(firestore, target.collectionPath),
    ...(target.where ?? []).map((filter) => where(...filter)),
    ...(target.orderBy ? [orderBy(...target.orderBy)] : []),
    ...(target.limit ? [limit(target.limit)] : []),
  );
}

function createSchemaError(target: ListenTarget, error: z.ZodError): Error {
  return new Error(`Invalid document in ${target.collectionPath}: ${z.prettifyError(error)}`);
}

/** Reports the parsed documents of `target` on every change, and resubscribes after an error. */
export function watchDocuments(
  firestore: Firestore,
  target: ListenTarget,
  observer: DocumentsObserver,
): RetryingListener {
  const documentsSchema = target.schema.array();

  return startRetryingListener(({ scheduleRetry, resetBackoff }) => {
    let hasSynced = false;

    function handleSnapshots(snapshots: DocumentSnapshot[], metadata: SnapshotMetadata): void {
      // Until the server has answered, the SDK's memory cache gives empty or partial results.
      hasSynced ||= !metadata.fromCache;
      if (!hasSynced) return;

      resetBackoff();
      const result = documentsSchema.safeParse(
        snapshots
          .filter((snapshot) => snapshot.exists())
          .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })),
      );
      if (result.success) observer.onDocuments(result.data);
      else observer.onError(createSchemaError(target, result.error));
    }

    function handleError(error: Error): void {
      observer.onError(error);
      scheduleRetry();
    }

    if (target.documentId) {
      return onSnapshot(
        doc(firestore, target.collectionPath, target.documentId),
        LISTEN_OPTIONS,
        (snapshot) => handleSnapshots([snapshot], snapshot.metadata),
        handleError,
      );
    }
    return onSnapshot(
      buildQuery(firestore, target),
      LISTEN_OPTIONS,
      (snapshot) => handleSnapshots(snapshot.docs, snapshot.metadata),
      handleError,
    );
  });
}
