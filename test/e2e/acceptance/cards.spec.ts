import { attemptPurchase, createFamily, expect, test } from '../support';

const FAMILY_OPTIONS = { kids: [{ firstName: 'Ava', spendCents: 3000 }] };

test('acceptance check 6: a locked card declines $3 and alerts the parent', async ({ openApp }) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily(FAMILY_OPTIONS);
  const page = await openApp(parent, { path: `/kids/${ava.kidId}` });
  const lockSwitch = page.getByRole('switch', { name: /Lock/ });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();

  expect(await attemptPurchase(ava, 300)).toMatchObject({ approved: false, reason: 'card_locked' });

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(page.getByRole('button', { name: /Ava's card was declined/ })).toContainText(
    '$3.00 at Corner Deli. The card is locked.',
  );
});

test('acceptance check 7: a $15 purchase limit declines $20 and approves $10', async ({
  openApp,
}) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily(FAMILY_OPTIONS);
  const parentPage = await openApp(parent, { path: `/kids/${ava.kidId}?tab=limits` });
  await parentPage.getByRole('button', { name: 'Each purchase' }).click();
  await parentPage.getByLabel('Amount').fill('15');
  await parentPage.getByRole('button', { name: 'Save limit' }).click();
  await expect(parentPage.getByRole('button', { name: 'Each purchase' })).toContainText('$15');

  expect(await attemptPurchase(ava, 2000)).toMatchObject({
    approved: false,
    reason: 'per_purchase_limit',
  });
  expect(await attemptPurchase(ava, 1000)).toMatchObject({ approved: true });

  const kidPage = await openApp(ava);
  await kidPage.getByRole('button', { name: /Corner Deli Pending/ }).click();
  await expect(kidPage.getByText('Balance $20.00')).toBeVisible();
});

test('acceptance check 8: a purchase in the blocked gaming category is declined', async ({
  openApp,
}) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily(FAMILY_OPTIONS);
  const parentPage = await openApp(parent, { path: `/kids/${ava.kidId}?tab=limits` });
  const gamingSwitch = parentPage.getByRole('switch', { name: 'Gaming' });
  await gamingSwitch.click();
  await expect(gamingSwitch).not.toBeChecked();

  const { approved, purchaseId } = await attemptPurchase(ava, 500, {
    merchant: 'Pixel Arcade',
    mcc: '5816',
  });

  expect(approved).toBe(false);
  const kidPage = await openApp(ava, { path: `/purchases/${purchaseId}` });
  await expect(kidPage.getByText('The card is blocked for games')).toBeVisible();
});
