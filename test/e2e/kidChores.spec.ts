import {
  createChore,
  createFamily,
  createSubmittedChore,
  expect,
  hasStoredPhoto,
  pairKid,
  submitWithPhoto,
  test,
} from './support';

test('a kid submits a rejected chore again', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const choreId = await createSubmittedChore(parent, kids[0]);
  await parent.sendCommand('rejectChore', { choreId, reason: 'The water bowl is empty' });
  const page = await openApp(kids[0], { path: '/chores' });

  await page.getByRole('button', { name: 'Mark done' }).click();

  await expect(page.getByText('Waiting for a parent')).toBeVisible();
});

test("a submitted photo can be shared from the kid's device after a restart", async ({
  openApp,
}) => {
  const { parent, kids } = await createFamily();
  const choreId = await createChore(parent, kids[0]);
  const page = await openApp(kids[0], { path: `/chores/${choreId}`, permissions: ['camera'] });

  await submitWithPhoto(page);
  await page.reload();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share photo' }).click();
  expect((await downloadPromise).suggestedFilename()).toBe('chore-photo.jpg');
});

test("signing out deletes the kid's photos", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0]);
  const page = await openApp(kids[0], { path: '/chores', permissions: ['camera'] });
  await submitWithPhoto(page);
  expect(await hasStoredPhoto(page)).toBe(true);

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Your profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => hasStoredPhoto(page)).toBe(false);
});

test('a photo is deleted a month after its chore is approved', async ({ openApp, stackClock }) => {
  const { parent, kids } = await createFamily();
  const choreId = await createChore(parent, kids[0]);
  const page = await openApp(kids[0], { permissions: ['camera'] });
  await page.getByRole('tab', { name: 'Chores' }).click();
  await submitWithPhoto(page);
  await parent.sendCommand('approveChore', { choreId });
  expect(await hasStoredPhoto(page)).toBe(true);

  await stackClock.advanceHours(33 * 24);

  await expect.poll(() => hasStoredPhoto(page)).toBe(false);
});

test('a chore is submitted without a photo when the camera permission is denied', async ({
  openApp,
}) => {
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0]);
  const page = await openApp(kids[0], { path: '/chores' });
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);

  await page.getByRole('button', { name: 'Note or photo' }).click();
  await expect(page.getByText('The camera is turned off')).toBeVisible();
  await page.getByRole('button', { name: 'Mark done', exact: true }).click();

  await expect(page.getByText('Waiting for a parent')).toBeVisible();
});

test("a parent sees the note, and that the photo is on the kid's device", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const choreId = await createChore(parent, kids[0]);
  const kid = await pairKid(kids[0]);
  await kid.sendCommand('submitChore', { choreId, note: 'He ate it all', photoUrl: 'photo.jpg' });

  const page = await openApp(parent, { path: `/chores/${choreId}` });

  await expect(page.getByText('He ate it all')).toBeVisible();
  await expect(page.getByText("A photo is on Ava's device")).toBeVisible();
});

test('Kid Home shows a card lock without a reload', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const page = await openApp(kids[0]);
  await expect(page.getByText('Card on', { exact: true })).toBeVisible();

  await parent.sendCommand('setCardLock', { kidId: kids[0].kidId, locked: true });

  await expect(page.getByText('Card locked', { exact: true })).toBeVisible();
});
