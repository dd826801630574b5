import type { Locator } from '@playwright/test';
import { createChore, createFamily, createSubmittedChore, expect, test } from './support';

const SWIPE_STEP_PX = 30;
const TWO_KIDS = [
  { firstName: 'Ava', age: 14 },
  { firstName: 'Mia', age: 7 },
];

/** Uses touch events, because a mouse drag ends with a click on `row`. */
async function swipeLeft(row: Locator) {
  const box = await row.boundingBox();
  if (!box) throw new Error(`row has no bounding box: ${row}`);

  const session = await row.page().context().newCDPSession(row.page());
  const startX = box.x + box.width - SWIPE_STEP_PX;
  const y = box.y + box.height / 2;
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: startX, y }],
  });
  for (let x = startX; x > box.x; x -= SWIPE_STEP_PX) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a parent assigns one chore to two kids', async ({ openApp }) => {
  const { parent } = await createFamily({ kids: TWO_KIDS });
  const page = await openApp(parent, { path: '/chores' });

  await page.getByRole('button', { name: 'New chore' }).click();
  await page.getByRole('checkbox', { name: 'Ava' }).click();
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await page.getByLabel('Title').fill('Rake leaves');
  await page.getByLabel('Reward').fill('2.50');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Assign to 2 kids' }).click();

  await expect(
    page.getByRole('button', { name: 'Rake leaves Ava · Weekly, due today $2.50' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Rake leaves Mia · Weekly, due today $2.50' }),
  ).toBeVisible();
});

test('a suggested chore is assigned in three taps from Home', async ({ openApp }) => {
  const { parent } = await createFamily({ kids: TWO_KIDS });
  const page = await openApp(parent);

  await page.getByRole('tab', { name: 'Chores' }).click();
  await page.getByRole('button', { name: 'Make your bed For Mia' }).click();
  await page.getByRole('button', { name: 'Assign chore' }).click();

  await expect(
    page.getByRole('button', { name: 'Make your bed Mia · Daily, due today' }),
  ).toBeVisible();
});

test('approving all pays every submitted chore', async ({ openApp }) => {
  const { parent, kids } = await createFamily({ balanceCents: 2000, kids: TWO_KIDS });
  await createSubmittedChore(parent, kids[0], { rewardCents: 500 });
  await createSubmittedChore(parent, kids[1], { rewardCents: 125 });
  const page = await openApp(parent, { path: '/chores' });

  await page.getByRole('button', { name: 'Approve all' }).click();
  await page.getByRole('button', { name: 'Pay $6.25' }).click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('$13.75', { exact: true })).toBeVisible();
});

test('approving with too little in the family balance offers to load the shortfall', async ({
  openApp,
}) => {
  const { parent, kids } = await createFamily({ balanceCents: 500 });
  await createSubmittedChore(parent, kids[0], { rewardCents: 1200 });
  const page = await openApp(parent, { path: '/chores' });

  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('button', { name: 'Load $7.00' })).toBeVisible();
});

test('a kid sees the reason for a rejection', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const choreId = await createSubmittedChore(parent, kids[0]);
  const parentPage = await openApp(parent, { path: `/chores/${choreId}` });

  await parentPage.getByRole('button', { name: 'Send back' }).click();
  await parentPage.getByLabel('Reason').fill('The water bowl is empty');
  await parentPage.getByRole('dialog').getByRole('button', { name: 'Send back' }).click();

  const kidPage = await openApp(kids[0], { path: '/chores' });
  await expect(kidPage.getByText('The water bowl is empty')).toBeVisible();
});

test('a parent marks a chore done for a kid', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const choreId = await createChore(parent, kids[0], { rewardCents: 500 });
  const page = await openApp(parent, { path: `/chores/${choreId}` });

  await page.getByRole('button', { name: 'Mark done for Ava' }).click();
  await page.getByRole('button', { name: 'Pay $5.00' }).click();

  await expect(page.getByText('Approved and paid')).toBeVisible();
});

test("a parent edits a chore's reward", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const choreId = await createChore(parent, kids[0], { rewardCents: 500 });
  const page = await openApp(parent, { path: `/chores/${choreId}` });

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Reward').fill('7.25');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('$7.25', { exact: true })).toBeVisible();
});

test('a paused chore returns when it is resumed', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0], { title: 'Feed the dog', repeat: 'daily' });
  const page = await openApp(parent, { path: '/chores' });
  const openChoreRow = page.getByRole('button', { name: 'Feed the dog Ava · Daily, due today' });
  const resumeButton = page.getByRole('button', { name: 'Resume Feed the dog' });

  await openChoreRow.click();
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(resumeButton).toBeVisible();
  await expect(openChoreRow).toBeHidden();

  await resumeButton.click();
  await expect(openChoreRow).toBeVisible();
});

test('a parent deletes a chore with a swipe', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0], { title: 'Feed the dog' });
  const page = await openApp(parent, { path: '/chores', hasTouch: true });
  const row = page.getByRole('button', { name: 'Feed the dog' });

  await swipeLeft(row);
  await page.getByText('Delete', { exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No chores right now')).toBeVisible();
});
