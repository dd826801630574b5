import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getPorts } from './ports';
import { startEmulators } from './stack/emulators';
import { readPortOffset, TEST_PORT_OFFSET } from './stack/portOffset';
import { assertEmulatorPrerequisites, assertPortsAvailable } from './stack/preflight';
import { runScript } from './stack/runScript';
import { getEmulatorEnvironment } from './urls';

void runScript(async (lifecycle) => {
  const portOffset = readPortOffset(TEST_PORT_OFFSET);
  const ports = getPorts(portOffset);

  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    const { auth, firestore, firestoreWebSocket, emulatorHub } = ports;
    assertEmulatorPrerequisites();
    await assertPortsAvailable({ auth, firestore, firestoreWebSocket, emulatorHub });
    await startEmulators(lifecycle, { portOffset, emulatorNames: ['auth', 'firestore'] });
  }

  // `--selectProjects` comes last, because it would consume a following test path.
  const jestArguments = [...process.argv.slice(2), '--selectProjects', 'emulator'];
  const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    env: { ...getEmulatorEnvironment(ports), ...process.env },
    stdio: 'inherit',
  });
  lifecycle.addCleanup(() => jest.kill());
  await Promise.race([once(jest, 'exit'), lifecycle.waitForShutdown()]);
  process.exitCode = jest.exitCode ?? 1;
});
