import { type ReactElement, useState } from 'react';
import { REPEAT_LABELS } from '../../../domain/chores/choreText';
import { getEditableFields } from '../../../domain/chores/editableFields';
import type { ChoreSeries } from '../../../domain/chores/series';
import { formatCents } from '../../../domain/money/cents';
import { useSeriesActions } from '../../hooks/chores/useSeriesActions';
import { useToday } from '../../hooks/useClock';
import { useKid } from '../../hooks/useFamily';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { inferChoreIcon } from './choreIcons';
import { EditChoreSheet } from './EditChoreSheet';

/** A paused series has no open instance and so no detail screen. Its row opens the edit sheet. */
export function PausedSeriesRow({ series }: { series: ChoreSeries }): ReactElement {
  const { id: seriesId, title, rewardCents, repeat } = series;
  const today = useToday();
  const kid = useKid(series.kidId).data;
  const actions = useSeriesActions({ seriesId, title, repeat });
  const [isEditing, setIsEditing] = useState(false);
  const subtitleParts = [kid?.firstName, REPEAT_LABELS[repeat], formatCents(rewardCents)];

  return (
    <>
      <ListRow
        icon={inferChoreIcon(title)}
        tone="muted"
        title={title}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onPress={() => setIsEditing(true)}
        trailing={
          <Button
            label="Resume"
            accessibilityLabel={`Resume ${title}`}
            variant="secondary"
            size="compact"
            requiresConnection
            isPending={actions.isPausePending}
            onPress={() => actions.setPaused(false)}
          />
        }
      />
      {isEditing && (
        <EditChoreSheet
          seriesId={seriesId}
          initialFields={getEditableFields(series, today)}
          onClose={() => setIsEditing(false)}
        >
          <Button
            label="Delete chore"
            variant="danger"
            requiresConnection
            isPending={actions.isDeletePending}
            onPress={actions.deleteSeries}
          />
        </EditChoreSheet>
      )}
    </>
  );
}
