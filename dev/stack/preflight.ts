import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import type { Ports } from '../ports';
import { LOOPBACK_HOST } from '../urls';
import { StartupError } from './StartupError';

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` stub on PATH even when no runtime is installed, so it must be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError('Java is missing. Install Java 17 or later for the Firestore emulator.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new StartupError(
      'The Firebase CLI is missing. Run: npm install --global firebase-tools@14',
    );
  }
}

export async function isPortAvailable(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function assertPortsAvailable(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortAvailable(port))) {
      throw new StartupError(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set PORT_OFFSET.`,
      );
    }
  }
}
