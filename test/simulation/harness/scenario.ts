import fc from 'fast-check';
import { operations } from '../areas';
import { createChanceArbitrary } from './choices';
import { FAULT_NAMES } from './FunctionInstance';

const ACTIVE_STEP_COUNT = 150;
const CLOSED_STEP_COUNT = 20;

const faultArbitrary = fc.record({
  name: fc.constantFrom(...FAULT_NAMES),
  occurrence: fc.constantFrom(1, 1, 1, 1, 2, 2, 3, 4),
});
const scheduleArbitrary = fc.array(fc.nat(59), { minLength: 8, maxLength: 8 });

function createInvocationArbitrary(name) {
  return fc.record({
    name: fc.constant(name),
    choices: fc.record(operations[name].choices ?? {}),
    fault: fc.option(faultArbitrary, { freq: 4 }),
    isDuplicated: createChanceArbitrary(8),
  });
}

function createWeightedArbitrary(isEligible) {
  const entries = Object.entries(operations).filter(([, operation]) => isEligible(operation));
  return fc.oneof(
    ...entries.map(([name, { weight }]) => ({
      weight,
      arbitrary: createInvocationArbitrary(name),
    })),
  );
}

function createStepArbitrary(invocationsArbitrary) {
  return fc.record({ invocations: invocationsArbitrary, schedule: scheduleArbitrary });
}

function createFixedStepsArbitrary(...names) {
  return fc.tuple(
    ...names.map((name) => createStepArbitrary(fc.tuple(createInvocationArbitrary(name)))),
  );
}

/** One step in four is a race between two or three operations. */
function createRandomStepsArbitrary(stepCount, isEligible = () => true) {
  const raceable = createWeightedArbitrary((operation) => isEligible(operation) && operation.plan);
  const invocations = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(createWeightedArbitrary(isEligible)) },
    { weight: 1, arbitrary: fc.array(raceable, { minLength: 2, maxLength: 3 }) },
  );
  return fc.array(createStepArbitrary(invocations), { minLength: stepCount, maxLength: stepCount });
}

const closingArbitrary = fc.tuple(
  createFixedStepsArbitrary('closeFamily'),
  createRandomStepsArbitrary(CLOSED_STEP_COUNT, (operation) => operation.continuesAfterClosing),
  createFixedStepsArbitrary('checkInvariants'),
);

const scenarioArbitrary = fc.tuple(
  createFixedStepsArbitrary(
    'addKid',
    'addKid',
    'fundFamily',
    'setAllowance',
    'setSavings',
    'assignChore',
    'sendToKid',
    'sendToKid',
  ),
  createRandomStepsArbitrary(ACTIVE_STEP_COUNT),
  createFixedStepsArbitrary('checkInvariants'),
  fc.oneof(fc.constant([]), closingArbitrary),
);

/** Returns the steps of one family's life. Equal seeds give equal steps. */
export function generateScenario(seed) {
  const [phases] = fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true });
  return phases.flat(2);
}
