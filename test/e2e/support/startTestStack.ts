import express from 'express';
import { createDemoFamily } from '../../../dev/demo/createDemoFamily';
import type { Sandbox } from '../../../dev/sandbox/createSandbox';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { assertPortsAvailable } from '../../../dev/stack/preflight';
import { runScript } from '../../../dev/stack/runScript';
import { serveOnLoopback } from '../../../dev/stack/services';
import { startBackend } from '../../../dev/stack/startBackend';
import { appExportDirectory, portOffset, ports, STACK_INFO_PATH, urls } from './testStack';

/** Serves the exported app, and the routes under `STACK_INFO_PATH` that only tests call. */
function createAppServer(sandbox: Sandbox) {
  return express()
    .get(STACK_INFO_PATH, (_request, response) => response.type('text').send(ROOT_DIRECTORY))
    .post(`${STACK_INFO_PATH}/demo-family`, async (_request, response) => {
      sandbox.state.demoFamilyId ??= await createDemoFamily(sandbox);
      response.json({ familyId: sandbox.state.demoFamilyId });
    })
    .get(`${STACK_INFO_PATH}/documents`, async ({ query }, response) => {
      const snapshot = await sandbox.runtime.firestore.collection(String(query.path)).get();
      response.json(snapshot.docs.map((document) => document.data()));
    })
    .use(express.static(appExportDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: appExportDirectory }));
}

void runScript(async (lifecycle) => {
  await assertPortsAvailable({ app: ports.app });
  const sandbox = await startBackend(lifecycle, { portOffset });
  await serveOnLoopback(lifecycle, ports.app, createAppServer(sandbox));
  console.log(`Test stack ready (pid ${process.pid}). App ${urls.app}, sandbox ${urls.sandbox}`);
  await lifecycle.waitForShutdown();
});
