import {
  createChore,
  createFamily,
  expect,
  expectNoAxeViolations,
  getToday,
  test,
} from './support';

const TWO_KIDS = [{ firstName: 'Ava' }, { firstName: 'Leo' }];

test('a parent repeats a chore on chosen weekdays', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent, { path: '/chores' });

  await page.getByRole('button', { name: 'New chore' }).click();
  await page.getByLabel('Title').fill('Trash');
  await page.getByLabel('Reward').fill('1');
  await page.getByRole('radio', { name: 'Pick days' }).click();
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByRole('button', { name: 'Assign chore' }).click();

  await expect(page.getByRole('button', { name: 'Trash Ava · Mon/Thu' })).toBeVisible();
});

test("a claimed chore leaves the sibling's list", async ({ openApp }) => {
  const { parent, kids } = await createFamily({ kids: TWO_KIDS });
  const parentPage = await openApp(parent, { path: '/chores' });
  await parentPage.getByRole('button', { name: 'New chore' }).click();
  await parentPage.getByRole('checkbox', { name: 'Up for grabs' }).click();
  await parentPage.getByLabel('Title').fill('Rake leaves');
  await parentPage.getByLabel('Reward').fill('3');
  await parentPage.getByRole('button', { name: 'Put it up for grabs' }).click();
  const claimantPage = await openApp(kids[0]);
  const siblingPage = await openApp(kids[1]);
  await expect(siblingPage.getByText('Rake leaves')).toBeVisible();

  await claimantPage.getByRole('button', { name: "I'll do it: Rake leaves" }).click();

  await expect(claimantPage.getByRole('button', { name: 'Mark done: Rake leaves' })).toBeVisible();
  await expect(siblingPage.getByText('Rake leaves')).toBeHidden();
});

test('a kid releases a claimed chore', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  await parent.sendCommand('assignChore', {
    kidIds: null,
    title: 'Rake leaves',
    rewardCents: 300,
    dueDate: await getToday(),
    repeat: 'none',
  });
  const page = await openApp(kids[0]);
  await page.getByRole('button', { name: "I'll do it: Rake leaves" }).click();

  await page.getByRole('button', { name: 'Rake leaves Earn' }).click();
  await page.getByRole('button', { name: 'Put it back up for grabs' }).click();

  await expect(page.getByRole('button', { name: "I'll do it: Rake leaves" })).toBeVisible();
});

test("away days pause the kid's chores", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0], { repeat: 'daily' });
  const parentPage = await openApp(parent, { path: '/chores' });
  const kidPage = await openApp(kids[0]);

  await parentPage.getByRole('button', { name: 'Chore settings' }).click();
  await parentPage.getByRole('button', { name: 'Add away days' }).click();
  await parentPage.getByRole('button', { name: 'Save away days' }).click();

  await expect(kidPage.getByText('Chores start again tomorrow')).toBeVisible();
  await expect(kidPage.getByRole('button', { name: 'Mark done' })).toBeHidden();
  await expectNoAxeViolations(kidPage);
});
