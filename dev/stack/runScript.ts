import { StartupError } from './StartupError';

export interface Lifecycle {
  /** Cleanups run in reverse order when the script ends, however it ends. */
  addCleanup(cleanup: () => unknown): void;
  /** Ends `waitForShutdown` with `error`. */
  reportFailure(error: Error): void;
  waitForShutdown(): Promise<void>;
}

function reportError(error: unknown): void {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}

/**
 * Runs `main`, then its cleanups, then exits. A signal never interrupts start-up, because the
 * Firebase CLI leaves its Java process running when it is stopped while starting.
 */
export async function runScript(main: (lifecycle: Lifecycle) => Promise<void>): Promise<never> {
  const cleanups: (() => unknown)[] = [];
  let requestShutdown: (error: Error | null) => void;
  const shutdownRequest = new Promise<Error | null>((resolve) => (requestShutdown = resolve));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => requestShutdown(null));
  // Writing to a closed terminal or pipe must not end the process before its cleanups.
  for (const stream of [process.stdout, process.stderr])
    stream.on('error', () => requestShutdown(null));

  await main({
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
    reportFailure: (error) => requestShutdown(error),
    async waitForShutdown() {
      const error = await shutdownRequest;
      if (error) throw error;
    },
  }).catch(reportError);

  for (const cleanup of cleanups) await Promise.resolve().then(cleanup).catch(reportError);
  process.exit();
}
