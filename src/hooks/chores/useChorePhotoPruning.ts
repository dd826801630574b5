import { useEffect, useState } from 'react';
import {
  buildPhotoChoresQuery,
  isPhotoRetained,
  listPruningCandidates,
} from '../../../domain/chores/photoRetention';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { deleteChorePhoto, listChorePhotoFileNames } from '../../services/chorePhotos';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

/** Deletes the signed-in kid's photos of long-finished or deleted chores, on mount and each day. */
export function useChorePhotoPruning(): void {
  const { role, memberId: kidId } = useSession();
  const { crashReporter } = useServices();
  const today = useToday();
  const [candidates, setCandidates] = useState<string[]>([]);
  const { data: chores } = useCollection(
    candidates.length > 0 ? buildPhotoChoresQuery(kidId, candidates) : null,
  );

  useEffect(() => {
    if (role !== 'kid') return;
    listChorePhotoFileNames(kidId)
      .then((fileNames) => setCandidates(listPruningCandidates(fileNames, today)))
      .catch((error) => crashReporter?.recordError(error));
  }, [role, kidId, today, crashReporter]);

  useEffect(() => {
    if (!chores) return;
    for (const fileName of candidates) {
      if (isPhotoRetained(fileName, chores, today)) continue;
      deleteChorePhoto({ kidId, fileName }).catch((error) => crashReporter?.recordError(error));
    }
  }, [kidId, today, candidates, chores, crashReporter]);
}
