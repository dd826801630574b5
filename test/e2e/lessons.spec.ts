import { createFamily, expect, test } from './support';
import { attemptPurchase } from './support/purchases';

const DECLINE_LESSON = /When your card says no/;

async function setUpDeclinedKid({ enabled }: { enabled: boolean }) {
  const { parent, kids } = await createFamily({ kids: [{ firstName: 'Ava', age: 7 }] });
  const [ava] = kids;
  await parent.sendCommand('setLessons', { kidId: ava.kidId, enabled });
  await attemptPurchase(ava, 1140);
  return { parent, ava };
}

test("a decline offers a lesson with the kid's own numbers", async ({ openApp }) => {
  const { ava } = await setUpDeclinedKid({ enabled: true });
  const page = await openApp(ava);

  await page.getByRole('button', { name: DECLINE_LESSON }).click();

  await expect(page.getByText('You try to pay $11.40 at Corner Deli')).toBeVisible();
});

test('a parent turns lessons on in Insights', async ({ openApp }) => {
  const { parent, ava } = await setUpDeclinedKid({ enabled: false });
  const kidPage = await openApp(ava, { path: `/lessons/${ava.kidId}` });
  await expect(kidPage.getByText('Lessons are off')).toBeVisible();
  const parentPage = await openApp(parent, { path: '/insights' });

  await parentPage.getByRole('switch', { name: 'Money lessons' }).click();

  await expect(kidPage.getByText('0 of 12 lessons done')).toBeVisible();
});

test('a wrong answer is explained and counts as progress in Insights', async ({ openApp }) => {
  const { parent, ava } = await setUpDeclinedKid({ enabled: true });
  const kidPage = await openApp(ava, { path: '/activity' });
  await kidPage.getByRole('button', { name: 'Lessons', exact: true }).click();
  await kidPage.getByRole('button', { name: DECLINE_LESSON }).click();

  await kidPage.getByRole('button', { name: 'Half of it' }).click();

  await expect(kidPage.getByText('When the card says no, no money moves.')).toBeVisible();
  const parentPage = await openApp(parent, { path: '/insights' });
  await expect(parentPage.getByText('1 of 12 lessons done')).toBeVisible();
});

test('a kid hides an offered lesson', async ({ openApp }) => {
  const { ava } = await setUpDeclinedKid({ enabled: true });
  const page = await openApp(ava);

  await page.getByRole('button', { name: 'Hide this lesson' }).click();

  await expect(page.getByRole('button', { name: DECLINE_LESSON })).toBeHidden();
});
