import { z } from 'zod';
import { sessionSchema } from '../../../domain/auth/session';
import { commandContracts } from '../../../domain/commands';
import {
  type AccessRequest,
  assertAccess,
  assertTargetKidActive,
  listAccessDocuments,
} from './access';
import { assertCommandRate, consumeCommandRate } from './commandRateLimit';
import { commitFamilyChange, type FamilyReader, readFamily } from './commit';
import { createFieldError, createSignedOutError } from './errors';
import { computeKeyedHash, deriveId } from './hashing';
import { idempotencyRecordsCollection, REPLAY_MISMATCHES_PER_RECORD, runOnce } from './idempotency';
import { parseInput } from './parseInput';
import type { PrefetchTarget } from './prefetch';
import { consumeRateLimit, limitFailures } from './rateLimit';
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

interface Outcome {
  reader: FamilyReader;
  /** The result of `execute`. */
  committed?: unknown;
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

function listPrefetchTargets(invocation: Invocation): PrefetchTarget[] {
  const { command, input, session, recordId } = invocation;
  const targets = [
    ...listAccessDocuments(invocation),
    ...(command.prefetch?.(input, session) ?? []),
  ];
  return command.isReadOnly ? targets : [...targets, [idempotencyRecordsCollection, recordId]];
}

function commitCommand(
  runtime: Runtime,
  invocation: Invocation,
  prepared?: unknown,
): Promise<Outcome> {
  const { session, command, input, refId, recordId } = invocation;
  const { familyId } = session;
  const prefetch = listPrefetchTargets(invocation);
  // zod emits keys in schema order, so equal inputs serialize identically.
  const inputHash = computeKeyedHash(runtime, command.name, JSON.stringify(input));

  return commitFamilyChange(
    runtime,
    { familyId, refId, session, prefetch },
    async (transaction) => {
      await assertAccess(transaction, invocation);
      const committed = await runOnce(transaction, { recordId, inputHash }, async () => {
        consumeCommandRate(transaction, session.memberId);
        await assertTargetKidActive(transaction, invocation);
        return command.execute?.(transaction, input, { session, prepared });
      });
      return { reader: transaction, committed };
    },
  );
}

async function readFamilyWithAccess(
  runtime: Runtime,
  invocation: Invocation,
): Promise<FamilyReader> {
  const { session } = invocation;
  const reader = await readFamily(
    runtime,
    session.familyId,
    listPrefetchTargets(invocation),
    session,
  );
  await assertAccess(reader, invocation);
  return reader;
}

async function consumeCommandRateLimit(
  runtime: Runtime,
  { command, session }: Invocation,
): Promise<void> {
  if (!command.rateLimit) return;
  await consumeRateLimit(runtime, { ...command.rateLimit, name: command.name }, session.memberId);
}

async function admitReadOnlyCommand(runtime: Runtime, invocation: Invocation): Promise<Outcome> {
  const reader = await readFamilyWithAccess(runtime, invocation);
  await assertTargetKidActive(reader, invocation);
  await consumeCommandRateLimit(runtime, invocation);
  return { reader };
}

async function prepareAndCommitCommand(runtime: Runtime, invocation: Invocation): Promise<Outcome> {
  const { session, command, input, refId, recordId } = invocation;
  if (!command.prepare && !command.rateLimit) return commitCommand(runtime, invocation);

  const reader = await readFamilyWithAccess(runtime, invocation);
  if (await reader.get(idempotencyRecordsCollection, recordId)) {
    // A replay skips the PIN check in `prepare`, yet its input hash still confirms a guessed PIN.
    return limitFailures(runtime, REPLAY_MISMATCHES_PER_RECORD, recordId, () =>
      commitCommand(runtime, invocation),
    );
  }

  await assertTargetKidActive(reader, invocation);
  assertCommandRate(reader, session.memberId);
  await consumeCommandRateLimit(runtime, invocation);
  const prepared = await command.prepare?.({ runtime, session, refId, reader }, input);
  return commitCommand(runtime, invocation, prepared);
}

/** Authenticates, validates, authorizes and deduplicates a command, then runs its handler. */
export async function runFamilyCommand(
  runtime: Runtime,
  request: FamilyCallRequest,
): Promise<unknown> {
  const invocation = parseInvocation(runtime, request);
  const { session, command, input, refId } = invocation;
  for (const providerName of command.providers ?? []) requireProvider(runtime, providerName);

  const { reader, committed } = command.isReadOnly
    ? await admitReadOnlyCommand(runtime, invocation)
    : await prepareAndCommitCommand(runtime, invocation);
  if (!command.respond) return committed;
  return command.respond({ runtime, session, refId, reader }, input, committed);
}
