import { httpsCallable } from 'firebase/functions';
import {
  type CommandInput,
  type CommandName,
  type CommandResult,
  getCallableName,
} from '../../domain/commands';
import { type CommandError, convertToCommandError } from './commandError';
import type { FirebaseClients } from './firebase';

const DEFAULT_TIMEOUT_MS = 25_000;

interface CommandRequest<Name extends CommandName> {
  command: Name;
  refId: string;
  input: CommandInput<Name>;
  timeoutMs?: number;
}

export type CommandOutcome<Name extends CommandName> =
  { ok: true; result: CommandResult<Name> } | { ok: false; error: CommandError };

export async function sendCommand<Name extends CommandName>(
  { auth, functions }: FirebaseClients,
  { command, refId, input, timeoutMs = DEFAULT_TIMEOUT_MS }: CommandRequest<Name>,
): Promise<CommandOutcome<Name>> {
  const callFunction = httpsCallable<unknown, CommandResult<Name>>(
    functions,
    getCallableName(command),
    { timeout: timeoutMs },
  );
  // The SDK encodes undefined as null. The JSON round trip omits those fields instead.
  const payload = { ...JSON.parse(JSON.stringify(input)), command, refId };

  try {
    // After a failed token refresh the SDK would call anonymously, which reads as a sign-out.
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();
    const response = await callFunction(payload);
    return { ok: true, result: response.data };
  } catch (error) {
    return { ok: false, error: convertToCommandError(error) };
  }
}
