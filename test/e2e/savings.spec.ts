import { attemptPurchase, createFamily, expect, pairKid, sandbox, test } from './support';

const MARCH_1_NOON = '2027-03-01T17:00:00.000Z';
const APRIL_1_NOON = '2027-04-01T16:00:00.000Z';
const ALL_OFF = { interestPercent: 0, matchPercent: 0, roundUps: false };

/** Ava has $200 to spend under `terms`, and the family has $100. */
async function createSavingFamily(terms = {}) {
  const {
    familyId,
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 20_000 }] });
  const { kidId } = ava;
  await parent.sendCommand('setSavings', { kidId, ...ALL_OFF, ...terms });
  return { familyId, parent, ava, kidId };
}

test('a parent sees the likely monthly cost before turning on a match', async ({ openApp }) => {
  const { parent, kidId } = await createSavingFamily();
  const page = await openApp(parent, { path: `/kids/${kidId}` });

  await page.getByRole('button', { name: 'Make saving pay' }).click();
  await page.getByRole('button', { name: '5% more: Savings match' }).click({ clickCount: 5 });
  await expect(page.getByText('$0.00 interest + $2.50 match')).toBeVisible();
  await page.getByLabel("Most you'll match in a month").fill('2');
  await expect(page.getByText('$0.00 interest + $2.00 match')).toBeVisible();
  await page.getByRole('button', { name: 'Save boosts' }).click();

  await expect(page.getByText('25¢ for each $1 moved in, up to $2 a month')).toBeVisible();
});

test('the interest and match that a kid is on track to earn arrive on the 1st', async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant(MARCH_1_NOON);
  const { ava, kidId } = await createSavingFamily({ interestPercent: 12, matchPercent: 25 });
  const kidClient = await pairKid(ava);
  await kidClient.sendCommand('moveVault', { kidId, direction: 'in', amountCents: 10_000 });
  const page = await openApp(ava, { path: '/vault' });
  await expect(page.getByText('On track to earn $26.00 this month')).toBeVisible();

  await stackClock.setInstant(APRIL_1_NOON);
  await sandbox.post('/jobs', {});

  await expect(page.getByText('$126.00').filter({ visible: true })).toBeVisible();
});

test("a cleared purchase's change shows in the vault as a round-up", async ({ openApp }) => {
  const { familyId, ava, kidId } = await createSavingFamily({ roundUps: true });
  const page = await openApp(ava, { path: '/vault' });

  const { purchaseId } = await attemptPurchase({ familyId, kidId }, 340);
  await sandbox.post('/card/event', { purchaseId, event: 'clear' });

  await expect(page.getByRole('button', { name: 'Round-up' })).toContainText('+$0.60');
});

test('a parent gives a gift goal a share of the allowance', async ({ openApp }) => {
  const { parent, kidId } = await createSavingFamily();
  const page = await openApp(parent, { path: `/kids/${kidId}` });

  await page.getByRole('button', { name: 'Set a first goal' }).click();
  await page.getByLabel('What is it?').fill('Animal shelter');
  await page.getByLabel('How much does it cost?').fill('20');
  await page.getByRole('switch', { name: 'A gift to a cause' }).click();
  await page.getByRole('button', { name: '5% more' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Add goal' }).click();
  await page.getByRole('button', { name: '$0 of $20 to give' }).click();

  await expect(page.getByText('10% of each allowance goes to this gift.')).toBeVisible();
});

test('a parent confirms a reached gift from Home', async ({ openApp }) => {
  const { parent, kidId } = await createSavingFamily();
  const gift = { kidId, name: 'Animal shelter', targetCents: 2000, isGift: true };
  const { goalId } = await parent.sendCommand('saveGoal', gift);
  await parent.sendCommand('moveVault', { kidId, goalId, direction: 'in', amountCents: 2000 });
  const page = await openApp(parent);

  await page.getByRole('button', { name: 'Confirm gift to Animal shelter' }).click();
  await page.getByRole('button', { name: 'Move $20.00' }).click();

  await expect(page.getByText('$120.00')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeHidden();
});

test('the weekly saving in "What if?" moves the date, with the match included', async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant(MARCH_1_NOON);
  const { parent, ava, kidId } = await createSavingFamily({ matchPercent: 50 });
  const { goalId } = await parent.sendCommand('saveGoal', {
    kidId,
    name: 'Kite',
    targetCents: 1800,
  });
  const page = await openApp(ava, { path: `/goals/${goalId}` });
  await expect(page.getByText('Reach it Mon, Apr 19')).toBeVisible();

  await page.getByRole('button', { name: '$1 more' }).click();

  await expect(page.getByText('Reach it Thu, Apr 1')).toBeVisible();
  await expect(page.getByText('with $6.00 from boosts')).toBeVisible();
});
