import { createFamily, createVerifiedParent, expect, sandbox, test } from './support';
import { fillAddKidForm, getBalance } from './support/parentFlows';

test('a kid under 13 is not added without consent', async ({ openApp }) => {
  const page = await openApp(await createVerifiedParent(), { path: '/add-kid' });
  await fillAddKidForm(page, 'Ava', 12);
  await expect(page.getByText('What we collect under 13')).toBeVisible();

  await page.getByRole('button', { name: 'Add kid and order card' }).click();

  await expect(page.getByText('We need your consent for a kid under 13')).toBeVisible();
  await expect(page.getByLabel('First name')).toHaveValue('Ava');
});

test('a typed birth date is echoed in words', async ({ openApp }) => {
  const page = await openApp(await createVerifiedParent(), { path: '/add-kid' });

  await page.getByLabel('Date of birth').fill('03-07-2015');

  await expect(page.getByText('March 7, 2015')).toBeVisible();
});

test('one tap on Home locks a card', async ({ openApp }) => {
  const { familyId, parent, kids } = await createFamily({
    kids: [{ firstName: 'Ava', spendCents: 1000 }],
  });
  const page = await openApp(parent);

  await page.getByRole('button', { name: "Lock Ava's card" }).click();

  await expect(page.getByRole('button', { name: /^Ava Locked/ })).toBeVisible();
  const purchase = { amountCents: 300, merchant: 'Corner Deli', mcc: '5411' };
  const result = await sandbox.post('/card/purchase', {
    familyId,
    kidId: kids[0].kidId,
    ...purchase,
  });
  expect(result.approved).toBe(false);
});

test('a parent sends money to a kid in three taps', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent);

  await page.getByRole('button', { name: /^Ava Card on/ }).click();
  await page.getByRole('button', { name: 'Send money' }).click();
  await page.getByLabel('Amount').fill('3,80');
  await page.getByRole('button', { name: 'Send $3.80' }).click();

  await expect(getBalance(page)).toHaveText('$3.80');
});

test('sending more than the family balance offers to load the difference', async ({ openApp }) => {
  const { parent, kids } = await createFamily({ balanceCents: 800 });
  const page = await openApp(parent, { path: `/kids/${kids[0].kidId}` });

  await page.getByRole('button', { name: 'Send money' }).click();
  await page.getByRole('radio', { name: '$20' }).click();
  await page.getByRole('button', { name: 'Send $20.00' }).click();
  await page.getByRole('button', { name: 'Load the difference' }).click();
  await page.getByRole('button', { name: 'Load $12.00' }).click();

  await expect(page.getByText('$12.00 is on its way')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('reclaiming is limited to the spend balance', async ({ openApp }) => {
  const { parent, kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 100 }] });
  const page = await openApp(parent, { path: `/kids/${kids[0].kidId}` });
  await page.getByRole('button', { name: 'Take back' }).click();

  await page.getByLabel('Amount').fill('5');
  await page.getByRole('button', { name: 'Take back $5.00' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('$1.00');
  await page.getByRole('radio', { name: 'All of it' }).click();
  await page.getByRole('button', { name: 'Take back $1.00' }).click();

  await expect(getBalance(page)).toHaveText('$0.00');
});

test("a kid's name is edited from the menu", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const page = await openApp(parent, { path: `/kids/${kids[0].kidId}` });

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByLabel('First name').fill('Zoë');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Zoë' })).toBeVisible();
});
