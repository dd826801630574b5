import type { Chore } from '../../../domain/chores/chore';
import { useCommandAction } from '../useCommandAction';

/** Each action resolves to whether its command succeeded. */
interface SeriesActions {
  setPaused: (isPaused: boolean) => Promise<boolean>;
  isPausePending: boolean;
  deleteSeries: () => Promise<boolean>;
  isDeletePending: boolean;
}

export function useSeriesActions({
  seriesId,
  title,
  repeat,
}: Pick<Chore, 'seriesId' | 'title' | 'repeat'>): SeriesActions {
  const pauseAction = useCommandAction('setChorePaused');
  const deleteAction = useCommandAction('deleteChore');

  function setPaused(isPaused: boolean): Promise<boolean> {
    const successMessage = `${isPaused ? 'Paused' : 'Resumed'} “${title}”`;
    return pauseAction.run({ seriesId, isPaused }, { successMessage });
  }

  function deleteSeries(): Promise<boolean> {
    const confirmation = {
      title: `Delete “${title}”?`,
      message:
        repeat === 'none'
          ? "It comes off the list, and you can't undo this."
          : 'It stops repeating. Work that is already marked done can still be approved.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    return deleteAction.run({ seriesId }, { confirmation, successMessage: `Deleted “${title}”` });
  }

  return {
    setPaused,
    isPausePending: pauseAction.isPending,
    deleteSeries,
    isDeletePending: deleteAction.isPending,
  };
}
