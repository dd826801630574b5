import type { Page } from '@playwright/test';
import { crashAtLaunch } from './screens/startupStates';
import { createFamily, expect, test } from './support';
import { getBalance } from './support/parentFlows';
import { ports } from './support/testStack';

const BACKEND_PORTS = [ports.auth, ports.firestore, ports.functions];
// The Firestore SDK requests this image from google.com after its channel fails.
const CONNECTIVITY_PROBE_PATTERN = /cleardot\.gif/;

function getLoadButton(page: Page) {
  return page.getByRole('button', { name: 'Load money' });
}

/** Waits for live balances, then reloads with `blockedPorts` unreachable and the network up. */
async function restartWithBlockedPorts(page: Page, blockedPorts: number[]) {
  await expect(getLoadButton(page)).toBeEnabled();
  await page.route(CONNECTIVITY_PROBE_PATTERN, (route) => route.abort('internetdisconnected'));
  const isBlockedUrl = (url: URL) => blockedPorts.includes(Number(url.port));
  await page.route(isBlockedUrl, (route) => route.abort('internetdisconnected'));
  await page.reload();
  return { unblockPorts: () => page.unroute(isBlockedUrl) };
}

test.beforeEach(({ consoleErrors }) => {
  consoleErrors.allowPattern(/Could not reach Cloud Firestore backend/);
});

test('a cold start with the back end unreachable shows the cached balances', async ({
  openApp,
}) => {
  const { parent } = await createFamily({
    balanceCents: 4250,
    kids: [{ firstName: 'Ava', spendCents: 825 }],
  });
  const page = await openApp(parent);

  await restartWithBlockedPorts(page, BACKEND_PORTS);

  await expect(page.getByText(/^Updated .*\d:\d\d/)).toBeVisible();
  await expect(getBalance(page)).toHaveText('$42.50');
  await expect(page.getByRole('button', { name: /^Ava Card on/ })).toContainText('$8.25');
});

test('money actions are disabled while only Firestore is unreachable', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent);

  await restartWithBlockedPorts(page, [ports.firestore]);

  await expect(getLoadButton(page)).toBeDisabled();
  await page.getByRole('button', { name: /^Ava Card on/ }).click();
  await expect(page.getByRole('button', { name: 'Send money' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Take back' })).toBeDisabled();
});

test('the app recovers without a reload when the back end is reachable again', async ({
  openApp,
}) => {
  const { parent, kids } = await createFamily({ balanceCents: 5000 });
  const page = await openApp(parent);
  const { unblockPorts } = await restartWithBlockedPorts(page, BACKEND_PORTS);
  await expect(getLoadButton(page)).toBeDisabled();
  await parent.sendCommand('sendToKid', { kidId: kids[0].kidId, amountCents: 500 });

  await unblockPorts();

  await expect(getBalance(page)).toHaveText('$45.00');
  await expect(getLoadButton(page)).toBeEnabled();
  await expect(page.getByText(/^Updated /)).toBeHidden();
});

test('an open sheet keeps its amount through a network outage', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent);
  const submitButton = page.getByRole('button', { name: 'Load $35.00' });
  await getLoadButton(page).click();
  await page.getByLabel('Amount').fill('35');

  await page.context().setOffline(true);
  await expect(submitButton).toBeDisabled();
  await page.context().setOffline(false);
  await submitButton.click();

  await expect(page.getByText('$35.00 arrives')).toBeVisible();
});

test('Try again opens the app after its code failed to download', async ({
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/Loading module .* failed/);
  const { parent } = await createFamily();
  const page = await openApp(parent);
  await expect(getLoadButton(page)).toBeEnabled();
  await crashAtLaunch(page);
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getLoadButton(page)).toBeEnabled();
});
