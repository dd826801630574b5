import { type Ports, PROJECT_ID } from './ports';

export const LOOPBACK_HOST = '127.0.0.1';

export type StackUrls = Record<'app' | 'sandbox' | 'auth' | 'functions' | 'emulatorHub', string>;

export function getStackUrls(ports: Ports): StackUrls {
  return {
    app: `http://localhost:${ports.app}`,
    sandbox: `http://localhost:${ports.sandbox}`,
    auth: `http://${LOOPBACK_HOST}:${ports.auth}`,
    functions: `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
    emulatorHub: `http://${LOOPBACK_HOST}:${ports.emulatorHub}`,
  };
}

/** The variables that point the Firebase Admin SDK at the emulators. */
export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
