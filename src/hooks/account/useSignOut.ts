import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFirebase } from '../../context/FirebaseContext';
import { useSession } from '../../context/SessionContext';
import { sendCommand } from '../../services/sendCommand';
import { endSession } from '../../services/session';
import { useIsOffline } from '../useIsOffline';

const SIGN_OUT_TIMEOUT_MS = 4000;

/** Signs out and wipes the member's device data, whether or not the server can be told. */
export function useSignOut(): { signOut: () => Promise<void>; isPending: boolean } {
  const firebase = useFirebase();
  const session = useSession();
  const isOffline = useIsOffline();
  const [isPending, setIsPending] = useState(false);

  async function signOut(): Promise<void> {
    setIsPending(true);
    if (!isOffline) {
      await sendCommand(firebase, {
        command: 'signOut',
        refId: randomUUID(),
        input: {},
        timeoutMs: SIGN_OUT_TIMEOUT_MS,
      });
    }
    await endSession(firebase.auth, session);
  }

  return { signOut, isPending };
}
