import { deleteDoc, doc, type DocumentReference, setDoc, writeBatch } from 'firebase/firestore';
import { useState } from 'react';
import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../domain/data/collection';
import { useFirebase } from '../context/FirebaseContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useShowToast } from '../context/ShowToastContext';
import { OFFLINE_MESSAGE, useIsOffline } from './useIsOffline';

/** Each write resolves to whether the server accepted it, and shows a toast when it did not. */
interface DocumentWriter<Document extends StoredDocument> {
  saveDocument: (document: Document) => Promise<boolean>;
  updateDocuments: (documentIds: readonly string[], changes: Partial<Document>) => Promise<boolean>;
  deleteDocument: (documentId: string) => Promise<boolean>;
  isPending: boolean;
}

/** Writes the documents that a member owns. Listeners show each change at once. */
export function useDocumentWriter<Document extends StoredDocument>(
  collection: Collection<Document>,
): DocumentWriter<Document> {
  const { firestore } = useFirebase();
  const { crashReporter } = useServices();
  const { familyId } = useSession();
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const [pendingCount, setPendingCount] = useState(0);

  function getReference(documentId: string): DocumentReference {
    return doc(firestore, getCollectionPath(familyId, collection), documentId);
  }

  async function runWrite(write: () => Promise<void>): Promise<boolean> {
    if (isOffline) {
      showToast(OFFLINE_MESSAGE, 'error');
      return false;
    }
    setPendingCount((count) => count + 1);
    try {
      await write();
      return true;
    } catch (error) {
      crashReporter?.recordError(error);
      showToast("We couldn't save that. Try again.", 'error');
      return false;
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return {
    isPending: pendingCount > 0,
    saveDocument: (document) => runWrite(() => setDoc(getReference(document.id), document)),
    deleteDocument: (documentId) => runWrite(() => deleteDoc(getReference(documentId))),
    updateDocuments: (documentIds, changes: object) =>
      runWrite(() => {
        const batch = writeBatch(firestore);
        documentIds.forEach((documentId) => batch.update(getReference(documentId), changes));
        return batch.commit();
      }),
  };
}
