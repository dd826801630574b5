import path from 'node:path';
import { getPorts } from '../../../dev/ports';
import { SandboxClient } from '../../../dev/sandbox/SandboxClient';
import { getCacheDirectory } from '../../../dev/stack/paths';
import { readPortOffset, TEST_PORT_OFFSET } from '../../../dev/stack/portOffset';
import { getStackUrls } from '../../../dev/urls';

/** Served only by a test stack, and names the checkout that it runs from. */
export const STACK_INFO_PATH = '/test-stack';

export const portOffset = readPortOffset(TEST_PORT_OFFSET);
export const ports = getPorts(portOffset);
export const urls = getStackUrls(ports);
export const appExportDirectory = path.join(getCacheDirectory(portOffset), 'app');
export const sandbox = new SandboxClient(urls.sandbox);
