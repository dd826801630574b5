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
