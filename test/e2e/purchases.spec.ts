import { attemptPurchase, createFamily, expect, sandbox, test } from './support';

/** Ava has $20 to spend before the purchase. */
async function createFamilyWithPurchase(amountCents: number) {
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 2000 }] });
  const { purchaseId } = await attemptPurchase(ava, amountCents);
  return { parent, ava, purchaseId, path: `/purchases/${purchaseId}` };
}

test('a purchase lists its hold, tip and refund with the balance after each', async ({
  openApp,
}) => {
  const { ava, purchaseId, path } = await createFamilyWithPurchase(1000);
  await sandbox.post('/card/event', { purchaseId, event: 'clear', amountCents: 1200 });
  await sandbox.post('/card/event', { purchaseId, event: 'refund', amountCents: 500 });

  const page = await openApp(ava, { path });

  await expect(page.getByText(/Balance \$/)).toContainText(['$10.00', '$8.00', '$13.00']);
});

test('markup in a merchant name is shown as text', async ({ openApp }) => {
  const { kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 2000 }] });
  const { purchaseId } = await attemptPurchase(kids[0], 300, { merchant: '<b>x</b>' });

  const page = await openApp(kids[0], { path: `/purchases/${purchaseId}` });

  await expect(page.getByText('<b>x</b>', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('a parent fixes a decline in two taps from Home', async ({ openApp }) => {
  const { parent, ava } = await createFamilyWithPurchase(2400);
  const page = await openApp(parent);

  await page.getByRole('button', { name: 'Send $4' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Send $4' }).click();

  await expect(page.getByText('Ava was $4.00 short')).toHaveCount(0);
  expect(await attemptPurchase(ava, 2400)).toMatchObject({ approved: true });
});

test('dismissing a decline sends no money', async ({ openApp }) => {
  const { parent, ava, path } = await createFamilyWithPurchase(2400);
  const page = await openApp(parent, { path });

  await page.getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByText("There's nothing left for you to do.")).toBeVisible();
  expect(await attemptPurchase(ava, 2400)).toMatchObject({ reason: 'insufficient_balance' });
});

test('reporting a purchase opens a dispute and locks the card', async ({ openApp }) => {
  const { ava, path } = await createFamilyWithPurchase(1000);
  const page = await openApp(ava, { path });

  await page.getByRole('button', { name: "I don't recognize this" }).click();
  await page.getByRole('button', { name: 'Lock and report' }).click();

  await expect(page.getByText("We're looking into it")).toBeVisible();
  expect(await attemptPurchase(ava, 100)).toMatchObject({ reason: 'card_locked' });
});

test("a purchase shows its dispute's result", async ({ openApp }) => {
  const { parent, purchaseId, path } = await createFamilyWithPurchase(1000);
  await sandbox.post('/card/event', { purchaseId, event: 'clear' });
  await parent.sendCommand('disputePurchase', { purchaseId });
  await sandbox.post('/card/dispute', { purchaseId, result: 'won' });

  const page = await openApp(parent, { path });

  await expect(page.getByText('The dispute went your way')).toBeVisible();
});
