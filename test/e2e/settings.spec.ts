import type { Page } from '@playwright/test';
import {
  createFamily,
  createVerifiedParent,
  expect,
  getMailedCode,
  PARENT_PIN,
  sandbox,
  test,
} from './support';
import {
  confirmDialog,
  expectWelcomeScreen,
  fillNewPin,
  getButton,
  submitPairingCode,
} from './support/accountSteps';

const NEW_PIN = '7391';

async function expectPinAccepted(
  { parent, bankAccountId }: Awaited<ReturnType<typeof createFamily>>,
  pin: string,
) {
  const withdrawal = parent.sendCommand('withdraw', { bankAccountId, amountCents: 100, pin });
  await expect(withdrawal).resolves.toHaveProperty('transferId');
}

async function listStorageKeys(page: Page, memberId: string) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.includes(memberId));
}

test('a parent saves a new address', async ({ openApp }) => {
  const parent = await createVerifiedParent();
  const page = await openApp(parent, { path: '/settings' });

  await getButton(page, /Profile and address/).click();
  await page.getByLabel('Street address').fill('9 Oak Lane');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  const { parents } = await sandbox.get('/family', { familyId: parent.familyId });
  expect(parents[0].address).toMatchObject({ line1: '9 Oak Lane', city: 'Albany' });
});

test('a parent changes the time zone', async ({ openApp }) => {
  const page = await openApp(await createVerifiedParent(), { path: '/settings' });

  await getButton(page, 'Time zone Eastern').click();
  await page.getByRole('radio', { name: 'Pacific' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Time zone Pacific')).toBeVisible();
});

test('a parent changes the PIN with the current one', async ({ openApp }) => {
  const family = await createFamily({ kids: [] });
  const page = await openApp(family.parent, { path: '/settings' });

  await getButton(page, /^Change PIN/).click();
  await page.getByLabel('Current PIN').fill(PARENT_PIN);
  await fillNewPin(page, NEW_PIN);
  await getButton(page, 'Save PIN').click();

  await expect(page.getByText('PIN changed')).toBeVisible();
  await expectPinAccepted(family, NEW_PIN);
});

test('a parent resets the PIN with an e-mailed code', async ({ openApp }) => {
  const family = await createFamily({ kids: [] });
  const page = await openApp(family.parent, { path: '/settings' });

  await getButton(page, /^Forgot your PIN/).click();
  await getButton(page, 'Send code').click();
  await expect(page.getByText('We sent a code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getMailedCode(family.parent.email));
  await fillNewPin(page, NEW_PIN);
  await getButton(page, 'Save PIN').click();

  await expect(page.getByText('Your new PIN is set')).toBeVisible();
  await expectPinAccepted(family, NEW_PIN);
});

test('a renewed pairing code and PIN sign the kid in', async ({ openApp }) => {
  const { parent } = await createFamily();
  const parentPage = await openApp(parent, { path: '/settings' });

  await getButton(parentPage, /^Ava/).click();
  await getButton(parentPage, /^New pairing code and PIN/).click();
  await fillNewPin(parentPage, NEW_PIN);
  await getButton(parentPage, 'Get pairing code').click();
  const pairingCode = await parentPage.getByTestId('pairing-code').innerText();
  const kidPage = await openApp(null);
  await submitPairingCode(kidPage, pairingCode, NEW_PIN);

  await expect(kidPage.getByRole('heading', { name: 'Hi, Ava' })).toBeVisible();
});

test('an unlinked device shows Welcome and has no cached data', async ({ openApp }) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily();
  const kidPage = await openApp(ava);
  await expect.poll(() => listStorageKeys(kidPage, ava.kidId)).not.toEqual([]);
  const parentPage = await openApp(parent, { path: '/devices' });

  await getButton(parentPage, 'Unlink Sandbox browser').click();
  await confirmDialog(parentPage, 'Unlink Sandbox browser?', 'Unlink');

  await expectWelcomeScreen(kidPage);
  await expect.poll(() => listStorageKeys(kidPage, ava.kidId)).toEqual([]);
});

test("signing out everywhere ends all of the parent's sessions", async ({ openApp }) => {
  const parent = await createVerifiedParent();
  const page = await openApp(parent, { path: '/devices' });

  await getButton(page, 'Sign out everywhere').click();
  await confirmDialog(page, 'Sign out everywhere?', 'Sign out');

  await expectWelcomeScreen(page);
  await expect(parent.sendCommand('requestPinReset', {})).rejects.toMatchObject({
    status: 'UNAUTHENTICATED',
  });
});
