import { context, type OutputFile, stop as stopEsbuild } from 'esbuild';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEV_HASHING_KEY } from '../functions/hashingKey';
import { ROOT_DIRECTORY } from './paths';
import type { Lifecycle } from './runScript';

/** Any write restarts the workers of every stack in this checkout, so identical output is skipped. */
function writeIfChanged({ path: filePath, text }: OutputFile): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

/** Bundles the entry in `functionsSource` once. `startWatching` then rebundles on each change. */
export async function bundleFunctions(
  lifecycle: Lifecycle,
  functionsSource: string,
): Promise<{ startWatching: () => Promise<void> }> {
  const functionsDirectory = path.join(ROOT_DIRECTORY, functionsSource);
  // For a secret that is missing from this file, the emulator calls the real Secret Manager.
  writeFileSync(path.join(functionsDirectory, '.secret.local'), `HASHING_KEY=${DEV_HASHING_KEY}\n`);

  lifecycle.addCleanup(stopEsbuild);
  const buildContext = await context({
    absWorkingDir: functionsDirectory,
    entryPoints: ['index.ts'],
    outfile: 'lib/index.mjs',
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    write: false,
    plugins: [
      {
        name: 'write-if-changed',
        setup: (build) => build.onEnd(({ outputFiles }) => outputFiles?.forEach(writeIfChanged)),
      },
    ],
  });
  await buildContext.rebuild();
  return { startWatching: () => buildContext.watch() };
}
