import { getPorts } from '../../../dev/ports';
import { startEmulators } from '../../../dev/stack/emulators';
import { assertEmulatorPrerequisites, assertPortsAvailable } from '../../../dev/stack/preflight';

/** Runs `action` on the emulators that the environment names, or on new ones that it then stops. */
export async function runWithEmulators(lifecycle, portOffset, action) {
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST)
    return action();

  const { auth, firestore, firestoreWebSocket, emulatorHub } = getPorts(portOffset);
  assertEmulatorPrerequisites();
  await assertPortsAvailable({ auth, firestore, firestoreWebSocket, emulatorHub });

  const cleanups = [];
  let isStopping = false;
  const emulatorLifecycle = {
    ...lifecycle,
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
    reportFailure(error) {
      if (!isStopping) lifecycle.reportFailure(error);
    },
  };
  try {
    await startEmulators(emulatorLifecycle, { portOffset, emulatorNames: ['auth', 'firestore'] });
    return await action();
  } finally {
    isStopping = true;
    for (const cleanup of cleanups) await cleanup();
  }
}
