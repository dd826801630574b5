import { createFamily, createVerifiedParent, expect, sandbox, test } from '../support';
import { addKidOnScreen, getBalance } from '../support/parentFlows';

test('acceptance check 1: Add kid is disabled with the limit message after five kids', async ({
  openApp,
}) => {
  const page = await openApp(await createVerifiedParent());

  for (const firstName of ['Ava', 'Leo', 'Mia', 'Noah', 'Zoë']) {
    await addKidOnScreen(page, firstName);
  }

  await expect(page.getByRole('button', { name: /^Lock .*'s card$/ })).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'Add kid' })).toBeDisabled();
  await expect(page.getByText('Families can have up to 5 kids')).toBeVisible();
});

test('acceptance check 2: a $50 load is pending until its settlement event', async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant('2027-01-14T17:00:00.000Z');
  const { familyId, parent } = await createFamily({ balanceCents: 0 });
  const page = await openApp(parent);

  await page.getByRole('button', { name: 'Load money' }).click();
  await expect(page.getByText('Available Wed, Jan 20 (3 business days)')).toBeVisible();
  await page.getByRole('button', { name: 'Load $50.00' }).click();

  await expect(page.getByText('$50.00 arrives Wed, Jan 20')).toBeVisible();
  await expect(getBalance(page)).toHaveText('$0.00');

  const { transfers } = await sandbox.get('/family', { familyId });
  await sandbox.post('/bank/transfer', { familyId, transferId: transfers[0].id, event: 'settle' });

  await expect(getBalance(page)).toHaveText('$50.00');
  await expect(page.getByText('$50.00 arrives')).toBeHidden();
});

test('acceptance check 10: offline, Load money is disabled and cached balances have a timestamp', async ({
  openApp,
}) => {
  const { parent } = await createFamily({
    balanceCents: 4250,
    kids: [{ firstName: 'Ava', spendCents: 825 }],
  });
  const page = await openApp(parent);
  await expect(page.getByRole('button', { name: 'Load money' })).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByRole('button', { name: 'Load money' })).toBeDisabled();
  await expect(page.getByText(/^Updated .*\d:\d\d\s[AP]M$/)).toBeVisible();
  await expect(getBalance(page)).toHaveText('$42.50');
  await expect(page.getByRole('button', { name: /^Ava Card on/ })).toContainText('$8.25');
});
