import { rm } from 'node:fs/promises';
import { getPorts } from './ports';
import { getDataDirectory } from './stack/paths';
import { DEV_PORT_OFFSET, readPortOffset } from './stack/portOffset';
import { isPortAvailable } from './stack/preflight';
import { runScript } from './stack/runScript';
import { StartupError } from './stack/StartupError';

void runScript(async () => {
  const portOffset = readPortOffset(DEV_PORT_OFFSET);
  if (!(await isPortAvailable(getPorts(portOffset).sandbox))) {
    throw new StartupError('Stop `npm run dev` first: it saves its data again when it exits.');
  }
  await rm(getDataDirectory(portOffset), { recursive: true, force: true });
  console.log('Deleted the development data.');
});
