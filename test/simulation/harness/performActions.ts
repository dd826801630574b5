import assert from 'node:assert/strict';
import { CommandError } from '../../../functions/src/core/errors';
import { FunctionInstance } from './FunctionInstance';
import { runInterleaved } from './interleave';

// Longer than the lease on a newly claimed outbox entry.
const RETRY_DELAY_MINUTES = 2;

/**
 * Executes `action`, and retries it as its caller would when a fault loses the response. The call
 * joins `serialOrder` at the moment it takes effect: its first commit, or else its completion.
 */
async function executeCall(world, { action, fault }, yieldControl, serialOrder) {
  const call = { action, hasCommitted: false };

  function onCommit() {
    call.hasCommitted = true;
    serialOrder.add(call);
  }

  async function runAttempt(attemptFault) {
    const instance = new FunctionInstance(world.backend.runtime, {
      fault: attemptFault,
      yieldControl,
      onCommit,
    });
    const [{ value, reason }] = await Promise.allSettled([action.execute(instance.runtime)]);
    Object.assign(call, { result: value, error: reason });
    return instance;
  }

  const { injectedFaultName, hasCrashed } = await runAttempt(fault);
  call.faultName = injectedFaultName;
  if (hasCrashed || (injectedFaultName && call.error)) {
    world.clock.advanceMinutes(RETRY_DELAY_MINUTES);
    await runAttempt(null);
  }
  serialOrder.add(call);
}

function assertReplayMatches({ action, result, error }, firstResult) {
  // A replay is authorized again, so it is rejected once its caller is signed out.
  if (error && (action.mayRejectAfterCommit || error.code === 'unauthenticated')) return;
  if (error?.code === 'not-found' && action.isResultDeleted?.(firstResult)) return;
  assert.ifError(error);
  if (firstResult === undefined) return;
  // A replayed `addKid` issues a new pairing code by design.
  const serializeResult = (value) => JSON.stringify({ ...value, pairingCode: undefined });
  assert.equal(
    serializeResult(result),
    serializeResult(firstResult),
    `${action.name} gave another result on replay`,
  );
}

/** Checks the call's outcome against the model, then applies its effect to the model. */
async function applyCall(world, { action, result, error, hasCommitted, faultName }) {
  assert.ok(!(action.isReadOnly && hasCommitted), `${action.name} is read-only, but committed`);
  const isAccepted = hasCommitted || !error;
  if (!isAccepted && faultName && action.consumesCode) return;
  const isAllowed = action.isAllowed ? action.isAllowed() : true;
  if (isAllowed !== null && isAllowed !== isAccepted) {
    assert.fail(
      `${action.name} was ${isAccepted ? 'accepted' : 'rejected'}, contrary to the model`,
    );
  }
  if (!isAccepted) return;
  world.resultsByAction.set(action, result);
  world.incrementCount(`accepted ${action.name}`);
  await action.apply?.(result ?? {});
  world.model.runHooks('onActionApplied');
}

async function assertBalancesMatchModel({ backend, family, model }) {
  const snapshots = await backend.runtime.firestore.getAll(
    family.reference,
    ...model.kids.map(({ id }) => family.reference.collection('kids').doc(id)),
    { fieldMask: ['familyBalanceCents', 'spendCents', 'vaultCents'] },
  );
  const [{ familyBalanceCents }, ...kids] = snapshots.map((snapshot) => snapshot.data());
  const formatKid = ({ spendCents, vaultCents }) => `spend ${spendCents} vault ${vaultCents}`;
  const actual = [`family ${familyBalanceCents}`, ...kids.map(formatKid)].join(', ');
  const expected = [`family ${model.familyCents}`, ...model.kids.map(formatKid)].join(', ');
  assert.ok(
    actual === expected,
    `Balances differ from the model\n  actual:   ${actual}\n  expected: ${expected}`,
  );
}

/** Executes `requests`, each `{ action, fault }`, concurrently, and checks that they serialize. */
export async function performActions(world, requests, schedule) {
  const serialOrder = new Set();
  await runInterleaved(
    requests.map(
      (request) => (yieldControl) => executeCall(world, request, yieldControl, serialOrder),
    ),
    schedule,
  );
  world.recordCalls([...serialOrder]);

  const replays = [];
  for (const call of serialOrder) {
    if (call.error && !(call.error instanceof CommandError)) throw call.error;
    if (world.resultsByAction.has(call.action)) replays.push(call);
    else await applyCall(world, call);
  }
  // Checked last, because the retry of a replay can follow any other call of the step.
  for (const call of replays) assertReplayMatches(call, world.resultsByAction.get(call.action));
  await assertBalancesMatchModel(world);
}
