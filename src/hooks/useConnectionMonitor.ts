import { useEffect } from 'react';
import { useFirebase } from '../context/FirebaseContext';
import { useOptionalSession } from '../context/SessionContext';
import { endSession } from '../services/session';
import { watchDevice } from '../services/watchDevice';
import { reconnectOnForeground, watchNetwork } from '../services/watchNetwork';
import { updateConnection } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/store';
import { useIsOffline } from './useIsOffline';

/** Keeps the connection state current, and signs out when this device is unlinked. */
export function useConnectionMonitor(): void {
  const { auth, firestore } = useFirebase();
  const session = useOptionalSession();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const hasBalanceError = useAppSelector((state) => state.connection.hasBalanceError);

  useEffect(
    () => watchNetwork(firestore, (hasNetwork) => dispatch(updateConnection({ hasNetwork }))),
    [firestore, dispatch],
  );

  useEffect(() => {
    if (isOffline) return reconnectOnForeground(firestore);
  }, [firestore, isOffline]);

  // An unlink can fail the other listeners without delivering the device's deletion to this one,
  // so `hasBalanceError` resubscribes it.
  useEffect(() => {
    if (!session) return;
    return watchDevice(firestore, session, {
      onReachabilityChange: (isFirestoreReachable) =>
        dispatch(updateConnection({ isFirestoreReachable })),
      onUnlinked: () => void endSession(auth, session),
    });
  }, [auth, firestore, session, dispatch, hasBalanceError]);
}
