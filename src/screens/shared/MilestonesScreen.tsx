import type { ReactElement } from 'react';
import { milestoneProgressCollection } from '../../../domain/milestones/progress';
import { MILESTONE_TRACKS } from '../../../domain/milestones/tracks';
import { LatestMilestonePanel } from '../../components/milestones/LatestMilestonePanel';
import { MilestonesCard } from '../../components/milestones/MilestonesCard';
import { TrackSection } from '../../components/milestones/TrackSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { mapQuery } from '../../hooks/queryResult';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKidRecord } from '../../hooks/useKidRecord';

export function MilestonesScreen({ route }: ScreenProps<'Milestones'>): ReactElement {
  const query = mapQuery(useKidRecord(milestoneProgressCollection, route.params.kidId), (data) =>
    data?.kid.milestonesEnabled ? data : null,
  );
  return (
    <Screen title="Streaks and badges">
      <QueryView query={query} missingTitle="Streaks and badges are off">
        {({ record: progress, kid }) => (
          <>
            <MilestonesCard progress={progress} kid={kid} />
            <LatestMilestonePanel progress={progress} />
            {MILESTONE_TRACKS.map((track) => (
              <TrackSection key={track.id} track={track} progress={progress} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
