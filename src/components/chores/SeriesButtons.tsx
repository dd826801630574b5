import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Chore } from '../../../domain/chores/chore';
import type { ChoreFields } from '../../../domain/chores/commands';
import { getEditableFields } from '../../../domain/chores/editableFields';
import { type ChoreSeries, isSameRecurrence } from '../../../domain/chores/series';
import { useSeriesActions } from '../../hooks/chores/useSeriesActions';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { EditChoreSheet } from './EditChoreSheet';

const BUTTON_PROPS = { size: 'compact', className: 'grow', requiresConnection: true } as const;

/** Edit, pause and delete on the detail screen. An action that deletes `chore` leaves the screen. */
export function SeriesButtons({
  chore,
  series,
}: {
  chore: Chore;
  series: ChoreSeries;
}): ReactElement {
  const closeScreen = useCloseScreen();
  const today = useToday();
  const actions = useSeriesActions({ ...series, seriesId: series.id });
  const [isEditing, setIsEditing] = useState(false);
  const isOpen = chore.status === 'open';
  const isRepeating = series.repeat !== 'none';

  function handleSaved(fields: ChoreFields): void {
    if (isOpen && (fields.dueDate !== chore.dueDate || !isSameRecurrence(fields, chore)))
      closeScreen();
  }

  async function togglePaused(): Promise<void> {
    if ((await actions.setPaused(!series.isPaused)) && isOpen) closeScreen();
  }

  async function deleteSeries(): Promise<void> {
    if (await actions.deleteSeries()) closeScreen();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {(isOpen || isRepeating) && (
        <Button
          {...BUTTON_PROPS}
          label="Edit"
          variant="secondary"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isRepeating && (
        <Button
          {...BUTTON_PROPS}
          label={series.isPaused ? 'Resume' : 'Pause'}
          variant="secondary"
          isPending={actions.isPausePending}
          onPress={togglePaused}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        label="Delete"
        variant="danger"
        isPending={actions.isDeletePending}
        onPress={deleteSeries}
      />
      {isEditing && (
        <EditChoreSheet
          seriesId={series.id}
          initialFields={isOpen ? chore : getEditableFields(series, today)}
          onClose={() => setIsEditing(false)}
          onSaved={handleSaved}
        />
      )}
    </View>
  );
}
