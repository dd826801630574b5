import type { CollectionQuery } from '../data/query';
import { type Notification, notificationsCollection } from './notification';

/** The newest `limit` notifications of `recipientId`, newest first. */
export function buildInboxQuery(recipientId: string, limit: number): CollectionQuery<Notification> {
  return {
    collection: notificationsCollection,
    where: [['recipientId', '==', recipientId]],
    orderBy: ['createdAt', 'desc'],
    limit,
  };
}

export function buildUnreadQuery(
  recipientId: string,
  limit?: number,
): CollectionQuery<Notification> {
  return {
    collection: notificationsCollection,
    where: [
      ['recipientId', '==', recipientId],
      ['read', '==', false],
    ],
    limit,
  };
}
