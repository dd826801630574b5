import type { Page } from '@playwright/test';
import {
  createFamily,
  createVerifiedParent,
  expect,
  expectNoAxeViolations,
  sandbox,
  test,
  urls,
} from '../support';

async function openSandboxPage(page: Page, familyId: string) {
  await page.goto(urls.sandbox);
  await page.getByRole('combobox', { name: 'Family' }).selectOption(familyId);
  await expect(page.locator(`a[href*="${familyId}"]`).first()).toBeVisible();
}

test('the page settles a pending load', async ({ page }) => {
  const { familyId, parent, bankAccountId } = await createFamily({ balanceCents: 0 });
  await parent.sendCommand('createLoad', { bankAccountId, amountCents: 5000 });
  await openSandboxPage(page, familyId);
  await page.getByRole('button', { name: 'Settle', exact: true }).click();

  await expect(page.getByRole('status')).toHaveText('Event delivered.');
  expect((await sandbox.get('/family', { familyId })).family.familyBalanceCents).toBe(5000);
});

test('the page shows markup in a merchant name as text', async ({ page }) => {
  const { familyId } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 1000 }] });
  await openSandboxPage(page, familyId);
  await page.getByLabel('Merchant').fill('<b>Toys</b> & Co');
  await page.getByRole('button', { name: 'Swipe card' }).click();

  await expect(page.getByRole('region', { name: 'Purchases' })).toContainText('<b>Toys</b> & Co');
});

test('the page has no accessibility violations', async ({ page }) => {
  await openSandboxPage(page, (await createFamily()).familyId);
  await expectNoAxeViolations(page);
});

test('the bank page redirects to returnUrl with an exchangeable token', async ({ page }) => {
  const parent = await createVerifiedParent();
  const { url } = await parent.sendCommand('startBankLink', { returnUrl: urls.sandbox });
  await page.goto(url);
  await page.getByRole('button', { name: 'Everyday Checking' }).click();
  await page.waitForURL(/publicToken=/);

  const publicToken = new URL(page.url()).searchParams.get('publicToken') ?? '';
  expect(await parent.sendCommand('finishBankLink', { publicToken })).toHaveProperty(
    'bankAccountId',
  );
});
