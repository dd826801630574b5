import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { checkPermission, requestPermission } from '../services/permissions';
import type { PermissionName, PermissionState } from '../services/PermissionState';

export interface Permission {
  /** Null until the first check finishes. */
  state: PermissionState | null;
  request: () => Promise<PermissionState>;
}

/** Tracks a permission, and checks it again when the app returns from the system's settings. */
export function usePermission(name: PermissionName): Permission {
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    async function refreshState(): Promise<void> {
      const checkedState = await checkPermission(name);
      // Android reports "blocked" only from a request, never from a check.
      setState((current) =>
        current === 'blocked' && checkedState === 'requestable' ? current : checkedState,
      );
    }
    void refreshState();
    const subscription = AppState.addEventListener('change', refreshState);
    return () => subscription.remove();
  }, [name]);

  async function request(): Promise<PermissionState> {
    const requestedState = await requestPermission(name);
    setState(requestedState);
    return requestedState;
  }

  return { state, request };
}
