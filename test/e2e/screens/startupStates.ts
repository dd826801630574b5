import type { Page } from '@playwright/test';
import { ports } from '../support/testStack';

/** The chunk that `App` loads after its first paint. */
const APP_ROOT_CHUNK_PATTERN = /\/AppRoot-\w+\.js$/;

export async function stallAtLaunch(page: Page) {
  // A handler that does nothing leaves the request pending.
  await page.route(APP_ROOT_CHUNK_PATTERN, () => {});
  await page.reload({ waitUntil: 'domcontentloaded' });
  await page
    .getByText(/^(Updating|Opening…)$/)
    .filter({ visible: true })
    .waitFor();
}

export async function crashAtLaunch(page: Page) {
  await page.route(APP_ROOT_CHUNK_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
}

export async function restartWithoutBalances(page: Page) {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes('/members/')) localStorage.removeItem(key);
    }
  });
  // The Firestore SDK requests cleardot.gif from google.com after its channel fails.
  await page.route(
    (url) => Number(url.port) === ports.firestore || url.pathname.endsWith('cleardot.gif'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.reload();
  await page.getByText('No connection').waitFor();
}
