// Usage: npm run simulate -- [--count 100000] [--seed 1] [--workers 4]
// Scenarios use consecutive seeds from `--seed`, and each one that starts runs to its end.
// A failed scenario is printed at once, and the run continues until `MAX_FAILURE_COUNT` have failed.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getPorts } from '../../dev/ports';
import { startEmulators } from '../../dev/stack/emulators';
import { getCacheDirectory } from '../../dev/stack/paths';
import { readPortOffset, TEST_PORT_OFFSET } from '../../dev/stack/portOffset';
import { assertEmulatorPrerequisites, assertPortsAvailable } from '../../dev/stack/preflight';
import { runScript } from '../../dev/stack/runScript';
import { StartupError } from '../../dev/stack/StartupError';
import { getEmulatorEnvironment } from '../../dev/urls';

const MIN_OPERATIONS_PER_SCENARIO = 100;
const MAX_FAILURE_COUNT = 10;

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

async function ensureEmulators(lifecycle, portOffset) {
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) return;
  const { auth, firestore, firestoreWebSocket, emulatorHub } = getPorts(portOffset);
  assertEmulatorPrerequisites();
  await assertPortsAvailable({ auth, firestore, firestoreWebSocket, emulatorHub });
  await startEmulators(lifecycle, { portOffset, emulatorNames: ['auth', 'firestore'] });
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

async function runScenarios(workers, { count, seed }) {
  const totals = { operations: 0, scenarios: 0 };
  const startMs = Date.now();
  const failedSeeds = [];
  let nextSeed = seed;

  async function runWorker(worker) {
    while (totals.operations < count && failedSeeds.length < MAX_FAILURE_COUNT) {
      const scenarioSeed = nextSeed;
      nextSeed += 1;
      worker.send({ seed: scenarioSeed });
      const [{ countsByName, failure }] = await once(worker, 'message');
      if (failure) {
        console.error(failure);
        failedSeeds.push(scenarioSeed);
      }

      for (const [name, value] of Object.entries({ ...countsByName, scenarios: 1 }))
        totals[name] = (totals[name] ?? 0) + value;
      const elapsedSeconds = (Date.now() - startMs) / 1000;
      const rate = Math.round(totals.operations / elapsedSeconds);
      console.log(
        `${totals.operations}/${count} operations, ${Math.round(elapsedSeconds)} s, ${rate}/s`,
      );
    }
  }

  await Promise.all(workers.map(runWorker));
  if (failedSeeds.length > 0) throw new StartupError(`Failed seeds: ${failedSeeds.join(', ')}.`);
  return totals;
}

void runScript(async (lifecycle) => {
  const options = readOptions();
  const portOffset = readPortOffset(TEST_PORT_OFFSET);
  await ensureEmulators(lifecycle, portOffset);

  const workerCount = Math.min(
    options.workers,
    Math.ceil(options.count / MIN_OPERATIONS_PER_SCENARIO),
  );
  const workers = startWorkers(lifecycle, portOffset, workerCount);
  const totals = await Promise.race([runScenarios(workers, options), lifecycle.waitForShutdown()]);
  if (!totals) throw new StartupError('The simulation was interrupted.');

  for (const name of Object.keys(totals).sort())
    console.log(`${String(totals[name]).padStart(8)}  ${name}`);
  console.log(
    `No violation in ${totals.operations} operations (seeds ${options.seed} to ${options.seed + totals.scenarios - 1}).`,
  );
});
