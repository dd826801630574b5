import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds the emulators' export and the sandbox's state between runs. */
export function getDataDirectory(portOffset: number): string {
  return path.join(ROOT_DIRECTORY, '.dev-data', String(portOffset));
}

/** Holds logs, the clock file and the exported app. */
export function getCacheDirectory(portOffset: number): string {
  return path.join(ROOT_DIRECTORY, '.cache', 'stacks', String(portOffset));
}
