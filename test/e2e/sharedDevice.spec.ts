import type { Page } from '@playwright/test';
import {
  createChore,
  createFamily,
  expect,
  getMailedCode,
  hasStoredPhoto,
  KID_PIN,
  PARENT_PIN,
  submitWithPhoto,
  test,
} from './support';
import { confirmDialog, expectWelcomeScreen, getButton } from './support/accountSteps';

/** Shares a parent's device with two kids who have never paired. Ends on the lock screen. */
async function setUpSharedDevice(openApp) {
  const family = await createFamily({
    balanceCents: 4200,
    kids: [
      { firstName: 'Ava', spendCents: 1100 },
      { firstName: 'Leo', spendCents: 700 },
    ],
  });
  const page: Page = await openApp(family.parent, { path: '/devices', permissions: ['camera'] });
  await getButton(page, /^Share this device/).click();
  await page.getByLabel('Device name').fill('Kitchen tablet');
  await getButton(page, 'Share and lock').click();
  await expectLockScreen(page);
  return { ...family, page };
}

async function expectLockScreen(page: Page) {
  await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();
}

async function enterPin(page: Page, firstName: string, pin: string) {
  await getButton(page, new RegExp(`^${firstName}`)).click();
  await page.getByLabel('Your PIN').fill(pin);
}

async function unlockDevice(page: Page, firstName: string, pin: string) {
  await enterPin(page, firstName, pin);
  await getButton(page, 'Switch person').waitFor();
}

async function lockDevice(page: Page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Switch person').click();
  await expectLockScreen(page);
}

function moveToBackground(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

test('each PIN opens only its own account', async ({ openApp }) => {
  const { page } = await setUpSharedDevice(openApp);

  await enterPin(page, 'Jordan', KID_PIN);
  await expect(page.getByText("That PIN isn't right")).toBeVisible();
  await page.getByLabel('Your PIN').fill(PARENT_PIN);
  await expect(page.getByTestId('balance-amount')).toHaveText('$42.00');
  await lockDevice(page);
  await unlockDevice(page, 'Leo', KID_PIN);

  await expect(page.getByTestId('balance-amount')).toHaveText('$7.00');
  await expect(page.getByText(/Ava|\$42|\$11/)).toHaveCount(0);
});

test('a restart locks the device, which has stored no token or cache', async ({ openApp }) => {
  const { page } = await setUpSharedDevice(openApp);
  await unlockDevice(page, 'Jordan', PARENT_PIN);
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));

  await page.reload();

  await expectLockScreen(page);
  expect(storageKeys).toEqual([expect.stringMatching(/\/sharedDevice$/)]);
});

test("a parent's e-mail sign-in on a shared device also ends at a restart", async ({ openApp }) => {
  const { page, parent } = await setUpSharedDevice(openApp);
  await getButton(page, 'Parent? Sign in with e-mail').click();
  await page.getByLabel('E-mail address').fill(parent.email);
  await getButton(page, 'Send code').click();
  await page.getByText('Check your e-mail').waitFor();
  await page.getByLabel('6-digit code').fill(await getMailedCode(parent.email));
  await getButton(page, 'Switch person').waitFor();

  await page.reload();

  await expectLockScreen(page);
});

test('the device locks while offline, and unlocks after reconnecting', async ({ openApp }) => {
  const { page } = await setUpSharedDevice(openApp);
  await unlockDevice(page, 'Jordan', PARENT_PIN);

  await page.context().setOffline(true);
  await lockDevice(page);
  await page.context().setOffline(false);
  await unlockDevice(page, 'Ava', KID_PIN);

  await expect(page.getByTestId('balance-amount')).toHaveText('$11.00');
});

test('the idle timeout warns and then locks the device', async ({ openApp, stackClock }) => {
  const { page } = await setUpSharedDevice(openApp);
  await unlockDevice(page, 'Jordan', PARENT_PIN);

  await stackClock.advanceHours(4.5 / 60);
  await confirmDialog(page, 'Still there?', "I'm still here");
  await stackClock.advanceHours(5 / 60);

  await expectLockScreen(page);
});

test('the background timeout locks the device', async ({ openApp, stackClock }) => {
  const { page } = await setUpSharedDevice(openApp);
  await unlockDevice(page, 'Ava', KID_PIN);

  await moveToBackground(page);
  await stackClock.advanceHours(2 / 60);

  await expectLockScreen(page);
});

test("a kid's chore photo survives a switch, and is erased when the device is unlinked", async ({
  openApp,
}) => {
  const { page, parent, kids } = await setUpSharedDevice(openApp);
  await createChore(parent, kids[0]);
  await unlockDevice(page, 'Ava', KID_PIN);
  await page.getByRole('tab', { name: 'Chores' }).click();
  await submitWithPhoto(page);

  await lockDevice(page);
  await unlockDevice(page, 'Leo', KID_PIN);
  expect(await hasStoredPhoto(page)).toBe(true);

  const parentPage = await openApp(parent, { path: '/devices' });
  await getButton(parentPage, /^Kitchen tablet/).click();
  await getButton(parentPage, 'Unlink device').click();
  await confirmDialog(parentPage, 'Unlink Kitchen tablet?', 'Unlink');

  await expectWelcomeScreen(page);
  await expect.poll(() => hasStoredPhoto(page)).toBe(false);
});
