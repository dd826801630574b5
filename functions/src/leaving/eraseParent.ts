import { z } from 'zod';
import { notificationsCollection } from '../../../domain/alerts/notification';
import { getCollectionPath } from '../../../domain/data/collection';
import { defineTask } from '../core/outbox';
import { paginateQuery } from '../core/pagination';

/** Erases what cannot be part of the commit: notifications to or about the parent, and their Auth user. */
export const eraseParentTask = defineTask({
  name: 'eraseParent',
  payloadSchema: z.object({ familyId: z.string(), parentId: z.string() }),
  async run({ firestore, auth }, { familyId, parentId }) {
    const notifications = firestore.collection(
      getCollectionPath(familyId, notificationsCollection),
    );
    for (const fieldName of ['recipientId', 'refId']) {
      for await (const page of paginateQuery(notifications.where(fieldName, '==', parentId))) {
        const batch = firestore.batch();
        for (const { ref } of page) batch.delete(ref);
        await batch.commit();
      }
    }
    await auth.deleteUsers([parentId]);
  },
});
