import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../urls';
import type { Lifecycle } from './runScript';
import { StartupError } from './StartupError';

export interface ProcessOptions extends SpawnOptions {
  name: string;
  command: string;
  args: string[];
}

/** Runs in its own process group, so that it gets exactly one SIGINT, in cleanup order. */
export function spawnService(
  lifecycle: Lifecycle,
  { name, command, args, ...spawnOptions }: ProcessOptions,
): ChildProcess {
  const child = spawn(command, args, { ...spawnOptions, detached: true });
  const exit = once(child, 'exit').then(([exitCode, signal]) => {
    lifecycle.reportFailure(
      new StartupError(`${name} exited with ${signal ?? `code ${exitCode}`}.`),
    );
  }, lifecycle.reportFailure);

  lifecycle.addCleanup(() => {
    child.kill('SIGINT');
    return exit;
  });
  return child;
}

/** Returns the bound port, which the system assigns when `port` is 0. */
export async function serveOnLoopback(
  lifecycle: Lifecycle,
  port: number,
  listener: RequestListener,
): Promise<number> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  lifecycle.addCleanup(() => server.close().closeAllConnections());
  return (server.address() as AddressInfo).port;
}
