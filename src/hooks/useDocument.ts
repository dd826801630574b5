import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../domain/data/collection';
import { useSession } from '../context/SessionContext';
import { mapQuery, type QueryResult } from './queryResult';
import { useListener } from './useListener';

/** Listens to one document. `data` is null when it does not exist or `documentId` is null. */
export function useDocument<Document extends StoredDocument>(
  collection: Collection<Document>,
  documentId: string | null,
): QueryResult<Document | null> {
  const { familyId } = useSession();
  const collectionPath = getCollectionPath(familyId, collection);
  // An id from a deep link may contain a slash, which Firestore would read as a path.
  const isValidId = documentId && !documentId.includes('/');
  const result = useListener(
    isValidId ? { collectionPath, documentId, schema: collection.schema } : null,
  );
  return mapQuery(result, (documents) => documents[0] ?? null);
}
