import fc from 'fast-check';
import { dispatchJob, listJobs, processJobPageTask } from '../../../functions/src/core/jobs';
import { processOutboxEntry } from '../../../functions/src/core/outbox';
import { createChanceArbitrary, indexArbitrary, pickItem } from '../harness/choices';
import { assertInvariants } from '../harness/invariants';

const TRIGGERED_ENTRY_COUNT = 3;

const elapsedHoursArbitrary = fc.oneof(
  { weight: 20, arbitrary: fc.nat(36) },
  { weight: 10, arbitrary: fc.nat(10 * 24) },
  { weight: 1, arbitrary: fc.nat(150 * 24) },
);

async function processEntries(runtime, entryIds) {
  for (const id of entryIds) await processOutboxEntry(runtime, id);
}

/** Dispatches at once, so the page can be stale by the time that its action processes it. */
export async function planJobRun(world, jobName) {
  const { model } = world;
  const { runtime } = world.backend;
  const job = listJobs(runtime).find(({ name }) => name === jobName);
  const { listDue, process, afterRun } = model.areas.find((area) => area.jobs?.[job.name]).jobs[
    job.name
  ];
  const dispatchedItems = listDue(model);
  const pageIds = await dispatchJob(runtime, job);
  if (pageIds.length === 0 && dispatchedItems.length === 0) return null;
  return {
    name: job.name,
    execute: (faultyRuntime) => processEntries(faultyRuntime, pageIds),
    isLeased: true,
    async apply() {
      for (const item of dispatchedItems) if (listDue(model).includes(item)) process(model, item);
      await afterRun?.(world);
    },
  };
}

async function* runAllJobs(world) {
  for (const job of listJobs(world.backend.runtime)) {
    const action = await planJobRun(world, job.name);
    if (action) yield action;
  }
  await world.drainOutbox();
}

/** Newest first, without job pages. Ids are random, so they must not decide the order. */
async function listRecentOutboxEntries(backend) {
  const getSortKey = ({ nextAttemptAt, taskName, payload }) =>
    `${nextAttemptAt} ${taskName} ${payload.type}`;
  const entries = await backend.listOutboxEntries();
  return entries
    .filter(({ taskName }) => taskName !== processJobPageTask.name)
    .sort((first, second) => getSortKey(second).localeCompare(getSortKey(first)))
    .slice(0, TRIGGERED_ENTRY_COUNT);
}

export const backgroundArea = {
  operations: {
    advanceClock: {
      weight: 18,
      continuesAfterClosing: true,
      choices: { elapsedHours: elapsedHoursArbitrary, isSchedulerDown: createChanceArbitrary(40) },
      async *planSequence(world, { elapsedHours, isSchedulerDown }) {
        world.clock.advanceMinutes(elapsedHours * 60);
        world.incrementCount('clock jumps');
        if (!isSchedulerDown) yield* runAllJobs(world);
      },
    },
    runJob: {
      weight: 10,
      choices: { index: indexArbitrary },
      plan: (world, { index }) =>
        planJobRun(world, pickItem(listJobs(world.backend.runtime), index).name),
    },
    triggerOutbox: {
      weight: 8,
      continuesAfterClosing: true,
      async plan({ backend }) {
        const entries = await listRecentOutboxEntries(backend);
        if (entries.length === 0) return null;
        return {
          name: 'outbox',
          input: entries.map(({ taskName }) => taskName),
          execute: (runtime) =>
            processEntries(
              runtime,
              entries.map(({ id }) => id),
            ),
        };
      },
    },
    deliverDelayedEvent: {
      weight: 20,
      continuesAfterClosing: true,
      choices: { index: indexArbitrary },
      plan: ({ delayedActions }, { index }) =>
        delayedActions.splice(index % delayedActions.length, 1)[0],
    },
    repeatEarlierRequest: {
      weight: 8,
      continuesAfterClosing: true,
      choices: { index: indexArbitrary },
      plan: ({ resultsByAction }, { index }) =>
        pickItem(
          [...resultsByAction.keys()].filter((action) => !action.hasNoRefId && !action.isReadOnly),
          index,
        ),
    },
    /** The invariants hold once no event or task is in flight. */
    checkInvariants: {
      weight: 0,
      async *planSequence(world) {
        yield* world.delayedActions.splice(0).reverse();
        await world.drainOutbox();
        world.clock.advanceMinutes(3 * 24 * 60);
        yield* runAllJobs(world);
        await assertInvariants(world);
      },
    },
  },
  invariants: { 'the outbox is empty': ({ backend }) => backend.listOutboxEntries() },
};
