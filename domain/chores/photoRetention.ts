import { addDays, type Day } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { type Chore, choresCollection } from './chore';

export const PHOTO_RETENTION_DAYS = 30;
// Firestore's limit on the values of an `in` filter.
const MAX_FILE_NAMES_PER_QUERY = 30;

/** The name starts with `captureDay`, so recent photos are ruled out without reading any chore. */
export function createPhotoFileName(captureDay: Day, uniqueId: string): string {
  return `${captureDay}_${uniqueId}.jpg`;
}

function getRetentionStart(today: Day): Day {
  return addDays(today, -PHOTO_RETENTION_DAYS);
}

/** Returns as many of the photos captured before the retention period as one query can look up. */
export function listPruningCandidates(fileNames: readonly string[], today: Day): string[] {
  return fileNames
    .filter((fileName) => fileName < getRetentionStart(today))
    .slice(0, MAX_FILE_NAMES_PER_QUERY);
}

export function buildPhotoChoresQuery(
  kidId: string,
  fileNames: readonly string[],
): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ['kidId', '==', kidId],
      ['photoUrl', 'in', fileNames],
    ],
  };
}

/** Keeps a photo while its chore is unfinished, and for the retention period after that. */
export function isPhotoRetained(fileName: string, chores: readonly Chore[], today: Day): boolean {
  const chore = chores.find(({ photoUrl }) => photoUrl === fileName);
  if (!chore) return false;
  const isFinished = chore.status === 'approved' || chore.status === 'expired';
  return !isFinished || chore.updatedAt >= getRetentionStart(today);
}
