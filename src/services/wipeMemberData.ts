import { deleteAllChorePhotos } from './chorePhotos';
import { removeMemberItems } from './deviceStorage';
import { deleteExportedFiles } from './share';

/** Deletes the copies of server data, and keeps chore photos, which exist nowhere else. */
export async function wipeMemberCache(memberId: string): Promise<void> {
  await Promise.all([removeMemberItems(memberId), deleteExportedFiles()]);
}

/** Deletes everything that this device stores for `memberId`. Add each new kind of storage here. */
export async function wipeMemberData(memberId: string): Promise<void> {
  await Promise.all([wipeMemberCache(memberId), deleteAllChorePhotos(memberId)]);
}
