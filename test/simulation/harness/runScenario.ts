import { areas, operations } from '../areas';
import { performActions } from './performActions';
import { generateScenario } from './scenario';
import { World } from './World';

const REPORTED_TRACE_LINE_COUNT = 30;

function listRequests(action, { fault, isDuplicated }) {
  if (!action) return [];
  const canDuplicate = !(
    action.isLeased ||
    action.hasNoRefId ||
    action.isReadOnly ||
    action.consumesCode
  );
  return isDuplicated && canDuplicate ? [{ action, fault }, { action }] : [{ action, fault }];
}

async function runSequence(world, { invocations: [invocation], schedule }) {
  for await (const action of operations[invocation.name].planSequence(world, invocation.choices)) {
    await performActions(world, listRequests(action, invocation), schedule);
    if (!action?.isFollowedAtOnce) world.clock.advanceToNextQuarterHour();
  }
}

async function runConcurrently(world, { invocations, schedule }) {
  const requests = [];
  for (const invocation of invocations) {
    const action = await operations[invocation.name].plan(world, invocation.choices);
    requests.push(...listRequests(action, invocation));
  }
  if (requests.length > 0) await performActions(world, requests, schedule);
  world.clock.advanceToNextQuarterHour();
}

/** Returns counts of what ran. `failure` describes the first violation, with the latest calls. */
export async function runScenario(seed) {
  const world = new World(areas);
  try {
    await world.createFamily();
    for (const step of generateScenario(seed)) {
      const isSequence = 'planSequence' in operations[step.invocations[0].name];
      await (isSequence ? runSequence(world, step) : runConcurrently(world, step));
    }
    for (const name of areas.flatMap((area) => area.listOutcomes?.(world.model) ?? []))
      world.incrementCount(name);
    return { countsByName: world.countsByName };
  } catch (error) {
    const lines = [
      ...world.traceLines.slice(-REPORTED_TRACE_LINE_COUNT),
      error.stack,
      `Replay with: npm run simulate -- --seed ${seed} --count 1`,
    ];
    const failure = `Scenario ${seed} failed. Its latest calls:\n${lines.join('\n')}`;
    return { countsByName: world.countsByName, failure };
  } finally {
    await world.backend.dispose();
  }
}
