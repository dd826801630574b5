import { useEffect, useEffectEvent, useState } from 'react';
import { type Notification, notificationsCollection } from '../../../domain/alerts/notification';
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

  const markLoadedRead = useEffectEvent(async () => {
    const notifications: Notification[] = unreadQuery.data ?? [];
    await updateDocuments(
      notifications.map(({ id }) => id),
      { read: true },
    );
    setIsRequested(false);
  });

  useEffect(() => {
    if (isLoaded) void markLoadedRead();
  }, [isLoaded]);

  return {
    markAllRead: unreadQuery.error ? unreadQuery.retry : () => setIsRequested(true),
    isPending: isRequested && !unreadQuery.error,
  };
}
