import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { getPorts } from '../ports';
import { createSandbox, type Sandbox } from '../sandbox/createSandbox';
import { createSandboxServer } from '../sandbox/server';
import { loadSandboxState, saveSandboxState } from '../sandbox/state';
import { getEmulatorEnvironment, getStackUrls } from '../urls';
import { startEmulators } from './emulators';
import { bundleFunctions } from './functionsBundle';
import { getCacheDirectory } from './paths';
import { assertEmulatorPrerequisites, assertPortsAvailable } from './preflight';
import type { Lifecycle } from './runScript';
import { serveOnLoopback } from './services';

interface BackendOptions {
  portOffset: number;
  dataDirectory?: string;
  /** The directory of the functions' entry, relative to the project root. */
  functionsSource?: string;
  /** Runs before the source is watched, because a reload re-enables any triggers that it disables. */
  onStarted?: (sandbox: Sandbox) => Promise<void>;
}

/** Starts the emulators and the sandbox. Without `dataDirectory`, nothing is loaded or saved. */
export async function startBackend(
  lifecycle: Lifecycle,
  { portOffset, dataDirectory, functionsSource = 'dev/functions', onStarted }: BackendOptions,
): Promise<Sandbox> {
  const ports = getPorts(portOffset);
  const { app: _appPort, ...backendPorts } = ports;
  assertEmulatorPrerequisites();
  await assertPortsAvailable(backendPorts);
  console.log('Starting the emulators and the sandbox…');

  const urls = getStackUrls(ports);
  const clockFilePath = path.join(getCacheDirectory(portOffset), 'clock.json');
  await mkdir(path.dirname(clockFilePath), { recursive: true });
  Object.assign(process.env, getEmulatorEnvironment(ports));

  const savedState = dataDirectory ? loadSandboxState(dataDirectory) : undefined;
  const sandbox = createSandbox({ urls, clockFilePath, savedState });
  // Saved only at exit, like the emulators' data, so that the two agree after a crash as well.
  if (dataDirectory) lifecycle.addCleanup(() => saveSandboxState(dataDirectory, sandbox.state));

  // The sandbox starts first so that it stops last: functions still call it while they drain.
  const { requestListener, markReady } = createSandboxServer(sandbox);
  await serveOnLoopback(lifecycle, ports.sandbox, requestListener);
  const { startWatching } = await bundleFunctions(lifecycle, functionsSource);
  await startEmulators(lifecycle, {
    portOffset,
    emulatorNames: ['auth', 'firestore', 'functions'],
    functionsSource,
    exportDirectory: dataDirectory && path.join(dataDirectory, 'emulators'),
    environment: { SANDBOX_URL: urls.sandbox, SANDBOX_CLOCK_FILE: clockFilePath },
  });
  markReady();
  await onStarted?.(sandbox);
  await startWatching();
  return sandbox;
}
