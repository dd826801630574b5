import express from 'express';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { assertPortsAvailable } from '../../../dev/stack/preflight';
import { runScript } from '../../../dev/stack/runScript';
import { serveOnLoopback } from '../../../dev/stack/services';
import { startBackend } from '../../../dev/stack/startBackend';
import { appExportDirectory, portOffset, ports, STACK_INFO_PATH, urls } from './testStack';

const appServer = express()
  .get(STACK_INFO_PATH, (_request, response) => response.type('text').send(ROOT_DIRECTORY))
  .use(express.static(appExportDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: appExportDirectory }));

void runScript(async (lifecycle) => {
  await assertPortsAvailable({ app: ports.app });
  await startBackend(lifecycle, { portOffset });
  await serveOnLoopback(lifecycle, ports.app, appServer);
  console.log(`Test stack ready (pid ${process.pid}). App ${urls.app}, sandbox ${urls.sandbox}`);
  await lifecycle.waitForShutdown();
});
