import { getFirestore } from 'firebase-admin/firestore';
import { notificationsCollection } from '../../domain/alerts/notification';
import { getCollectionPath } from '../../domain/data/collection';
import { kidsCollection } from '../../domain/family/kid';
import { parentsCollection } from '../../domain/family/parent';
import { deriveId } from '../../functions/src/core/hashing';
import type { Clock } from '../../functions/src/providers/Providers';
import type { PushSender } from '../../functions/src/providers/PushSender';

async function findFamilyId(memberId: string): Promise<string | undefined> {
  for (const { name } of [parentsCollection, kidsCollection]) {
    const members = await getFirestore().collectionGroup(name).where('id', '==', memberId).get();
    if (!members.empty) return members.docs[0]?.get('familyId');
  }
  return undefined;
}

/** Delivers a push to the recipient's inbox, unless the inbox already has it. */
export function createLocalPushSender(clock: Clock): PushSender {
  return {
    async send(recipientId, title, body, refType, refId) {
      const familyId = await findFamilyId(recipientId);
      if (!familyId) return;

      const inbox = getFirestore().collection(getCollectionPath(familyId, notificationsCollection));
      const existingRows = await inbox
        .where('recipientId', '==', recipientId)
        .where('refId', '==', refId)
        .where('title', '==', title)
        .limit(1)
        .get();
      if (!existingRows.empty) return;

      const id = deriveId(recipientId, refId, title);
      const createdAt = clock.getCurrentInstant();
      const row = { id, recipientId, title, body, refType, refId, read: false, createdAt };
      await inbox.doc(id).set(notificationsCollection.schema.parse(row));
    },
  };
}
