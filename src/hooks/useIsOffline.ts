import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from '../store/store';

export const OFFLINE_MESSAGE = "You're offline. Reconnect to do this.";

/** True when there is no network, or Firestore is unreachable or refuses to send balances. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
