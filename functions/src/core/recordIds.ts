// These ids let a request name the documents that it needs before it has read any, so that one
// batch read fetches them all. Any other id works too, at the cost of a second read.
import { generateId } from './hashing';

/** `sequence` is 1 for the owner, and is never reused after a parent leaves. */
export function getParentId(familyId: string, sequence: number): string {
  return `${familyId}-${sequence}`;
}

/** The owner, and the first second parent to have joined. Either may not exist. */
export function predictParentIds(familyId: string): string[] {
  return [getParentId(familyId, 1), getParentId(familyId, 2)];
}

export function generateKidRecordId(kidId: string): string {
  return `${kidId}_${generateId()}`;
}

/** For prefetching only: the record's own `kidId` field decides whose it is. */
export function predictKidId(recordId: string): string {
  const [kidId = recordId] = recordId.split('_');
  return kidId;
}
