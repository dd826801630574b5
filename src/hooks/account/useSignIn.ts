import { useFirebase } from '../../context/FirebaseContext';
import { useIsSharedDevice } from '../../context/SharedDeviceContext';
import { startSession } from '../../services/session';

/** Returns the `onSuccess` handler for each command whose result is a token. */
export function useSignIn(): (result: { token: string }) => Promise<void> {
  const { auth } = useFirebase();
  const isSharedDevice = useIsSharedDevice();
  return ({ token }) => startSession(auth, token, isSharedDevice);
}
