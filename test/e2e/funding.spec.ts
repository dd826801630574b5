import { createFamily, expect, expectNoAxeViolations, PARENT_PIN, sandbox, test } from './support';

const MONDAY_NOON = '2027-01-11T17:00:00Z';

test.beforeEach(({ stackClock }) => stackClock.setInstant(MONDAY_NOON));

/** Friday's allowance is $35 more than the family's only load, of $20. */
async function createFamilyWithShortfall() {
  const { parent, kids } = await createFamily({ balanceCents: 2000 });
  await parent.sendCommand('setAllowance', {
    kidId: kids[0].kidId,
    amountCents: 5500,
    frequency: 'weekly',
    dayOfPeriod: 5,
    startDate: '2027-01-11',
    enabled: true,
  });
  return parent;
}

async function createFamilyWithTopUp() {
  const family = await createFamily({ balanceCents: 5000 });
  await family.parent.sendCommand('setAutoTopUp', {
    bankAccountId: family.bankAccountId,
    monthlyCapCents: 20_000,
    lowBalanceRule: { thresholdCents: 2000, amountCents: 4000 },
  });
  return family;
}

test("Home's shortfall warning opens Load money filled in", async ({ openApp }) => {
  const page = await openApp(await createFamilyWithShortfall());
  await expect(page.getByText('Load $35 by Tuesday')).toBeVisible();

  await page.getByRole('button', { name: "Load enough to cover Friday's allowance" }).click();
  await page.getByRole('button', { name: 'Load $35.00' }).click();

  await expect(page.getByText('$35.00 arrives')).toBeVisible();
  await expect(page.getByText('Load $35 by Tuesday')).toBeHidden();
});

test('a shortfall load does not become the usual amount', async ({ openApp }) => {
  const page = await openApp(await createFamilyWithShortfall());
  await page.getByRole('button', { name: 'Load enough' }).click();
  await page.getByRole('button', { name: 'Load $35.00' }).click();

  await page.getByRole('button', { name: 'Load money' }).click();

  await expect(page.getByRole('button', { name: 'Load $20.00' })).toBeVisible();
});

test('the shortfall alert opens the forecast', async ({ openApp }) => {
  const parent = await createFamilyWithShortfall();
  await sandbox.post('/jobs', {});
  const page = await openApp(parent, { path: '/inbox' });

  await page.getByRole('button', { name: 'A load takes 3 business days' }).click();

  await expect(page.getByText('Fri, Jan 15 · Needs a load')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the owner turns on automatic top-up below a line', async ({ openApp }) => {
  const { parent } = await createFamily({ balanceCents: 2500 });
  const page = await openApp(parent, { path: '/top-up' });

  await page.getByRole('button', { name: 'Set up' }).click();
  await page.getByRole('switch', { name: 'Also when it runs low' }).click();
  await page.getByLabel('When the balance is below').fill('30');
  await page.getByLabel('Amount to load').fill('40');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByText('$0 of $200 loaded')).toBeVisible();
  await sandbox.post('/jobs', {});

  await expect(page.getByText('$40 of $200 loaded')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('automatic top-up is resumed from Home after a returned load', async ({ openApp }) => {
  const { familyId, parent, transferId } = await createFamilyWithTopUp();
  await sandbox.post('/bank/transfer', { familyId, transferId, event: 'return' });
  const page = await openApp(parent);

  await page.getByRole('button', { name: 'Automatic top-up' }).click();
  await expect(page.getByText('A load failed or was returned.')).toBeVisible();
  await page.getByRole('button', { name: 'Resume top-up' }).click();

  await expect(page.getByText('Automatic top-up is on')).toBeVisible();
});

test('a withdrawal asks before it pauses automatic top-up', async ({ openApp }) => {
  const { parent } = await createFamilyWithTopUp();
  const page = await openApp(parent, { path: '/transfers' });

  await page.getByRole('button', { name: 'Send to bank' }).click();
  await page.getByRole('radio', { name: 'All of it' }).click();
  await page.getByLabel('Your PIN').fill(PARENT_PIN);
  await page.getByRole('button', { name: 'Send $50.00' }).click();
  await page.getByRole('button', { name: 'Send and pause' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Automatic top-up' })).toContainText('Paused');
});
