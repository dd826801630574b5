import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOptionalSession } from '../../context/SessionContext';
import { useIsSharedDevice } from '../../context/SharedDeviceContext';
import { useIsOffline } from '../useIsOffline';
import { type Permission, usePermission } from '../usePermission';

/** False on a shared device, where a push would show one member's alerts to the others. */
function useHasPushRecipient(): boolean {
  const session = useOptionalSession();
  const isSharedDevice = useIsSharedDevice();
  return session !== null && !isSharedDevice;
}

/** Returns the notifications permission, and registers this device once it is granted. */
export function usePushRegistration(): Permission {
  const { pushSender, crashReporter } = useServices();
  const permission = usePermission('notifications');
  const canRegister = useHasPushRecipient() && permission.state === 'granted';

  useEffect(() => {
    if (canRegister) pushSender?.register().catch((error) => crashReporter?.recordError(error));
  }, [canRegister, pushSender, crashReporter]);

  return permission;
}

/**
 * Unregisters this device while it has no recipient, however the session ended. It repeats on each
 * launch and reconnection, which completes a sign-out that happened offline.
 */
export function usePushUnregistration(): void {
  const { pushSender, crashReporter } = useServices();
  const hasRecipient = useHasPushRecipient();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (hasRecipient || isOffline) return;
    pushSender?.unregister().catch((error) => crashReporter?.recordError(error));
  }, [hasRecipient, isOffline, pushSender, crashReporter]);
}
