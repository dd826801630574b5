import { readFile } from 'node:fs/promises';
import { createFamily, expect, sandbox, test } from './support';

async function setUpFamily() {
  const { parent, kids } = await createFamily({
    balanceCents: 5000,
    kids: [
      { firstName: 'Ava', spendCents: 3000 },
      { firstName: 'Leo', spendCents: 700 },
    ],
  });
  return { parent, ava: kids[0] };
}

async function authorizePurchase({ familyId, kidId }, amountCents) {
  const purchase = { familyId, kidId, amountCents, merchant: 'Corner Deli', mcc: '5812' };
  return (await sandbox.post('/card/purchase', purchase)).purchaseId;
}

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function downloadText(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('a pending purchase and its tip become one row', async ({ openApp }) => {
  const { ava } = await setUpFamily();
  const purchaseId = await authorizePurchase(ava, 1000);
  const page = await openApp(ava, { path: '/activity' });
  await expect(getButton(page, 'Corner Deli')).toHaveText(/Pending−\$10\.00/);

  await sandbox.post('/card/event', { purchaseId, event: 'clear', amountCents: 1200 });

  await expect(getButton(page, 'Corner Deli')).toHaveText([/Food−\$12\.00/]);
});

test('Home lists purchases when the newest entries are all adjustments', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  const purchaseIds = [];
  for (let index = 0; index < 6; index++) purchaseIds.push(await authorizePurchase(ava, 100));
  for (const purchaseId of purchaseIds) {
    await sandbox.post('/card/event', { purchaseId, event: 'clear', amountCents: 120 });
  }

  const page = await openApp(parent);

  await expect(getButton(page, /Corner Deli.*−\$1\.20/)).toHaveCount(4);
});

test('a purchase row opens the purchase', async ({ openApp }) => {
  const { ava } = await setUpFamily();
  const purchaseId = await authorizePurchase(ava, 1000);
  const page = await openApp(ava, { path: '/activity' });

  await getButton(page, 'Corner Deli').click();

  await expect(page).toHaveURL((url) => url.pathname === `/purchases/${purchaseId}`);
});

test('a parent filters activity by kid and kind', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  await parent.sendCommand('moveVault', { kidId: ava.kidId, direction: 'in', amountCents: 500 });
  const page = await openApp(parent, { path: '/activity' });

  await page.getByRole('radio', { name: 'Ava' }).click();
  await page.getByRole('radio', { name: 'Transfers' }).click();

  await expect(getButton(page, '$')).toHaveText([/Sent by a parent\+\$30\.00/]);
});

test('scrolling to the end loads older activity', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  for (let amountCents = 1; amountCents <= 30; amountCents++) {
    await parent.sendCommand('sendToKid', { kidId: ava.kidId, amountCents });
  }
  const page = await openApp(parent, { path: '/activity' });
  await getButton(page, '+$0.30').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, 'Loaded from bank')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('an entry shows who made it and the balance after it', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  await parent.sendCommand('moveVault', { kidId: ava.kidId, direction: 'in', amountCents: 500 });
  await parent.sendCommand('sendToKid', { kidId: ava.kidId, amountCents: 100 });
  const page = await openApp(ava, { path: '/activity' });

  await getButton(page, 'Moved to vault').click();

  await expect(page.getByText(/^Done by\s*Jordan$/)).toBeVisible();
  await expect(page.getByText(/^Spending money\s*\$25\.00$/)).toBeVisible();
});

test("a parent shares last month's statement as CSV", async ({ openApp, stackClock }) => {
  await stackClock.setInstant('2027-01-11T17:00:00.000Z');
  const { parent, ava } = await setUpFamily();
  await stackClock.setInstant('2027-02-02T17:00:00.000Z');
  await parent.sendCommand('sendToKid', { kidId: ava.kidId, amountCents: 100 });
  const page = await openApp(parent, { path: '/activity' });
  await getButton(page, 'Statements').click();

  await getButton(page, 'Previous month').click();

  await expect(page.getByText(/^Closing balance\s*\$50\.00$/)).toBeVisible();
  expect(await downloadText(page, 'Share as CSV')).toMatch(/2027-01-31.*Closing balance.*,50\.00/);
});

test("a parent exports the family's data", async ({ openApp }) => {
  const { parent } = await setUpFamily();
  const page = await openApp(parent, { path: '/statements' });

  const familyData = JSON.parse(await downloadText(page, 'Export all family data'));

  expect(familyData.kids).toHaveLength(2);
});
