import type { Page } from '@playwright/test';
import {
  expect,
  generateEmail,
  getMailedCode,
  KID_PIN,
  sandbox,
  signUpParent,
  test,
} from './support';
import { fillIdentitySteps, getButton, submitPairingCode } from './support/accountSteps';
import { addKidOnScreen, getBalance, linkBankOnScreen } from './support/parentFlows';

async function signUpOnScreen(page: Page, email: string) {
  await getButton(page, 'Create a parent account').click();
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getMailedCode(email));
}

async function completeOnboarding(page: Page) {
  await fillIdentitySteps(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Verify my identity').click();
}

test("a new family goes from sign-up to a kid's first purchase without a reload", async ({
  openApp,
}) => {
  test.slow();
  const email = generateEmail();
  const parentPage = await openApp(null);
  const kidPage = await openApp(null);

  await test.step('the parent signs up and links a bank', async () => {
    await signUpOnScreen(parentPage, email);
    await completeOnboarding(parentPage);
    await linkBankOnScreen(parentPage, 'Link a bank account', 'Everyday Checking');
    await getButton(parentPage, 'Back').click();
  });

  // A second sign-in with the same address returns the id that the sandbox routes require.
  const { familyId } = await signUpParent(email);

  await test.step('a $50 load settles', async () => {
    await getButton(parentPage, 'Load money').click();
    await getButton(parentPage, 'Load $50.00').click();
    await expect(parentPage.getByText('$50.00 arrives')).toBeVisible();
    const { transfers } = await sandbox.get('/family', { familyId });
    await sandbox.post('/bank/transfer', {
      familyId,
      transferId: transfers[0].id,
      event: 'settle',
    });
  });

  await test.step('a kid is added and paired', async () => {
    const pairingCode = await addKidOnScreen(parentPage, 'Ava');
    await submitPairingCode(kidPage, pairingCode, KID_PIN);
  });

  await test.step('the parent assigns a $5 chore', async () => {
    await parentPage.getByRole('tab', { name: 'Chores' }).click();
    await getButton(parentPage, 'New chore').click();
    await parentPage.getByLabel('Title').fill('Wash the bikes');
    await parentPage.getByLabel('Reward').fill('5');
    await getButton(parentPage, 'Assign chore').click();
    await parentPage.getByRole('tab', { name: 'Home' }).click();
  });

  await test.step('the kid marks it done and the parent approves', async () => {
    await getButton(kidPage, 'Mark done: Wash the bikes').click();
    await getButton(parentPage, 'Approve Wash the bikes for Ava').click();
    await expect(getBalance(kidPage)).toHaveText('$5.00');
  });

  await test.step('the kid spends $3', async () => {
    const { kids } = await sandbox.get('/family', { familyId });
    await sandbox.post('/card/purchase', {
      familyId,
      kidId: kids[0].id,
      amountCents: 300,
      merchant: 'Corner Deli',
      mcc: '5411',
    });
  });

  await expect(getBalance(parentPage)).toHaveText('$45.00');
  await expect(getBalance(kidPage)).toHaveText('$2.00');
});
