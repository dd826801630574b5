import { FAULT_NAMES } from './harness/FunctionInstance';
import { runScenario } from './harness/runScenario';

const SEEDS = [1, 2, 3, 4, 5, 6];
const TIMEOUT_MS = 300_000;

test(
  'seeded scenarios, with every kind of fault, violate no invariant',
  async () => {
    const results = await Promise.allSettled(SEEDS.map(runScenario));

    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    expect(results.flatMap(({ value }) => Object.keys(value))).toEqual(
      expect.arrayContaining([...FAULT_NAMES, 'races', 'accepted closeFamily']),
    );
  },
  TIMEOUT_MS,
);
