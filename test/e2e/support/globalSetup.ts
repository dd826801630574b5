import type { FullConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getExpoProcessOptions } from '../../../dev/stack/expo';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { appExportDirectory, STACK_INFO_PATH, urls } from './testStack';

const APP_SOURCE_PATHS = [
  'App.tsx',
  'app.json',
  'assets',
  'babel.config.js',
  'dev/app',
  'dev/ports.ts',
  'domain',
  'global.css',
  'package-lock.json',
  'src',
  'tailwind.config.js',
];
const IGNORED_FILE_NAME = /^\.|^node_modules$|\.test\.tsx?$/;

function listSourceFiles(sourcePath: string): string[] {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath)
    .filter((name) => !IGNORED_FILE_NAME.test(name))
    .flatMap((name) => listSourceFiles(path.join(sourcePath, name)));
}

function hashAppSource() {
  const hash = createHash('sha256');
  const filePaths = APP_SOURCE_PATHS.flatMap((name) =>
    listSourceFiles(path.join(ROOT_DIRECTORY, name)),
  );
  for (const filePath of filePaths) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

function exportAppIfChanged() {
  const hashPath = path.join(appExportDirectory, 'source.sha256');
  const sourceHash = hashAppSource();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;

  console.log('Exporting the app…');
  const { command, args, cwd, env } = getExpoProcessOptions([
    'export',
    '--platform=web',
    '--no-minify',
    '--max-workers=2',
    `--output-dir=${appExportDirectory}`,
  ]);
  execFileSync(command, args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
  writeFileSync(hashPath, sourceHash);
}

async function assertOwnTestStack() {
  const response = await fetch(urls.app + STACK_INFO_PATH);
  if ((await response.text()) !== ROOT_DIRECTORY) {
    throw new Error(`${urls.app} is not this checkout's test stack. Stop it, or set PORT_OFFSET.`);
  }
}

export default async function prepareTestRun({ workers }: FullConfig) {
  if (workers !== 1) throw new Error("workers must be 1, because tests share the stack's clock.");
  await assertOwnTestStack();
  exportAppIfChanged();
}
