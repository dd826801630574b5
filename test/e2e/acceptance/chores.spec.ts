import { createChore, createFamily, expect, sandbox, test } from '../support';

test('acceptance check 3: an approved chore moves its reward from the family to the kid', async ({
  openApp,
}) => {
  const { parent, kids } = await createFamily({ balanceCents: 2000 });
  await createChore(parent, kids[0], { title: 'Feed the dog', rewardCents: 500 });
  const kidPage = await openApp(kids[0]);
  const parentPage = await openApp(parent);

  await kidPage.getByRole('button', { name: 'Mark done: Feed the dog' }).click();
  await parentPage.getByRole('button', { name: 'Approve Feed the dog for Ava' }).click();

  await expect(kidPage.getByText('$5.00', { exact: true })).toBeVisible();
  await expect(parentPage.getByText('$15.00', { exact: true })).toBeVisible();
  await kidPage.getByRole('tab', { name: 'Activity' }).click();
  await expect(kidPage.getByRole('button', { name: /Feed the dog.*\+\$5\.00/ })).toBeVisible();
});

test("acceptance check 11: the midnight job expires yesterday's chore and creates today's", async ({
  openApp,
  stackClock,
}) => {
  await stackClock.setInstant('2027-01-11T17:00:00.000Z');
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0], { dueDate: '2027-01-11', repeat: 'daily' });

  // 12:05 AM in New York.
  await stackClock.setInstant('2027-01-12T05:05:00.000Z');
  await sandbox.post('/jobs', {});

  const kidPage = await openApp(kids[0], { path: '/chores' });
  await expect(kidPage.getByText('Expired · was due yesterday')).toBeVisible();
  await expect(kidPage.getByText('Earn $5.00 · due today')).toBeVisible();
  const parentPage = await openApp(parent, { path: '/chores' });
  await expect(parentPage.getByText('Ava · Expired, was due yesterday')).toBeVisible();
  await expect(parentPage.getByText('Ava · Daily, due today')).toBeVisible();
});
