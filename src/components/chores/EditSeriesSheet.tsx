import type { ReactElement, ReactNode } from 'react';
import { getEditableFields } from '../../../domain/chores/editableFields';
import type { ChoreSeries } from '../../../domain/chores/series';
import { useSeriesActions } from '../../hooks/chores/useSeriesActions';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { EditChoreSheet } from './EditChoreSheet';

interface EditSeriesSheetProps {
  series: ChoreSeries;
  onClose: () => void;
  children?: ReactNode;
}

/** The edit sheet with pause and delete, for a series that has no instance to open. */
export function EditSeriesSheet({ series, onClose, children }: EditSeriesSheetProps): ReactElement {
  const today = useToday();
  const actions = useSeriesActions({ ...series, seriesId: series.id });
  return (
    <EditChoreSheet
      seriesId={series.id}
      initialFields={getEditableFields(series, today)}
      onClose={onClose}
    >
      {children}
      {series.repeat !== 'none' && !series.isPaused && (
        <Button
          label="Pause chore"
          variant="secondary"
          requiresConnection
          isPending={actions.isPausePending}
          onPress={() => actions.setPaused(true)}
        />
      )}
      <Button
        label="Delete chore"
        variant="danger"
        requiresConnection
        isPending={actions.isDeletePending}
        onPress={actions.deleteSeries}
      />
    </EditChoreSheet>
  );
}
