import { parseArgs } from 'node:util';
import pRetry from 'p-retry';
import { createDemoFamily } from './demo/createDemoFamily';
import { getPorts } from './ports';
import { resumeIdentityReviews } from './sandbox/identityReviews';
import { startScheduler } from './sandbox/scheduler';
import { getExpoProcessOptions } from './stack/expo';
import { getDataDirectory } from './stack/paths';
import { DEV_PORT_OFFSET, readPortOffset } from './stack/portOffset';
import { assertPortsAvailable } from './stack/preflight';
import { runScript } from './stack/runScript';
import { spawnService } from './stack/services';
import { startBackend } from './stack/startBackend';

const { values: flags } = parseArgs({
  options: { app: { type: 'boolean' }, demo: { type: 'boolean' }, scheduler: { type: 'boolean' } },
});

void runScript(async (lifecycle) => {
  const portOffset = readPortOffset(DEV_PORT_OFFSET);
  const appPort = getPorts(portOffset).app;
  if (flags.app) await assertPortsAvailable({ app: appPort });

  const dataDirectory = getDataDirectory(portOffset);
  const sandbox = await startBackend(lifecycle, {
    portOffset,
    dataDirectory,
    // The app starts first, so that its start-up overlaps the demo family's creation.
    async onStarted(sandbox) {
      if (flags.app) {
        spawnService(
          lifecycle,
          getExpoProcessOptions(['start', '--localhost', `--port=${appPort}`]),
        );
      }
      if (flags.demo && !sandbox.state.demoFamilyId) {
        console.log('Creating the demo family…');
        sandbox.state.demoFamilyId = await createDemoFamily(sandbox);
      }
    },
  });
  resumeIdentityReviews(sandbox);
  if (flags.scheduler) lifecycle.addCleanup(startScheduler(sandbox));

  if (flags.app) {
    await pRetry(() => fetch(`${sandbox.urls.app}/status`), { retries: 120, factor: 1 });
    console.log(`\n  App      ${sandbox.urls.app}`);
  }
  console.log(`  Sandbox  ${sandbox.urls.sandbox}\n\nPress Ctrl-C to save the data and stop.`);
  await lifecycle.waitForShutdown();
});
