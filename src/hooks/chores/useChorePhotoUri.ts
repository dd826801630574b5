import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ChorePhotoKey } from '../../services/ChorePhotoKey';
import { findChorePhotoUri } from '../../services/chorePhotos';

/** Returns undefined while reading, and null when the photo is not readable on this device. */
export function useChorePhotoUri({ kidId, fileName }: ChorePhotoKey): string | null | undefined {
  const { crashReporter } = useServices();
  const [result, setResult] = useState<{ fileName: string; uri: string | null }>();

  useEffect(() => {
    findChorePhotoUri({ kidId, fileName })
      .then((uri) => setResult({ fileName, uri }))
      .catch((error) => {
        crashReporter?.recordError(error);
        setResult({ fileName, uri: null });
      });
  }, [kidId, fileName, crashReporter]);

  return result?.fileName === fileName ? result.uri : undefined;
}
