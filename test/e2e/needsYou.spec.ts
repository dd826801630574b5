import { attemptPurchase, createFamily, expect, getToday, pairKid, sandbox, test } from './support';
import { recordListenStream } from './support/listenStream';
import { getBalance } from './support/parentFlows';

const KID_NAMES = ['Ava', 'Leo', 'Mia', 'Noah', 'Zoë'];

/** Creates five kids, each with one declined purchase and a submitted $2 chore per title. */
async function createFamilyWithBacklog(choreTitles: string[]) {
  const { familyId, parent, kids } = await createFamily({
    kids: KID_NAMES.map((firstName) => ({ firstName, spendCents: 100 })),
  });
  const dueDate = await getToday();
  for (const { kidId, pairingCode } of kids) {
    const kidClient = await pairKid({ pairingCode });
    for (const title of choreTitles) {
      const { choreId } = await parent.sendCommand('createChore', {
        kidId,
        title,
        rewardCents: 200,
        dueDate,
        repeat: 'none',
      });
      await kidClient.sendCommand('submitChore', { choreId });
    }
    await sandbox.post('/card/purchase', {
      familyId,
      kidId,
      amountCents: 500,
      merchant: 'Corner Deli',
      mcc: '5411',
    });
  }
  return parent;
}

test('Approve all includes the chores that have no row', async ({ openApp }) => {
  const page = await openApp(await createFamilyWithBacklog(['Dishes']));
  await expect(page.getByRole('button', { name: /^Approve Dishes/ })).toHaveCount(2);

  await page.getByRole('button', { name: 'Approve all' }).click();
  await page.getByRole('button', { name: 'Pay $10.00' }).click();

  await expect(getBalance(page)).toHaveText('$90.00');
});

test('Approve all takes two taps with fifteen submitted chores', async ({ openApp }) => {
  const page = await openApp(await createFamilyWithBacklog(['Dishes', 'Laundry', 'Homework']));

  await page.getByRole('button', { name: 'Approve all' }).click();
  await page.getByRole('button', { name: 'Pay $30.00' }).click();

  await expect(getBalance(page)).toHaveText('$70.00');
});

test('Show all lists every record that awaits a parent', async ({ openApp }) => {
  const page = await openApp(await createFamilyWithBacklog(['Dishes']));

  await page.getByRole('button', { name: 'Show all' }).click();

  await expect(page.getByRole('button', { name: /^Approve Dishes/ })).toHaveCount(5);
  await expect(page.getByText('Declined at Corner Deli')).toHaveCount(5);
});

test('Home reads at most 40 documents with five kids and a backlog', async ({ openApp }) => {
  const page = await openApp(await createFamilyWithBacklog(['Dishes', 'Laundry', 'Homework']));
  await expect(page.getByText('Needs you')).toBeVisible();
  const { countDocuments } = await recordListenStream(page);

  await page.reload();
  await expect(page.getByText('Send $4')).toBeVisible();
  await expect(page.getByText('Corner Deli', { exact: true }).first()).toBeVisible();

  await expect.poll(countDocuments).toBeGreaterThan(KID_NAMES.length);
  expect(countDocuments()).toBeLessThanOrEqual(40);
});

test("Home shows the newest of a day's declines", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  for (const merchant of ['Corner Deli', 'Luna Pizza', 'Taco Stand', 'Boba Garden']) {
    await attemptPurchase(kids[0], 500, { merchant });
  }

  const page = await openApp(parent);

  await expect(page.getByText('Declined at Boba Garden')).toBeVisible();
});
