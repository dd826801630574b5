import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import type { ProcessOptions } from './services';

/** Describes a run of the Expo CLI on the app's dev entry. */
export function getExpoProcessOptions(expoArguments: string[]): ProcessOptions {
  return {
    name: 'Expo',
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...expoArguments],
    cwd: path.join(ROOT_DIRECTORY, 'dev/app'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root tsconfig.json covers dev/app, so Expo must not generate another.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Prevents the DevTools download.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro cannot serve lazy chunks from outside the project root.
      EXPO_NO_METRO_LAZY: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  };
}
