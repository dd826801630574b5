// Installs and loads the built functions/ directory outside the checkout, as a deployment does.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readProjectFile, ROOT_DIRECTORY } from '../support/productSource';
import { listUndeclaredSecrets } from '../support/secrets';

const INSTALL_TIMEOUT_MS = 300_000;

let packageDirectory, manifest;

function runInPackage(executable, commandArguments, environment) {
  execFileSync(executable, commandArguments, {
    cwd: packageDirectory,
    env: { ...process.env, ...environment },
    stdio: 'pipe',
    timeout: INSTALL_TIMEOUT_MS,
  });
}

beforeAll(() => {
  packageDirectory = mkdtempSync(path.join(tmpdir(), 'pennyburrow-functions-'));
  const ignoredNames = JSON.parse(readProjectFile('firebase.json')).functions.ignore;
  cpSync(path.join(ROOT_DIRECTORY, 'functions'), packageDirectory, {
    recursive: true,
    filter: (sourcePath) => !ignoredNames.includes(path.basename(sourcePath)),
  });
  runInPackage('npm', ['install', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund']);

  const manifestPath = path.join(packageDirectory, 'manifest.json');
  runInPackage('npx', ['--no', 'firebase-functions'], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    GCLOUD_PROJECT: 'demo-pennyburrow',
    METADATA_SERVER_DETECTION: 'none',
  });
  manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(packageDirectory, { recursive: true }));

test('the package exports the callables, the webhooks, the outbox trigger and the jobs', () => {
  expect(Object.keys(manifest.endpoints)).toEqual(
    expect.arrayContaining([
      'signIn',
      'family',
      'authorizeCard',
      'issuerWebhook',
      'bankWebhook',
      'outbox',
      'jobs-sweepOutbox',
    ]),
  );
});

test('every function declares every secret', () => {
  expect(listUndeclaredSecrets(manifest)).toEqual([]);
});

test('the secret check finds a function that omits a declaration', () => {
  const signIn = { ...manifest.endpoints.signIn, secretEnvironmentVariables: [] };

  expect(listUndeclaredSecrets({ ...manifest, endpoints: { signIn } })).toContainEqual({
    functionName: 'signIn',
    secretName: 'HASHING_KEY',
  });
});
