import type { Page } from '@playwright/test';
import {
  attemptPurchase,
  createFamily,
  expect,
  KID_PIN,
  PARENT_PIN,
  sandbox,
  test,
} from './support';

const FULL_NUMBER_PATTERN = /^(\d{4} ){3}\d{4}$/;

async function createFamilyWithKid(age = 13) {
  const { parent, kids } = await createFamily({
    kids: [{ firstName: 'Ava', age, spendCents: 3000 }],
  });
  return { parent, ava: kids[0] };
}

async function revealWithOwnPin(page: Page) {
  await page.getByRole('button', { name: 'Show card number' }).click();
  await page.getByLabel('Your PIN').fill(KID_PIN);
  await expect(page.getByText(FULL_NUMBER_PATTERN)).toBeVisible();
}

test("a kid under 13 reveals the number only with a parent's PIN", async ({ openApp }) => {
  const { ava } = await createFamilyWithKid(10);
  const page = await openApp(ava, { path: '/card' });
  await page.getByRole('button', { name: 'Show card number' }).click();

  await page.getByLabel("Parent's PIN").fill(KID_PIN);
  await expect(page.getByText("That isn't a parent's PIN")).toBeVisible();

  await page.getByLabel("Parent's PIN").fill(PARENT_PIN);
  await expect(page.getByText(FULL_NUMBER_PATTERN)).toBeVisible();
});

test('a revealed number can be copied', async ({ openApp }) => {
  const { ava } = await createFamilyWithKid();
  const page = await openApp(ava, {
    path: '/card',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await revealWithOwnPin(page);
  const displayedNumber = await page.getByText(FULL_NUMBER_PATTERN).innerText();

  await page.getByRole('button', { name: 'Copy number' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(displayedNumber.replaceAll(' ', ''));
});

test('a revealed number is masked after 30 seconds', async ({ openApp }) => {
  const { ava } = await createFamilyWithKid();
  const page = await openApp(ava, { path: '/card' });
  await page.clock.install();
  await revealWithOwnPin(page);

  await page.clock.fastForward(30_000);

  await expect(page.getByText(FULL_NUMBER_PATTERN)).toHaveCount(0);
});

test('a revealed number is masked when the screen loses focus', async ({ openApp }) => {
  const { ava } = await createFamilyWithKid();
  const page = await openApp(ava, { path: '/card' });
  await revealWithOwnPin(page);

  await page.getByRole('tab', { name: 'Vault' }).click();

  await expect(page.getByText(FULL_NUMBER_PATTERN)).toHaveCount(0);
});

test('a revealed number is masked when the app goes to the background', async ({ openApp }) => {
  const { ava } = await createFamilyWithKid();
  const page = await openApp(ava, { path: '/card' });
  await revealWithOwnPin(page);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByText(FULL_NUMBER_PATTERN)).toHaveCount(0);
});

test('a kid can lock the card but has no control to unlock it', async ({ openApp }) => {
  const { ava } = await createFamilyWithKid();
  const page = await openApp(ava, { path: '/card' });

  await page.getByRole('button', { name: 'Lock my card' }).click();
  await page.getByRole('button', { name: 'Lock it' }).click();

  await expect(page.getByText('Ask a parent to unlock it')).toBeVisible();
  await expect(page.getByRole('button', { name: /lock/i })).toHaveCount(0);
});

test('a physical card goes from ordered to shipped to active', async ({ openApp }) => {
  const { ava } = await createFamilyWithKid();
  const page = await openApp(ava, { path: '/card' });
  await expect(page.getByRole('button', { name: 'Physical card Ordered' })).toBeVisible();

  const { last4 } = await sandbox.post('/card/ship', { familyId: ava.familyId, kidId: ava.kidId });
  await page.getByRole('button', { name: 'Physical card Shipped' }).click();
  await page.getByRole('button', { name: 'Activate card' }).click();
  await page.getByLabel('Last 4 digits').fill(last4);

  await expect(page.getByText(`•••• •••• •••• ${last4}`)).toBeVisible();
});

test('replacing a lost card cancels it and shows the new one', async ({ openApp }) => {
  const { parent, ava } = await createFamilyWithKid();
  const page = await openApp(parent, { path: `/kids/${ava.kidId}` });
  await page.getByRole('button', { name: 'Virtual card' }).click();
  await page.getByRole('button', { name: 'Replace' }).click();
  const lostCardPath = new URL(page.url()).pathname;

  await page.getByRole('button', { name: 'Replace card' }).click();

  await expect(page).toHaveURL((url) => url.pathname !== lostCardPath);
  await expect(page.getByRole('button', { name: 'Show card number' })).toBeEnabled();
  const kidPage = await openApp(ava, { path: lostCardPath });
  await expect(kidPage.getByText('This card was canceled')).toBeVisible();
});

test('the ATM switch allows cash withdrawals', async ({ openApp }) => {
  const { parent, ava } = await createFamilyWithKid();
  const page = await openApp(parent, { path: `/kids/${ava.kidId}?tab=limits` });

  await page.getByRole('switch', { name: 'ATM' }).click();

  await expect(page.getByRole('switch', { name: 'ATM' })).toBeChecked();
  expect(await attemptPurchase(ava, 2000, { mcc: '6011', channel: 'atm' })).toMatchObject({
    approved: true,
  });
});

test('Kid Home shows what a daily limit leaves to spend', async ({ openApp, stackClock }) => {
  await stackClock.setInstant('2027-01-11T17:00:00.000Z');
  const { parent, ava } = await createFamilyWithKid();
  await parent.sendCommand('setLimits', {
    kidId: ava.kidId,
    dailyCents: 1000,
    blockedCategories: [],
    atmAllowed: false,
  });
  await attemptPurchase(ava, 350);

  const page = await openApp(ava);

  await expect(page.getByText('You can spend $6.50 today')).toBeVisible();
});
