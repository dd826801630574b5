import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { ChorePhotoKey } from './ChorePhotoKey';

const photoStore = createStore('pennyburrow-chore-photos', 'photos');

function getStoreKey({ kidId, fileName }: ChorePhotoKey): [kidId: string, fileName: string] {
  return [kidId, fileName];
}

/** In a browser `capturedUri` is a data URI, so it holds the image itself. */
export async function saveChorePhoto(key: ChorePhotoKey, capturedUri: string): Promise<void> {
  await set(getStoreKey(key), capturedUri, photoStore);
}

export async function findChorePhotoUri(key: ChorePhotoKey): Promise<string | null> {
  return (await get<string>(getStoreKey(key), photoStore)) ?? null;
}

export async function deleteChorePhoto(key: ChorePhotoKey): Promise<void> {
  await del(getStoreKey(key), photoStore);
}

export async function listChorePhotoFileNames(kidId: string): Promise<string[]> {
  const storeKeys = await keys<[string, string]>(photoStore);
  return storeKeys.filter(([ownerId]) => ownerId === kidId).map(([, fileName]) => fileName);
}

export async function deleteAllChorePhotos(kidId: string): Promise<void> {
  const fileNames = await listChorePhotoFileNames(kidId);
  await delMany(
    fileNames.map((fileName) => getStoreKey({ kidId, fileName })),
    photoStore,
  );
}
