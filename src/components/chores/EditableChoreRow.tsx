import { type ReactElement, useState } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { useSeriesActions } from '../../hooks/chores/useSeriesActions';
import { type SwipeAction, SwipeActions } from '../SwipeActions';
import { EditChoreSheet } from './EditChoreSheet';
import { ParentChoreRow } from './ParentChoreRow';

/** An open chore with swipe shortcuts. Its detail screen offers the same actions. */
export function EditableChoreRow({ chore }: { chore: Chore }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { setPaused, deleteSeries } = useSeriesActions(chore);

  const editAction: SwipeAction = {
    label: 'Edit',
    icon: 'edit',
    requiresConnection: true,
    onPress: () => setIsEditing(true),
  };
  const pauseAction: SwipeAction = {
    label: 'Pause',
    icon: 'pause',
    tone: 'warning',
    requiresConnection: true,
    onPress: () => setPaused(true),
  };
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'delete-outline',
    tone: 'danger',
    requiresConnection: true,
    onPress: deleteSeries,
  };
  const actions =
    chore.repeat === 'none' ? [editAction, deleteAction] : [editAction, pauseAction, deleteAction];

  return (
    <>
      <SwipeActions actions={actions}>
        <ParentChoreRow chore={chore} />
      </SwipeActions>
      {isEditing && (
        <EditChoreSheet
          seriesId={chore.seriesId}
          initialFields={chore}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
