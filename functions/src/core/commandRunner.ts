import { z } from 'zod';
import { sessionSchema } from '../../../domain/auth/session';
import { commandContracts } from '../../../domain/commands';
import { type AccessRequest, assertAccess, listAccessDocuments } from './access';
import { commitFamilyChange, type DocumentKey, readFamily } from './commit';
import { createFieldError, createSignedOutError } from './errors';
import { computeKeyedHash, deriveId } from './hashing';
import { idempotencyRecordsCollection, runOnce } from './idempotency';
import { parseInput } from './parseInput';
import { requireProvider, type Runtime } from './runtime';

/** The parts of a callable request that the runner reads. The SDK has verified `auth`. */
export interface FamilyCallRequest {
  auth?: { uid: string; token: object };
  data: unknown;
}

interface Invocation extends AccessRequest {
  input: unknown;
  refId: string;
  /** Includes the member's id, so one member cannot replay or occupy another's refId. */
  recordId: string;
}

const envelopeSchema = z.object({ command: z.string(), refId: z.string().min(1).max(128) });

function parseInvocation(runtime: Runtime, { auth, data }: FamilyCallRequest): Invocation {
  const { data: session } = sessionSchema.safeParse({ ...auth?.token, memberId: auth?.uid });
  if (!session) throw createSignedOutError();

  const { command: commandName, refId } = parseInput(envelopeSchema, data);
  const commands = runtime.features.flatMap((feature) => feature.commands ?? []);
  const command = commands.find(({ name }) => name === commandName);
  if (!command) throw createFieldError('command', 'Update Pennyburrow to do that');

  const input = parseInput<Record<string, unknown>>(commandContracts[command.name].input, data);
  const targetKidId = typeof input.kidId === 'string' ? input.kidId : undefined;
  return {
    session,
    command,
    input,
    targetKidId,
    refId,
    recordId: deriveId(session.memberId, refId),
  };
}

function listPrefetchedDocuments(invocation: Invocation): DocumentKey[] {
  return [
    ...listAccessDocuments(invocation),
    [idempotencyRecordsCollection, invocation.recordId],
    ...(invocation.command.prefetch?.(invocation.input) ?? []),
  ];
}

async function prepareCommand(runtime: Runtime, invocation: Invocation): Promise<unknown> {
  const { session, command, input, refId, recordId } = invocation;
  if (!command.prepare) return undefined;

  const reader = await readFamily(
    runtime,
    session.familyId,
    listPrefetchedDocuments(invocation),
    session,
  );
  await assertAccess(reader, invocation);
  const isReplay =
    !command.isReadOnly && (await reader.get(idempotencyRecordsCollection, recordId));
  return isReplay ? undefined : command.prepare({ runtime, session, refId, reader }, input);
}

function commitCommand(
  runtime: Runtime,
  invocation: Invocation,
  prepared: unknown,
): Promise<unknown> {
  const { session, command, input, refId, recordId } = invocation;
  const { familyId } = session;
  const prefetch = listPrefetchedDocuments(invocation);
  // zod emits keys in schema order, so equal inputs serialize identically.
  const inputHash = computeKeyedHash(runtime, command.name, JSON.stringify(input));

  return commitFamilyChange(
    runtime,
    { familyId, refId, session, prefetch },
    async (transaction) => {
      await assertAccess(transaction, invocation);
      const execute = async (): Promise<unknown> =>
        command.execute?.(transaction, input, { session, prepared });
      return command.isReadOnly
        ? execute()
        : runOnce(transaction, { recordId, inputHash }, execute);
    },
  );
}

/** Authenticates, validates, authorizes and deduplicates a command, then runs its handler. */
export async function runFamilyCommand(
  runtime: Runtime,
  request: FamilyCallRequest,
): Promise<unknown> {
  const invocation = parseInvocation(runtime, request);
  const { session, command, input, refId } = invocation;
  for (const providerName of command.providers ?? []) requireProvider(runtime, providerName);

  const prepared = await prepareCommand(runtime, invocation);
  const committed = await commitCommand(runtime, invocation, prepared);
  if (!command.respond) return committed;

  const reader = await readFamily(runtime, session.familyId, [], session);
  return command.respond({ runtime, session, refId, reader }, input, committed);
}
