import { FAULT_NAMES } from './harness/FunctionInstance';
import { runScenario } from './harness/runScenario';

const SEEDS = [1, 2, 3, 4, 5, 6];
const TIMEOUT_MS = 300_000;

test(
  'seeded scenarios, with every kind of fault, violate no invariant',
  async () => {
    const results = await Promise.all(SEEDS.map(runScenario));

    expect(results.flatMap(({ failure }) => failure ?? [])).toEqual([]);
    expect(results.flatMap(({ countsByName }) => Object.keys(countsByName))).toEqual(
      expect.arrayContaining([
        ...FAULT_NAMES,
        'races',
        'accepted closeFamily',
        'approvals by pass',
        'repeating charge detections',
      ]),
    );
  },
  TIMEOUT_MS,
);
