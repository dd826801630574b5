import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from '../store/store';

export const OFFLINE_MESSAGE = "You're offline. Reconnect to do this.";

/** True when there is no network, or Firestore is unreachable or refuses to send balances. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

export interface AvailabilityProps {
  /** Disables the control while offline. */
  requiresConnection?: boolean;
  /** Disables the control, and says why. */
  disabledReason?: string | null;
}

/** Returns why a control is disabled, or null when it is enabled. */
export function useDisabledReason({
  requiresConnection,
  disabledReason,
}: AvailabilityProps): string | null {
  const isOffline = useIsOffline();
  return disabledReason ?? (requiresConnection && isOffline ? OFFLINE_MESSAGE : null);
}
