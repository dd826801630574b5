import type { Notification } from '../../../domain/alerts/notification';
import { buildInboxQuery } from '../../../domain/alerts/queries';
import { useSession } from '../../context/SessionContext';
import { type PagedResult, usePagedCollection } from '../usePagedCollection';

export function useInbox(): PagedResult<Notification> {
  const { memberId } = useSession();
  return usePagedCollection((limit) => buildInboxQuery(memberId, limit));
}
