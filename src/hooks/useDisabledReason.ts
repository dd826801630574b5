import { OFFLINE_MESSAGE, useIsOffline } from './useIsOffline';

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
