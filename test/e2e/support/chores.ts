import type { Page } from '@playwright/test';
import type { SignedInMember } from '../../../dev/SignedInMember';
import type { ChoreFields } from '../../../domain/chores/commands';
import { getToday } from './families';

/** Returns the `choreId`. The default is a one-off $5 "Feed the dog", due today. */
export async function createChore(
  parent: SignedInMember,
  { kidId }: { kidId: string },
  fields: Partial<ChoreFields> = {},
) {
  const { choreId } = await parent.sendCommand('createChore', {
    kidId,
    title: 'Feed the dog',
    rewardCents: 500,
    dueDate: await getToday(),
    repeat: 'none',
    ...fields,
  });
  return choreId;
}

export async function createSubmittedChore(
  parent: SignedInMember,
  kid: { kidId: string },
  fields: Partial<ChoreFields> = {},
) {
  const choreId = await createChore(parent, kid, fields);
  await parent.sendCommand('submitChore', { choreId });
  return choreId;
}

export async function submitWithPhoto(page: Page) {
  await page.getByRole('button', { name: 'Note or photo' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.getByRole('button', { name: 'Mark done', exact: true }).click();
  await page.getByText('Waiting for a parent').filter({ visible: true }).first().waitFor();
}

export async function hasStoredPhoto(page: Page) {
  const storageState = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(storageState).includes('data:image/jpeg');
}
