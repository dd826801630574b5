import { attemptPurchase, createFamily, expect, sandbox, test } from './support';

const MONDAY_NOON = '2027-01-11T17:00:00.000Z';

/** Ava starts with $50 to spend, and moves `savedCents` of it into a $20 Skateboard goal. */
async function createFamilyWithGoal(savedCents = 0) {
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 5000 }] });
  const { kidId } = ava;
  const { goalId } = await parent.sendCommand('saveGoal', {
    kidId,
    name: 'Skateboard',
    targetCents: 2000,
  });
  if (savedCents > 0) {
    await parent.sendCommand('moveVault', {
      kidId,
      goalId,
      direction: 'in',
      amountCents: savedCents,
    });
  }
  return { parent, ava, goalId };
}

test('a new goal shows the date on which the allowance fills it', async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant(MONDAY_NOON);
  const {
    parent,
    kids: [ava],
  } = await createFamily();
  await parent.sendCommand('setAllowance', {
    kidId: ava.kidId,
    amountCents: 1000,
    frequency: 'weekly',
    dayOfPeriod: 5,
    startDate: '2027-01-11',
    vaultPercent: 30,
    enabled: true,
  });
  const page = await openApp(ava, { path: '/vault' });

  await page.getByRole('button', { name: 'Set a first goal' }).click();
  await page.getByLabel('What is it?').fill('Comic book');
  await page.getByLabel('How much does it cost?').fill('8');
  await page.getByRole('radio', { name: 'Book' }).click();
  await page.getByRole('button', { name: 'Add goal' }).click();

  await expect(page.getByText('$0 of $8 · ready Jan 29')).toBeVisible();
});

test('a kid saves toward a goal in three taps from Home', async ({ openApp }) => {
  const { ava } = await createFamilyWithGoal();
  const page = await openApp(ava);

  await page.getByRole('button', { name: 'Save toward Skateboard' }).click();
  await page.getByRole('radio', { name: '$5' }).click();
  await page.getByRole('button', { name: 'Save $5.00' }).click();

  await expect(page.getByText('$5 of $20')).toBeVisible();
});

test('completing a goal with unassigned vault money shows the celebration', async ({ openApp }) => {
  const { parent, ava } = await createFamilyWithGoal(1500);
  await parent.sendCommand('moveVault', { kidId: ava.kidId, direction: 'in', amountCents: 3400 });
  const page = await openApp(ava, { path: '/vault' });

  await page.getByRole('button', { name: 'Save toward Skateboard' }).click();
  await page.getByRole('tab', { name: 'From the vault' }).click();
  await page.getByRole('radio', { name: 'Finish it' }).click();
  await page.getByRole('button', { name: 'Save $5.00' }).click();

  await expect(page.getByRole('dialog').getByText('Goal reached!')).toBeVisible();
});

test('moving out more than the unassigned money asks which goal', async ({ openApp }) => {
  const { parent, ava } = await createFamilyWithGoal(1500);
  await parent.sendCommand('moveVault', { kidId: ava.kidId, direction: 'in', amountCents: 200 });
  const page = await openApp(ava, { path: '/vault' });
  const goalOption = page.getByRole('radio', { name: 'Skateboard' });
  await page.getByRole('button', { name: 'Move out' }).click();
  await page.getByLabel('Amount').fill('2');
  await expect(goalOption).toBeHidden();

  await page.getByLabel('Amount').fill('6');
  await goalOption.click();
  await page.getByRole('button', { name: 'Move out $6.00' }).click();

  await expect(page.getByText('$9 of $20')).toBeVisible();
});

test("editing a goal's target changes what is still to save", async ({ openApp }) => {
  const { ava, goalId } = await createFamilyWithGoal(1500);
  const page = await openApp(ava, { path: `/goals/${goalId}` });

  await page.getByRole('button', { name: 'Edit goal' }).click();
  await page.getByLabel('How much does it cost?').fill('62');
  await page.getByRole('button', { name: 'Save goal' }).click();

  await expect(page.getByText('$47.00')).toBeVisible();
});

test('deleting a goal leaves its money in the vault', async ({ openApp }) => {
  const { ava } = await createFamilyWithGoal(1500);
  const page = await openApp(ava, { path: '/vault' });

  await page.getByRole('button', { name: 'Skateboard $15 of $20' }).click();
  await page.getByRole('button', { name: 'Delete goal' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Set a first goal' })).toBeVisible();
  await expect(page.getByText('$15.00', { exact: true })).toBeVisible();
});

test('the weekly budget shows what is left, net of refunds', async ({ openApp, stackClock }) => {
  await stackClock.setInstant(MONDAY_NOON);
  const { ava } = await createFamilyWithGoal();
  const { purchaseId } = await attemptPurchase(ava, 550);
  await sandbox.post('/card/event', { purchaseId, event: 'refund', amountCents: 200 });
  const page = await openApp(ava, { path: '/vault' });

  await page.getByRole('button', { name: 'Make a budget' }).click();
  await page.getByLabel('Amount').fill('10');
  await page.getByRole('button', { name: 'Save budget' }).click();

  await expect(page.getByRole('button', { name: '$6.50 left this week' })).toBeVisible();
});

test("a parent's vault move notifies the kid", async ({ openApp }) => {
  const { parent, ava } = await createFamilyWithGoal();
  const parentPage = await openApp(parent, { path: `/kids/${ava.kidId}` });

  await parentPage.getByRole('button', { name: 'Move in' }).click();
  await parentPage.getByLabel('Amount').fill('4');
  await parentPage.getByRole('button', { name: 'Move in $4.00' }).click();

  const kidPage = await openApp(ava, { path: '/inbox' });
  await expect(kidPage.getByText('$4.00 moved into your vault')).toBeVisible();
});
