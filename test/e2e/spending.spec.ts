import type { Page } from '@playwright/test';
import { createFamily, expect, expectNoAxeViolations, sandbox, test } from './support';
import { attemptPurchase } from './support/purchases';

async function checkPrice(page: Page, price: string, categoryLabel: string) {
  await page.getByRole('tab', { name: 'Card' }).click();
  await page.getByRole('button', { name: 'Can I buy this?' }).click();
  await page.getByLabel('Price').fill(price);
  await page.getByRole('radio', { name: categoryLabel }).click();
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

test('a purchase check turns to yes after the kid moves the shortfall from the vault', async ({
  openApp,
}) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 2000 }] });
  await parent.sendCommand('moveVault', { kidId: ava.kidId, direction: 'in', amountCents: 1200 });
  const page = await openApp(ava);
  await checkPrice(page, '12', 'Books');
  await expect(page.getByText('Not enough money: $4.00 short.')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Move $4 from my vault' }).click();
  await page.getByRole('button', { name: 'Move out $4.00' }).click();

  await expect(page.getByText('Yes, you can!')).toBeVisible();
});

test('a pass that a parent grants from Home approves one purchase', async ({ openApp }) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 5000 }] });
  await parent.sendCommand('setSpendingLimit', {
    kidId: ava.kidId,
    field: 'perTxnCents',
    limitCents: 1500,
  });
  const kidPage = await openApp(ava);
  const parentPage = await openApp(parent);
  await checkPrice(kidPage, '20', 'Books');
  await kidPage.getByRole('button', { name: 'Ask for a one-time pass' }).click();
  await kidPage.getByRole('button', { name: 'Ask a parent' }).click();

  await parentPage.getByRole('button', { name: 'Allow once' }).click();

  await expect(kidPage.getByText('It will use your one-time pass.')).toBeVisible();
  expect(await attemptPurchase(ava, 2000)).toMatchObject({ approved: true });
  expect(await attemptPurchase(ava, 2000)).toMatchObject({ reason: 'per_purchase_limit' });
});

test("a request from a decline replaces the decline on the parent's Home", async ({ openApp }) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 100 }] });
  await attemptPurchase(ava, 500);
  const { purchaseId } = await attemptPurchase(ava, 500);
  const parentPage = await openApp(parent);
  const declineRows = parentPage.getByText('Ava was $4.00 short');
  await expect(declineRows).toHaveCount(1);
  const kidPage = await openApp(ava, { path: `/purchases/${purchaseId}` });

  await kidPage.getByRole('button', { name: 'Ask a parent for $4' }).click();
  await kidPage.getByRole('button', { name: 'Ask for $4.00' }).click();
  await expect(declineRows).toHaveCount(0);
  await parentPage.getByRole('button', { name: 'Send $4 for Ava' }).click();

  await expect(kidPage.getByText('It would work now. Try again.')).toBeVisible();
});

test('a repeating charge shows its yearly cost and can be blocked', async ({
  openApp,
  stackClock,
}) => {
  const streaming = { mcc: '5815', channel: 'online' } as const;
  await stackClock.setInstant('2027-01-11T17:00:00Z');
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 1500 }] });
  for (const merchant of ['Spotify', 'SPOTIFY P1A2B3']) {
    const { purchaseId } = await attemptPurchase(ava, 599, { ...streaming, merchant });
    await sandbox.post('/card/event', { purchaseId, event: 'clear' });
    await stackClock.advanceHours(28 * 24);
  }
  const page = await openApp(parent, { path: `/repeating-charges/${ava.kidId}` });
  await expect(page.getByText('$5.99 a month is $71.88 a year')).toBeVisible();
  await expect(page.getByText('Ava is $2.97 short.')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Block Spotify' }).click();
  await page.getByRole('button', { name: 'Block store' }).click();

  await expect(page.getByRole('button', { name: 'Unblock Spotify' })).toBeVisible();
  expect(await attemptPurchase(ava, 100, { ...streaming, merchant: 'Spotify USA' })).toMatchObject({
    reason: 'blocked_merchant',
  });
});
