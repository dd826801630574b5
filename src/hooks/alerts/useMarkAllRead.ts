import { useEffect, useEffectEvent, useState } from 'react';
import { notificationsCollection } from '../../../domain/alerts/notification';
import { buildUnreadQuery } from '../../../domain/alerts/queries';
import { useSession } from '../../context/SessionContext';
import { useCollection } from '../useCollection';
import { useDocumentWriter } from '../useDocumentWriter';

interface MarkAllRead {
  markAllRead: () => void;
  isPending: boolean;
}

/** The badge and the inbox read only a page, so this loads every unread notification on request. */
export function useMarkAllRead(): MarkAllRead {
  const { memberId } = useSession();
  const { updateDocuments } = useDocumentWriter(notificationsCollection);
  const [isRequested, setIsRequested] = useState(false);
  const unreadQuery = useCollection(isRequested ? buildUnreadQuery(memberId) : null);
  const isLoaded = isRequested && unreadQuery.data !== undefined;

  const markLoadedRead = useEffectEvent(() => {
    const unreadIds = (unreadQuery.data ?? []).map(({ id }) => id);
    return updateDocuments(unreadIds, { read: true });
  });

  useEffect(() => {
    if (isLoaded) void markLoadedRead().then(() => setIsRequested(false));
  }, [isLoaded]);

  return {
    markAllRead: unreadQuery.error ? unreadQuery.retry : () => setIsRequested(true),
    isPending: isRequested && !unreadQuery.error,
  };
}
