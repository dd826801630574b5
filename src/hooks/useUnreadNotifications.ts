import { type Notification, notificationsCollection } from '../../domain/alerts/notification';
import { useSession } from '../context/SessionContext';
import type { QueryResult } from './queryResult';
import { useCollection } from './useCollection';

export const UNREAD_QUERY_LIMIT = 100;

export function useUnreadNotifications(): QueryResult<Notification[]> {
  const { memberId } = useSession();
  return useCollection({
    collection: notificationsCollection,
    where: [
      ['recipientId', '==', memberId],
      ['read', '==', false],
    ],
    limit: UNREAD_QUERY_LIMIT,
  });
}
