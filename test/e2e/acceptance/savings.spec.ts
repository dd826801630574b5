import { createFamily, createSettledLoad, expect, sandbox, test } from '../support';

const MONDAY_NOON = '2027-01-11T17:00:00.000Z';
const FRIDAY_NOON = '2027-01-15T17:00:00.000Z';

test('acceptance check 4: a $10 allowance at 30% pays $7 to spend and $3 to the vault', async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant(MONDAY_NOON);
  const {
    parent,
    kids: [ava],
  } = await createFamily();
  const parentPage = await openApp(parent, { path: `/kids/${ava.kidId}?tab=allowance` });
  await parentPage.getByRole('button', { name: 'Set up allowance' }).click();
  await parentPage.getByLabel('Amount').fill('10');
  await parentPage.getByRole('radio', { name: 'Fri' }).click();
  await parentPage.getByRole('button', { name: '5% more' }).click({ clickCount: 6 });
  await parentPage.getByRole('button', { name: 'Save allowance' }).click();
  await expect(parentPage.getByText('Every Friday')).toBeVisible();

  await stackClock.setInstant(FRIDAY_NOON);
  await sandbox.post('/jobs', {});

  const kidPage = await openApp(ava);
  await expect(kidPage.getByText('$7.00', { exact: true })).toBeVisible();
  await expect(kidPage.getByRole('button', { name: 'Vault $3.00' })).toBeVisible();
});

test('acceptance check 5: an unfunded allowance waits, and is paid after funding', async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant(MONDAY_NOON);
  const {
    parent,
    bankAccountId,
    kids: [ava],
  } = await createFamily({ balanceCents: 200, kids: [{ firstName: 'Ava', spendCents: 300 }] });
  await parent.sendCommand('setAllowance', {
    kidId: ava.kidId,
    amountCents: 1000,
    frequency: 'weekly',
    dayOfPeriod: 5,
    startDate: '2027-01-11',
    enabled: true,
  });
  await stackClock.setInstant(FRIDAY_NOON);
  await sandbox.post('/jobs', {});
  const parentPage = await openApp(parent, { path: `/kids/${ava.kidId}?tab=allowance` });
  await expect(
    parentPage.getByRole('button', { name: 'Today $10.00 · Waiting for funds' }),
  ).toBeVisible();

  await createSettledLoad(parent, bankAccountId, 2000);
  await sandbox.post('/jobs', {});

  await expect(parentPage.getByRole('button', { name: 'Today Paid $10.00' })).toBeVisible();
  const kidPage = await openApp(ava);
  await expect(kidPage.getByText('$13.00', { exact: true })).toBeVisible();
});

test('acceptance check 9: with $8 to spend, moving $10 to the vault is refused and $8 succeeds', async ({
  openApp,
}) => {
  const { kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 800 }] });
  const page = await openApp(kids[0], { path: '/vault' });
  await page.getByRole('button', { name: 'Move in' }).click();

  await page.getByLabel('Amount').fill('10');
  await page.getByRole('button', { name: 'Move in $10.00' }).click();
  await expect(page.getByText('There is only $8.00 of spending money')).toBeVisible();

  await page.getByLabel('Amount').fill('8');
  await page.getByRole('button', { name: 'Move in $8.00' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('$8.00', { exact: true })).toBeVisible();
});
