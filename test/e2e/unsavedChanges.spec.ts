import { createFamily, expect, test } from './support';

test('leaving a screen asks before it discards what was typed', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent);
  await page.getByRole('button', { name: 'Add kid' }).click();
  await page.getByLabel('First name').fill('Ben');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('First name')).toHaveValue('Ben');
});

test('closing a sheet asks before it discards what was typed', async ({ openApp }) => {
  const { kids } = await createFamily();
  const page = await openApp(kids[0], { path: '/vault' });
  await page.getByRole('button', { name: 'Make a budget' }).click();
  await page.getByLabel('Amount').fill('10');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Amount')).toHaveValue('10');
});
