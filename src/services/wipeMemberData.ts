import { deleteAllChorePhotos } from './chorePhotos';
import { removeMemberItems } from './deviceStorage';
import { deleteExportedFiles } from './share';

/** Deletes everything that this device stores for `memberId`. Add each new kind of storage here. */
export async function wipeMemberData(memberId: string): Promise<void> {
  await Promise.all([
    removeMemberItems(memberId),
    deleteAllChorePhotos(memberId),
    deleteExportedFiles(),
  ]);
}
