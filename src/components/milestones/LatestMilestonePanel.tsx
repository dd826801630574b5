import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import type { MilestoneProgress } from '../../../domain/milestones/progress';
import { findLatestMilestone } from '../../../domain/milestones/tracks';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Confetti } from '../Confetti';
import { Panel } from '../Panel';
import { Medal } from './Medal';

export function LatestMilestonePanel({
  progress,
}: {
  progress: MilestoneProgress;
}): ReactElement | null {
  const today = useToday();
  const latest = findLatestMilestone(progress);
  if (!latest) return null;

  const { milestone, earnedDay } = latest;
  return (
    <Panel>
      <View className="items-center gap-0.5 pb-4 pt-2">
        <Confetti key={milestone.id}>
          <Medal trackId={milestone.track.id} isEarned size={92} />
        </Confetti>
        <AppText variant="title" className="text-center">
          {milestone.title}
        </AppText>
        <AppText variant="caption" className="text-center">
          Newest badge · earned {formatInlineDay(earnedDay, today)}
        </AppText>
      </View>
    </Panel>
  );
}
