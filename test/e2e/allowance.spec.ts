import { createFamily, expect, sandbox, test } from './support';

const MONDAY_NOON = '2027-01-11T17:00:00.000Z';
const MONTHLY_TERMS = {
  amountCents: 1000,
  frequency: 'monthly',
  dayOfPeriod: 11,
  startDate: '2027-01-11',
  enabled: true,
} as const;

test.beforeEach(({ stackClock }) => stackClock.setInstant(MONDAY_NOON));

test('the form previews the next three paydays and the split', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const page = await openApp(parent, { path: `/kids/${kids[0].kidId}?tab=allowance` });
  await page.getByRole('button', { name: 'Set up allowance' }).click();

  await page.getByLabel('Amount').fill('9,99');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('radio', { name: 'Last day' }).click();
  await page.getByRole('button', { name: '5% more' }).click();

  await expect(page.getByRole('listitem')).toHaveText([/Jan 31/, /Feb 28/, /Mar 31/]);
  await expect(page.getByText('$9.50')).toBeVisible();
  await expect(page.getByText('$0.49')).toBeVisible();
});

test("turning the allowance off removes the kid's next payday", async ({ openApp }) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily();
  await parent.sendCommand('setAllowance', { ...MONTHLY_TERMS, kidId: ava.kidId, dayOfPeriod: 12 });
  const kidPage = await openApp(ava);
  await expect(kidPage.getByText('Payday tomorrow')).toBeVisible();

  const parentPage = await openApp(parent, { path: `/kids/${ava.kidId}?tab=allowance` });
  await parentPage.getByRole('switch', { name: 'Pay automatically' }).click();

  await expect(kidPage.getByText('Payday tomorrow')).toBeHidden();
});

test('a parent pays a skipped payday from its detail screen', async ({ openApp, stackClock }) => {
  const {
    parent,
    kids: [{ kidId }],
  } = await createFamily({ balanceCents: 0, kids: [{ firstName: 'Ava', spendCents: 1000 }] });
  await parent.sendCommand('setAllowance', { ...MONTHLY_TERMS, kidId });
  await sandbox.post('/jobs', {});
  await stackClock.advanceHours(8 * 24);
  await sandbox.post('/jobs', {});
  await parent.sendCommand('reclaimFromKid', { kidId, amountCents: 1000 });
  const page = await openApp(parent, { path: `/kids/${kidId}?tab=allowance` });

  await page.getByRole('button', { name: 'Mon, Jan 11 $10.00 · Skipped' }).click();
  await expect(page.getByText('You can still pay it')).toBeVisible();
  await page.getByRole('button', { name: 'Pay now' }).click();

  await expect(page.getByText('Paid', { exact: true }).filter({ visible: true })).toBeVisible();
});
