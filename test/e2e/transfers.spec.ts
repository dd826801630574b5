import { createFamily, expect, linkBankAccount, PARENT_PIN, sandbox, test } from './support';
import { getBalance, linkBankOnScreen } from './support/parentFlows';

async function createFamilyWithPendingLoad() {
  const { familyId, parent, bankAccountId } = await createFamily({ balanceCents: 0 });
  const { transferId } = await parent.sendCommand('createLoad', {
    bankAccountId,
    amountCents: 2000,
  });
  return { familyId, parent, transferId };
}

test('the usual amount loads in two taps', async ({ openApp }) => {
  const { parent } = await createFamily({ balanceCents: 7525 });
  const page = await openApp(parent);

  await page.getByRole('button', { name: 'Load money' }).click();
  await page.getByRole('button', { name: 'Load $75.25' }).click();

  await expect(page.getByText('$75.25 arrives')).toBeVisible();
});

test('a load comes from the selected account', async ({ openApp }) => {
  const { parent } = await createFamily({ balanceCents: 0, kids: [] });
  await linkBankAccount(parent, { nickname: 'Rainy Day Savings', last4: '4321' });
  const page = await openApp(parent, { path: '/transfers' });

  await page.getByRole('button', { name: 'Load money' }).click();
  await page.getByRole('button', { name: 'From: Everyday Checking' }).click();
  await page.getByRole('radio', { name: 'Rainy Day Savings' }).click();
  await page.getByRole('button', { name: 'Load $50.00' }).click();
  await page.getByRole('button', { name: 'Load from bank' }).click();

  await expect(page.getByText('Rainy Day Savings •••• 4321')).toBeVisible();
});

test('a pending load can be canceled', async ({ openApp }) => {
  const { parent } = await createFamilyWithPendingLoad();
  const page = await openApp(parent);

  await page.getByRole('button', { name: '$20.00 arrives' }).click();
  await page.getByRole('button', { name: 'Load from bank' }).click();
  await page.getByRole('button', { name: 'Cancel load' }).click();
  await page.getByRole('button', { name: 'Stop load' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Load from bank' })).toContainText('Canceled');
});

test('a load that failed for insufficient funds is retried from Home', async ({ openApp }) => {
  const { familyId, parent, transferId } = await createFamilyWithPendingLoad();
  await sandbox.post('/bank/transfer', { familyId, transferId, event: 'fail', code: 'R01' });
  const page = await openApp(parent);
  await expect(page.getByText('There was not enough money in the bank account')).toBeVisible();

  await page.getByRole('button', { name: 'Retry the $20.00 load' }).click();

  await expect(page.getByText('$20.00 arrives')).toBeVisible();
  await expect(page.getByText('$20 load failed')).toBeHidden();
});

test('an unauthorized load can be retried after the account is linked again', async ({
  openApp,
}) => {
  const { familyId, parent, transferId } = await createFamilyWithPendingLoad();
  await sandbox.post('/bank/transfer', { familyId, transferId, event: 'fail', code: 'R10' });
  const page = await openApp(parent);

  await page.getByRole('button', { name: 'Fix the $20 load' }).click();
  await linkBankOnScreen(page, 'Link the account again', 'Everyday Checking');
  await page.getByRole('button', { name: 'Retry the $20.00 load' }).click();

  await expect(page.getByText('$20.00 is on its way')).toBeVisible();
});

test('a negative balance is explained and can be covered from Home', async ({ openApp }) => {
  const { familyId, parent, transferId } = await createFamily({
    balanceCents: 3800,
    kids: [{ firstName: 'Ava', spendCents: 1200 }],
  });
  await sandbox.post('/bank/transfer', { familyId, transferId, event: 'return' });
  const page = await openApp(parent);
  await expect(getBalance(page)).toHaveText('−$12.00');
  await expect(page.getByText('Your bank took back a load')).toBeVisible();

  await page.getByRole('button', { name: 'Cover $12.00' }).click();
  await page.getByRole('button', { name: 'Load $12.00' }).click();

  await expect(page.getByText('Money is on its way to cover $12.00')).toBeVisible();
});

test('the last 37 cents can be sent to the bank with the PIN', async ({ openApp }) => {
  const { parent } = await createFamily({
    balanceCents: 37,
    kids: [{ firstName: 'Ava', spendCents: 500 }],
  });
  const page = await openApp(parent, { path: '/transfers' });

  await page.getByRole('button', { name: 'Send to bank' }).click();
  await page.getByRole('radio', { name: 'All of it' }).click();
  await page.getByLabel('Your PIN').fill(PARENT_PIN);
  await page.getByRole('button', { name: 'Send $0.37' }).click();

  await expect(page.getByRole('button', { name: 'Transfer to bank' })).toContainText('−$0.37');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getBalance(page)).toHaveText('$0.00');
});
