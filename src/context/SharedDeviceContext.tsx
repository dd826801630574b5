import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { getSharedDeviceItem, type SharedDeviceRegistration } from '../services/deviceStorage';
import { wipeMemberData } from '../services/wipeMemberData';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SharedDeviceState {
  /** Null unless this device is shared. */
  registration: SharedDeviceRegistration | null;
  /** Also wipes the data of each member whom `newRegistration` no longer lists. */
  saveRegistration: (newRegistration: SharedDeviceRegistration | null) => Promise<void>;
}

const SharedDeviceContext = createContext<SharedDeviceState | null>(null);

interface SharedDeviceProviderProps {
  fallback: ReactElement;
  children: ReactNode;
}

export function SharedDeviceProvider({
  fallback,
  children,
}: SharedDeviceProviderProps): ReactElement {
  const { profileName } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [registration, setRegistration] = useState<SharedDeviceRegistration | null>();

  useEffect(() => {
    getSharedDeviceItem(profileName).read().then(setRegistration, showBoundary);
  }, [profileName, showBoundary]);

  const state = useMemo((): SharedDeviceState | null => {
    if (registration === undefined) return null;
    return {
      registration,
      async saveRegistration(newRegistration) {
        setRegistration(newRegistration);
        const previousMemberIds = registration?.memberIds ?? [];
        const removedMemberIds = previousMemberIds.filter(
          (id) => !newRegistration?.memberIds.includes(id),
        );
        await Promise.all(removedMemberIds.map(wipeMemberData));
        const storageItem = getSharedDeviceItem(profileName);
        await (newRegistration ? storageItem.write(newRegistration) : storageItem.remove());
      },
    };
  }, [registration, profileName]);

  return state ? <SharedDeviceContext value={state}>{children}</SharedDeviceContext> : fallback;
}

export function useSharedDevice(): SharedDeviceState {
  return useRequiredContext(SharedDeviceContext, 'SharedDeviceContext');
}

export function useIsSharedDevice(): boolean {
  return useSharedDevice().registration !== null;
}
