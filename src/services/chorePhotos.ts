import { Directory, File, Paths } from 'expo-file-system';
import type { ChorePhotoKey } from './ChorePhotoKey';

function getPhotoDirectory(kidId: string): Directory {
  return new Directory(Paths.document, 'chore-photos', kidId);
}

function getPhotoFile({ kidId, fileName }: ChorePhotoKey): File {
  // `fileName` can come from another device, so any directory part is discarded.
  return new File(getPhotoDirectory(kidId), Paths.basename(fileName));
}

/** Moves the photo at `capturedUri` out of the cache, which the system may clear at any time. */
export async function saveChorePhoto(key: ChorePhotoKey, capturedUri: string): Promise<void> {
  getPhotoDirectory(key.kidId).create({ intermediates: true, idempotent: true });
  await new File(capturedUri).move(getPhotoFile(key));
}

/** Resolves to null when the photo is not on this device. */
export async function findChorePhotoUri(key: ChorePhotoKey): Promise<string | null> {
  const file = getPhotoFile(key);
  return file.exists ? file.uri : null;
}

export async function listChorePhotoFileNames(kidId: string): Promise<string[]> {
  const directory = getPhotoDirectory(kidId);
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

export async function deleteChorePhoto(key: ChorePhotoKey): Promise<void> {
  const file = getPhotoFile(key);
  if (file.exists) file.delete();
}

export async function deleteAllChorePhotos(kidId: string): Promise<void> {
  const directory = getPhotoDirectory(kidId);
  if (directory.exists) directory.delete();
}
