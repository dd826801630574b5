import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { notificationsCollection } from '../../../domain/alerts/notification';
import { getCollectionPath } from '../../../domain/data/collection';
import { defineTask } from '../core/outbox';
import { paginateQuery } from '../core/pagination';

async function deleteMatchingDocuments(query: Query): Promise<void> {
  for await (const page of paginateQuery(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}

/** Erases what does not fit in the removal's commit: notifications to or about the parent, and their Auth user. */
export const eraseParentTask = defineTask({
  name: 'eraseParent',
  payloadSchema: z.object({ familyId: z.string(), parentId: z.string() }),
  isInline: true,
  async run({ firestore, auth }, { familyId, parentId }) {
    await deleteMatchingDocuments(
      firestore
        .collection(getCollectionPath(familyId, notificationsCollection))
        .where('recipientId', '==', parentId),
    );
    await deleteMatchingDocuments(
      firestore
        .collection(getCollectionPath(familyId, notificationsCollection))
        .where('refId', '==', parentId),
    );
    await auth.deleteUsers([parentId]);
  },
});
