// Usage: npm run simulate -- [--count 100000] [--seed 1] [--workers 4]
// Scenarios use consecutive seeds from `--seed`, and each one that starts runs to its end.
// A failed scenario is printed at once, and the run continues.
import { fork } from 'node:child_process';
import { mkdirSync, openSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getPorts } from '../../dev/ports';
import { getCacheDirectory } from '../../dev/stack/paths';
import { readPortOffset, TEST_PORT_OFFSET } from '../../dev/stack/portOffset';
import { runScript } from '../../dev/stack/runScript';
import { StartupError } from '../../dev/stack/StartupError';
import { getEmulatorEnvironment } from '../../dev/urls';
import { runWithEmulators } from './harness/runWithEmulators';
import { SimulationRun } from './harness/SimulationRun';

const MIN_OPERATIONS_PER_SCENARIO = 100;
// The Firestore emulator retains about 20 KB per operation, even after its documents are deleted.
const OPERATIONS_PER_EMULATOR = 20_000;

function readOptions() {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '100000' },
      seed: { type: 'string', default: '1' },
      workers: { type: 'string', default: String(Math.min(availableParallelism(), 8)) },
    },
  });
  const entries = Object.entries(values).map(([name, text]) => {
    const value = Number(text.replace(/[,_]/g, ''));
    if (!Number.isSafeInteger(value) || value < 1)
      throw new StartupError(`--${name} must be a positive integer, not "${text}".`);
    return [name, value];
  });
  return Object.fromEntries(entries);
}

/** The back end logs every injected fault, so the workers' output goes to a file. */
function startWorkers(lifecycle, portOffset, workerCount) {
  const logPath = path.join(getCacheDirectory(portOffset), 'simulation.log');
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, 'w');
  return Array.from({ length: workerCount }, () => {
    const worker = fork(require.resolve('./worker'), {
      env: { ...getEmulatorEnvironment(getPorts(portOffset)), ...process.env },
      stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
    });
    worker.on('exit', () =>
      lifecycle.reportFailure(new StartupError(`A worker exited. See ${logPath}.`)),
    );
    lifecycle.addCleanup(() => worker.kill());
    return worker;
  });
}

async function rejectOnShutdown(lifecycle) {
  await lifecycle.waitForShutdown();
  throw new StartupError('The simulation was interrupted.');
}

void runScript(async (lifecycle) => {
  const options = readOptions();
  const portOffset = readPortOffset(TEST_PORT_OFFSET);
  const workerCount = Math.min(
    options.workers,
    Math.ceil(options.count / MIN_OPERATIONS_PER_SCENARIO),
  );
  const workers = startWorkers(lifecycle, portOffset, workerCount);

  const run = new SimulationRun(options);
  while (!run.isFinished) {
    await runWithEmulators(lifecycle, portOffset, () =>
      Promise.race([run.runBatch(workers, OPERATIONS_PER_EMULATOR), rejectOnShutdown(lifecycle)]),
    );
  }

  const { totals, failedSeeds } = run;
  if (failedSeeds.length > 0) throw new StartupError(`Failed seeds: ${failedSeeds.join(', ')}.`);
  for (const name of Object.keys(totals).sort())
    console.log(`${String(totals[name]).padStart(8)}  ${name}`);
  console.log(
    `No violation in ${totals.operations} operations (seeds ${options.seed} to ${options.seed + totals.scenarios - 1}).`,
  );
});
