import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/firebase';
import { consoleCrashReporter } from './consoleCrashReporter';
import type { LaunchOptions } from './LaunchOptions';

/** Must run in the tick that created `clients`, before Auth sends its first request. */
export async function connectEmulators(
  clients: FirebaseClients,
  { host, ports, customToken }: LaunchOptions,
): Promise<FirebaseClients> {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  if (customToken) {
    await signInWithCustomToken(clients.auth, customToken).catch(consoleCrashReporter.recordError);
  }
  return clients;
}
