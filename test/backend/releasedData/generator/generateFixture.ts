import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readPortOffset, TEST_PORT_OFFSET } from '../../../../dev/stack/portOffset';
import { runScript } from '../../../../dev/stack/runScript';
import { StartupError } from '../../../../dev/stack/StartupError';
import { dispatchJob, listJobs } from '../../../../functions/src/core/jobs';
import { version } from '../../../../package.json';
import { runWithEmulators } from '../../../simulation/harness/runWithEmulators';
import { TestBackend } from '../../support/TestBackend';
import { exportDocuments, serializeDocuments } from '../support/documents';
import { FIXTURES_DIRECTORY } from '../support/fixtureFiles';
import { createDeviceItems } from './deviceItems';
import { createMainFamily, enqueueMainFamilyTasks } from './mainFamily';
import {
  createOtherFamilies,
  enqueueClosedFamilyTasks,
  enqueueJobTasks,
  enqueueInvitingFamilyTasks,
} from './otherFamilies';

/** Unregisters every task, so an inline one logs a failure and leaves its entry in the outbox. */
function suspendTasks(runtime) {
  runtime.features = runtime.features.map((feature) => ({ ...feature, tasks: [] }));
}

function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Returns the text of each fixture file, by file name. */
async function createFixtureFiles(backend) {
  const { runtime } = backend;
  const { members, references } = await createMainFamily(backend);
  const { inviting, closing } = await createOtherFamilies(backend);
  await backend.drainOutbox();

  await enqueueJobTasks(inviting);
  suspendTasks(runtime);
  Object.assign(
    references,
    await enqueueMainFamilyTasks(members),
    await enqueueInvitingFamilyTasks(inviting),
    await enqueueClosedFamilyTasks(closing),
  );
  for (const job of listJobs(runtime)) await dispatchJob(runtime, job);

  const sessions = ['owner', 'coParent', 'ava', 'ben'].map((name) => [
    name,
    { uid: members[name].id, claims: members[name].claims },
  ]);
  const now = backend.clock.getCurrentInstant();
  return {
    'firestore.jsonl': serializeDocuments(await exportDocuments(runtime.firestore)),
    'device.json': formatJson(await createDeviceItems(members, references.sharedDeviceCredential)),
    'providers.json': formatJson({ bank: backend.bank.state, issuer: backend.issuer.state }),
    'context.json': formatJson({ now, sessions: Object.fromEntries(sessions), references }),
  };
}

void runScript(async (lifecycle) => {
  const outputDirectory = path.join(FIXTURES_DIRECTORY, version);
  if (existsSync(outputDirectory)) {
    throw new StartupError(`${outputDirectory} exists. A released fixture is never regenerated.`);
  }
  const files = await runWithEmulators(lifecycle, readPortOffset(TEST_PORT_OFFSET), () => {
    const backend = new TestBackend();
    return createFixtureFiles(backend).finally(() => backend.dispose());
  });
  await mkdir(outputDirectory);
  for (const [fileName, text] of Object.entries<string>(files)) {
    await writeFile(path.join(outputDirectory, fileName), text);
  }
  console.log(`Wrote ${outputDirectory}. The outbox failures logged above are intended.`);
});
