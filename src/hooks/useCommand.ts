import { randomUUID } from 'expo-crypto';
import { startTransition, useRef, useState } from 'react';
import type { CommandInput, CommandName } from '../../domain/commands';
import { useFirebase } from '../context/FirebaseContext';
import { useOptionalSession } from '../context/SessionContext';
import type { CommandError } from '../services/commandError';
import { type CommandOutcome, sendCommand } from '../services/sendCommand';
import { endSession } from '../services/session';
import { OFFLINE_MESSAGE, useIsOffline } from './useIsOffline';

export const ALREADY_PENDING_ERROR: CommandError = {
  code: 'already-pending',
  message: 'Still working on it.',
};
const OFFLINE_ERROR: CommandError = { code: 'unavailable', message: OFFLINE_MESSAGE };

interface Command<Name extends CommandName> {
  /** Never rejects. Retries share a `refId` until one succeeds or `intentKey` changes. */
  run: (input: CommandInput<Name>, intentKey?: string) => Promise<CommandOutcome<Name>>;
  isPending: boolean;
  error: CommandError | null;
}

/** Sends `command`. Inputs and results bypass the store, since they may hold PINs or card numbers. */
export function useCommand<Name extends CommandName>(command: Name): Command<Name> {
  const firebase = useFirebase();
  const session = useOptionalSession();
  const isOffline = useIsOffline();
  const intentRef = useRef<{ key?: string; refId: string } | null>(null);
  // State updates too late to block a second tap in the same frame.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<CommandError | null>(null);

  async function sendIntent(
    input: CommandInput<Name>,
    key?: string,
  ): Promise<CommandOutcome<Name>> {
    if (isOffline) return { ok: false, error: OFFLINE_ERROR };
    if (!intentRef.current || intentRef.current.key !== key) {
      intentRef.current = { key, refId: randomUUID() };
    }

    const outcome = await sendCommand(firebase, { command, input, refId: intentRef.current.refId });
    // "already-exists" means that an earlier attempt with other input used up this refId.
    if (outcome.ok || outcome.error.code === 'already-exists') intentRef.current = null;
    else if (session && outcome.error.code === 'unauthenticated')
      void endSession(firebase.auth, session);
    return outcome;
  }

  async function run(input: CommandInput<Name>, intentKey?: string): Promise<CommandOutcome<Name>> {
    if (isPendingRef.current) return { ok: false, error: ALREADY_PENDING_ERROR };
    isPendingRef.current = true;
    // As an urgent update, this would render before the request is sent.
    startTransition(() => {
      setIsPending(true);
      setError(null);
    });

    const outcome = await sendIntent(input, intentKey);
    isPendingRef.current = false;
    setIsPending(false);
    if (!outcome.ok) setError(outcome.error);
    return outcome;
  }

  return { run, isPending, error };
}
