import { doc, type Firestore, onSnapshot } from 'firebase/firestore';
import { devicesCollection } from '../../domain/auth/device';
import type { Session } from '../../domain/auth/session';
import { getCollectionPath } from '../../domain/data/collection';
import { startRetryingListener } from './retryingListener';

const CONNECT_TIMEOUT_MS = 5000;

interface DeviceObserver {
  onReachabilityChange: (isReachable: boolean) => void;
  onUnlinked: () => void;
}

/** Listens to the session's device document, which also shows whether Firestore is reachable. */
export function watchDevice(
  firestore: Firestore,
  session: Session,
  observer: DeviceObserver,
): () => void {
  const devicesPath = getCollectionPath(session.familyId, devicesCollection);
  const connectTimer = setTimeout(() => observer.onReachabilityChange(false), CONNECT_TIMEOUT_MS);

  const listener = startRetryingListener(({ scheduleRetry, resetBackoff }) =>
    onSnapshot(
      doc(firestore, devicesPath, session.deviceId),
      { includeMetadataChanges: true },
      (snapshot) => {
        const isFromServer = !snapshot.metadata.fromCache;
        clearTimeout(connectTimer);
        observer.onReachabilityChange(isFromServer);
        if (!isFromServer) return;
        resetBackoff();
        if (!snapshot.exists()) observer.onUnlinked();
      },
      (error) => {
        if (error.code === 'permission-denied') observer.onUnlinked();
        else observer.onReachabilityChange(false);
        scheduleRetry();
      },
    ),
  );

  return () => {
    clearTimeout(connectTimer);
    listener.stop();
  };
}
