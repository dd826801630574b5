import { createFamily, expect, sandbox, test } from './support';

const BOOKS_MCC = '5942';
const FOOD_MCC = '5812';

async function setUpFamily() {
  const { parent, kids } = await createFamily({
    kids: [{ firstName: 'Ava', spendCents: 5000 }, { firstName: 'Leo' }],
  });
  return { parent, ava: kids[0] };
}

function createPurchase({ familyId, kidId }, amountCents, mcc) {
  return sandbox.post('/card/purchase', {
    familyId,
    kidId,
    amountCents,
    mcc,
    merchant: 'Main Street',
  });
}

test('the period decides which spending is charted', async ({ openApp, stackClock }) => {
  const { parent, ava } = await setUpFamily();
  await createPurchase(ava, 1400, BOOKS_MCC);
  await stackClock.advanceHours(40 * 24);
  await createPurchase(ava, 850, FOOD_MCC);
  const page = await openApp(parent, { path: '/insights' });
  await expect(page.getByRole('listitem')).toHaveText(['Food$8.50']);

  await page.getByRole('tab', { name: '90 days' }).click();

  await expect(page.getByRole('listitem')).toHaveText(['Books$14.00', 'Food$8.50']);
});

test('a kid with no history has no insights', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  await parent.sendCommand('moveVault', { kidId: ava.kidId, direction: 'in', amountCents: 2000 });
  const page = await openApp(parent, { path: '/insights' });
  await expect(page.getByText('Ava saved 40% of what came in')).toBeVisible();

  await page.getByRole('radio', { name: 'Leo' }).click();

  await expect(page.getByText('Not enough to go on yet')).toBeVisible();
});

test('a kid opens their own summary from Activity', async ({ openApp }) => {
  const { ava } = await setUpFamily();
  await createPurchase(ava, 850, FOOD_MCC);
  const page = await openApp(ava, { path: '/activity' });

  await page.getByRole('button', { name: 'My money' }).click();

  await expect(page.getByText(/You spent\s*\$8\.50/)).toBeVisible();
});
