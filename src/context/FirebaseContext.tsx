import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AppServices } from '../services/AppServices';
import { createFirebaseClients, type FirebaseClients } from '../services/firebase';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const FirebaseContext = createContext<FirebaseClients | null>(null);

// A Firebase app can be configured only once, but the provider remounts after a crash.
const clientsByServices = new WeakMap<AppServices, Promise<FirebaseClients>>();

function getFirebaseClients(services: AppServices): Promise<FirebaseClients> {
  const createClients = (): FirebaseClients =>
    createFirebaseClients(services.firebaseOptions, services.profileName);
  const clients =
    clientsByServices.get(services) ??
    services.configureFirebase?.(createClients) ??
    Promise.resolve(createClients());
  clientsByServices.set(services, clients);
  return clients;
}

interface FirebaseProviderProps {
  fallback: ReactElement;
  children: ReactNode;
}

export function FirebaseProvider({ fallback, children }: FirebaseProviderProps): ReactElement {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [clients, setClients] = useState<FirebaseClients | null>(null);

  useEffect(() => {
    getFirebaseClients(services).then(setClients, showBoundary);
  }, [services, showBoundary]);

  return clients ? <FirebaseContext value={clients}>{children}</FirebaseContext> : fallback;
}

export function useFirebase(): FirebaseClients {
  return useRequiredContext(FirebaseContext, 'FirebaseContext');
}
