import { createChore, createFamily, expect, expectNoAxeViolations, test } from './support';

test('a kid earns a badge once a parent has turned badges on', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const parentPage = await openApp(parent, { path: `/chore-settings/${kids[0].kidId}` });
  const kidPage = await openApp(kids[0]);
  await parentPage.getByRole('switch', { name: 'Show streaks and badges' }).click();
  await kidPage.getByRole('button', { name: 'Streaks and badges' }).click();

  await parent.sendCommand('completeChore', { choreId: await createChore(parent, kids[0]) });

  await expect(kidPage.getByRole('img', { name: 'First chore done, earned' })).toBeVisible();
  await expectNoAxeViolations(kidPage);
});

test("a parent opens a kid's badges from the kid's overview", async ({ openApp }) => {
  const { parent, kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 500 }] });
  const { kidId } = kids[0];
  await parent.sendCommand('moveVault', { kidId, direction: 'in', amountCents: 500 });
  await parent.sendCommand('setMilestonesEnabled', { kidId, enabled: true });
  const page = await openApp(parent, { path: `/kids/${kidId}` });

  await page.getByRole('button', { name: 'Streaks and badges' }).click();

  await expect(page.getByRole('img', { name: '$5 saved, earned' })).toBeVisible();
});
