import { type Notification, notificationsCollection } from '../../../domain/alerts/notification';
import { devicesQuery } from '../../../domain/auth/queries';
import type { StoredDocument } from '../../../domain/data/collection';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ShowToastContext';
import type { QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useDocumentWriter } from '../useDocumentWriter';
import { useKids } from '../useFamily';
import { useIsOffline } from '../useIsOffline';
import { useOpenRecord } from '../useOpenRecord';

function isMissingFrom({ data }: QueryResult<StoredDocument[]>, documentId: string): boolean {
  return data !== undefined && !data.some(({ id }) => id === documentId);
}

/** Returns a function that marks a notification read and opens its record. */
export function useOpenNotification(): (notification: Notification) => void {
  const { role } = useSession();
  const { updateDocuments } = useDocumentWriter(notificationsCollection);
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();
  const showToast = useShowToast();
  const kids = useKids();
  const devices = useCollection(role === 'parent' ? devicesQuery : null);

  /** The other types have a detail screen, which reports a missing record itself. */
  function getMissingRecordMessage({ refType, refId }: Notification): string | null {
    if (refType === 'device' && isMissingFrom(devices, refId))
      return 'That device is no longer signed in';
    if (refType === 'kid' && isMissingFrom(kids, refId)) return 'That kid has been removed';
    return null;
  }

  return (notification) => {
    if (!notification.read && !isOffline) void updateDocuments([notification.id], { read: true });

    const missingRecordMessage = getMissingRecordMessage(notification);
    if (missingRecordMessage) showToast(missingRecordMessage);
    else openRecord(notification);
  };
}
