import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';
import type { Session } from '../../domain/auth/session';
import { getBalancesItem } from '../services/deviceStorage';
import { watchSession } from '../services/session';
import { cacheBalances } from '../store/balancesSlice';
import { documentsApi } from '../store/documentsApi';
import { type AppStore, createAppStore } from '../store/store';
import { useFirebase } from './FirebaseContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  fallback: ReactElement;
  children: ReactNode;
}

/** Remounts `children` with a new store whenever the session changes. */
export function SessionProvider({ fallback, children }: SessionProviderProps): ReactElement {
  const { auth, firestore } = useFirebase();
  const { profileName, crashReporter } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [scope, setScope] = useState<{ session: Session | null; store: AppStore }>();

  useEffect(() => {
    async function openScope(session: Session | null): Promise<void> {
      const store = createAppStore(firestore, crashReporter);
      if (session) store.dispatch(cacheBalances(await getBalancesItem(session.memberId).read()));
      setScope({ session, store });
    }
    return watchSession(auth, profileName, { onSession: openScope, onError: showBoundary });
  }, [auth, firestore, profileName, crashReporter, showBoundary]);

  useEffect(() => {
    return function stopListeners(): void {
      scope?.store.dispatch(documentsApi.util.resetApiState());
    };
  }, [scope]);

  if (!scope) return fallback;
  return (
    <StoreProvider key={scope.session?.deviceId} store={scope.store}>
      <SessionContext value={scope.session}>{children}</SessionContext>
    </StoreProvider>
  );
}

/** Returns null when nobody is signed in. */
export function useOptionalSession(): Session | null {
  return useContext(SessionContext);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
