import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createPhotoFileName } from '../../../domain/chores/photoRetention';
import { useServices } from '../../context/ServicesContext';
import type { ChorePhotoKey } from '../../services/ChorePhotoKey';
import { deleteChorePhoto, saveChorePhoto } from '../../services/chorePhotos';
import { useToday } from '../useClock';

export interface DraftPhoto {
  photoKey: ChorePhotoKey | null;
  savePhoto: (capturedUri: string) => Promise<void>;
  discardPhoto: () => void;
}

/** The stored photo of a submission that has not been sent. `onChange` receives its file name. */
export function useDraftPhoto(
  kidId: string,
  onChange: (fileName: string | undefined) => void,
): DraftPhoto {
  const { crashReporter } = useServices();
  const today = useToday();
  const [photoKey, setPhotoKey] = useState<ChorePhotoKey | null>(null);

  async function savePhoto(capturedUri: string): Promise<void> {
    const newKey = { kidId, fileName: createPhotoFileName(today, randomUUID()) };
    await saveChorePhoto(newKey, capturedUri);
    setPhotoKey(newKey);
    onChange(newKey.fileName);
  }

  function discardPhoto(): void {
    if (!photoKey) return;
    deleteChorePhoto(photoKey).catch((error) => crashReporter?.recordError(error));
    setPhotoKey(null);
    onChange(undefined);
  }

  return { photoKey, savePhoto, discardPhoto };
}
