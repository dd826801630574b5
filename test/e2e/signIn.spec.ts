import type { Page } from '@playwright/test';
import {
  createFamily,
  createVerifiedParent,
  expect,
  generateEmail,
  getMailedCode,
  KID_PIN,
  test,
} from './support';
import {
  confirmDialog,
  expectWelcomeScreen,
  getButton,
  submitPairingCode,
} from './support/accountSteps';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

async function enterMailedCode(page: Page, email: string) {
  await page.getByLabel('6-digit code').fill(await getMailedCode(email));
}

test('a new parent corrects a mistyped address and reaches onboarding', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await getButton(page, 'Create a parent account').click();
  await requestCode(page, `typo-${email}`);

  await getButton(page, 'Change e-mail').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue(`typo-${email}`);
  await requestCode(page, email);
  await enterMailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Step 1 of 4' })).toBeVisible();
});

test('a sign-in survives a restart', async ({ openApp }) => {
  const { email } = await createVerifiedParent();
  const page = await openApp(null);
  await getButton(page, 'Sign in').click();
  await requestCode(page, email);
  await enterMailedCode(page, email);
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();

  const storageState = await page.context().storageState({ indexedDB: true });
  await page.close();
  const restartedPage = await openApp(null, { storageState, path: '/devices' });

  // The device list is never cached, so it shows that the server accepts the restored session.
  await expect(restartedPage.getByText('This one')).toBeVisible();
});

test('a resent code replaces an expired one', async ({ openApp, stackClock }) => {
  const email = generateEmail();
  const page = await openApp(null, { path: '/sign-up' });
  await requestCode(page, email);
  await stackClock.advanceHours(1);
  await enterMailedCode(page, email);
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();

  await getButton(page, 'Resend code').click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await enterMailedCode(page, email);

  await expect(page.getByRole('heading', { name: 'Step 1 of 4' })).toBeVisible();
});

test('a failed code request shows progress, then an error with a retry', async ({ openApp }) => {
  const page = await openApp(null, { path: '/sign-in' });
  await page.route(
    '**/us-central1/signIn',
    async (route) => {
      await expect(getButton(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
  await page.getByLabel('E-mail address').fill(generateEmail());
  await getButton(page, 'Send code').click();
  await expect(page.getByText("We couldn't reach Pennyburrow")).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Check your e-mail')).toBeVisible();
});

test('a kid pairs with a code and PIN', async ({ openApp }) => {
  const {
    kids: [ava],
  } = await createFamily();
  const page = await openApp(null);

  await submitPairingCode(page, ava.pairingCode, KID_PIN);

  await expect(page.getByRole('heading', { name: 'Hi, Ava' })).toBeVisible();
});

test('a kid signs out from the settings behind the Home avatar', async ({ openApp }) => {
  const {
    kids: [ava],
  } = await createFamily();
  const page = await openApp(ava);

  await getButton(page, 'Your profile').click();
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out?', 'Sign out');

  await expectWelcomeScreen(page);
});
