import type { Notification } from '../../../domain/alerts/notification';
import { buildUnreadQuery } from '../../../domain/alerts/queries';
import { useSession } from '../../context/SessionContext';
import type { QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

// Each unread notification is a document read whenever Home opens.
const UNREAD_QUERY_LIMIT = 6;

/** Gives "5+" once `unreadCount` reaches the query's limit. */
export function formatUnreadCount(unreadCount: number): string {
  return unreadCount < UNREAD_QUERY_LIMIT ? String(unreadCount) : `${UNREAD_QUERY_LIMIT - 1}+`;
}

export function useUnreadNotifications(): QueryResult<Notification[]> {
  const { memberId } = useSession();
  return useCollection(buildUnreadQuery(memberId, UNREAD_QUERY_LIMIT));
}
