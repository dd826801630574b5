import { type ReactElement, useState } from 'react';
import { describeRecurrence } from '../../../domain/chores/choreText';
import type { ChoreSeries } from '../../../domain/chores/series';
import { formatCents } from '../../../domain/money/cents';
import { useSeriesActions } from '../../hooks/chores/useSeriesActions';
import { useKid } from '../../hooks/useFamily';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { inferChoreIcon } from './choreIcons';
import { EditSeriesSheet } from './EditSeriesSheet';

/** A paused series has no open instance and so no detail screen. Its row opens the edit sheet. */
export function PausedSeriesRow({ series }: { series: ChoreSeries }): ReactElement {
  const { id: seriesId, title, rewardCents, repeat } = series;
  const kid = useKid(series.kidId).data;
  const actions = useSeriesActions({ seriesId, title, repeat });
  const [isEditing, setIsEditing] = useState(false);
  const subtitleParts = [
    series.kidId === null ? 'Up for grabs' : kid?.firstName,
    describeRecurrence(series),
    formatCents(rewardCents),
  ];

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
      {isEditing && <EditSeriesSheet series={series} onClose={() => setIsEditing(false)} />}
    </>
  );
}
