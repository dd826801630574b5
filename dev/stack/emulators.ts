import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getPorts, PROJECT_ID } from '../ports';
import { LOOPBACK_HOST } from '../urls';
import { waitUntilReady } from './emulatorOutput';
import { getCacheDirectory, ROOT_DIRECTORY } from './paths';
import type { Lifecycle } from './runScript';
import { spawnService } from './services';

interface EmulatorOptions {
  portOffset: number;
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
  /** Imported at start and exported at exit. Without it, the data is discarded. */
  exportDirectory?: string;
  /** Replaces `functions.source` of firebase.dev.json. */
  functionsSource?: string;
  /** Extra variables for the function workers. */
  environment?: Record<string, string>;
}

const DEFAULT_ENVIRONMENT = {
  // The JVM's default heap limit is a quarter of the machine's memory.
  JAVA_TOOL_OPTIONS: '-Xms64m -Xmx1g -XX:+UseSerialGC',
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** The CLI reads ports only from a config file, which must be in the directory of the rules. */
async function writeConfig(portOffset: number, functionsSource?: string): Promise<string> {
  const ports = getPorts(portOffset);
  const host = LOOPBACK_HOST;
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  if (functionsSource) config.functions.source = functionsSource;
  Object.assign(config.emulators, {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host, port: ports.emulatorHub },
    logging: { host, port: ports.emulatorLogging },
    eventarc: { host, port: ports.eventarc },
    tasks: { host, port: ports.tasks },
  });
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${portOffset}.json`);
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
}

export async function startEmulators(
  lifecycle: Lifecycle,
  { portOffset, emulatorNames, exportDirectory, functionsSource, environment }: EmulatorOptions,
): Promise<void> {
  const configPath = await writeConfig(portOffset, functionsSource);
  lifecycle.addCleanup(() => rm(configPath, { force: true }));
  // The hub's locator file is in TMPDIR and named by project id, so stacks must not share TMPDIR.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'stack-'));
  lifecycle.addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));
  const logDirectory = getCacheDirectory(portOffset);
  await mkdir(logDirectory, { recursive: true });

  const args = [
    'emulators:start',
    `--only=${emulatorNames.join(',')}`,
    `--project=${PROJECT_ID}`,
    `--config=${configPath}`,
    '--log-verbosity=QUIET',
  ];
  if (exportDirectory) {
    await mkdir(exportDirectory, { recursive: true });
    args.push(`--import=${exportDirectory}`, '--export-on-exit');
  }

  const child = spawnService(lifecycle, {
    name: 'The Firebase CLI',
    command: 'firebase',
    args,
    cwd: logDirectory,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment, TMPDIR: temporaryDirectory },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await waitUntilReady(child);
}
