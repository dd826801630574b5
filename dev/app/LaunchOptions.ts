import type { Ports } from '../ports';

export const DEFAULT_PROFILE_NAME = 'default';

export interface LaunchOptions {
  /** The host that runs the emulators and the sandbox. */
  host: string;
  ports: Ports;
  profileName: string;
  /** A Firebase custom token to sign in with at start-up. */
  customToken: string | null;
}
