import { createFamily, createVerifiedParent, expect, sandbox, test } from './support';
import { linkBankOnScreen } from './support/parentFlows';

test('a second account can be linked and made the default for loads', async ({ openApp }) => {
  const { parent } = await createFamily({ kids: [] });
  const page = await openApp(parent, { path: '/banks' });

  await linkBankOnScreen(page, 'Link another account', 'Rainy Day Savings');
  await page.getByRole('button', { name: 'Rainy Day Savings' }).click();
  await page.getByRole('button', { name: 'Make default' }).click();
  await page.getByRole('button', { name: 'Load money' }).click();

  await expect(page.getByRole('dialog', { name: 'Load money' })).toContainText('4321 · Default');
});

test('closing the hosted page lets the parent start again', async ({ openApp }) => {
  const page = await openApp(await createVerifiedParent(), { path: '/banks' });
  const linkButton = page.getByRole('button', { name: 'Link a bank account' });
  const popupPromise = page.waitForEvent('popup');
  await linkButton.click();

  await (await popupPromise).close();

  await expect(linkButton).toBeEnabled();
});

test('an account can be removed only after its pending transfer settles', async ({ openApp }) => {
  const { familyId, parent, bankAccountId } = await createFamily({ kids: [] });
  const { transferId } = await parent.sendCommand('createLoad', {
    bankAccountId,
    amountCents: 2000,
  });
  const page = await openApp(parent, { path: '/banks' });
  await page.getByRole('button', { name: 'Everyday Checking' }).click();
  await expect(page.getByText('once its pending transfer finishes')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove account' })).toBeDisabled();

  await sandbox.post('/bank/transfer', { familyId, transferId, event: 'settle' });
  await page.getByRole('button', { name: 'Remove account' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Link a bank account' })).toBeVisible();
});
