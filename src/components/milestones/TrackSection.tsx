import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MilestoneProgress } from '../../../domain/milestones/progress';
import { type Milestone, MILESTONES, type MilestoneTrack } from '../../../domain/milestones/tracks';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';
import { Section } from '../Section';
import { Medal } from './Medal';
import { TRACK_STYLES } from './trackStyles';

function MilestoneCell({
  milestone,
  isEarned,
}: {
  milestone: Milestone;
  isEarned: boolean;
}): ReactElement {
  const { title, track, threshold } = milestone;
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${isEarned ? 'earned' : 'not earned yet'}`}
      className="w-1/3 items-center gap-1"
    >
      <Medal trackId={track.id} isEarned={isEarned} size={62} />
      <AppText variant="small" tone={isEarned ? 'foreground' : 'muted'} className="text-center">
        {track.formatValue(threshold)}
      </AppText>
    </View>
  );
}

export function TrackSection({
  track,
  progress,
}: {
  track: MilestoneTrack;
  progress: MilestoneProgress;
}): ReactElement {
  const { tone, explanation } = TRACK_STYLES[track.id];
  const isEarned = ({ id }: Milestone): boolean => id in progress.earnedDaysByMilestoneId;
  const milestones = MILESTONES.filter((milestone) => milestone.track === track);
  const nextMilestone = milestones.find((milestone) => !isEarned(milestone));
  const currentValue = track.getCurrentValue(progress);
  const bestValue = track.getBestValue(progress);
  return (
    <Section title={track.title}>
      <Panel padding="content">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="heading">{track.formatValue(currentValue)}</AppText>
          {bestValue > currentValue && (
            <AppText variant="caption">Best: {track.formatValue(bestValue)}</AppText>
          )}
        </View>
        {nextMilestone && (
          <ProgressBar
            label={`Next badge: ${nextMilestone.title}`}
            value={currentValue}
            max={nextMilestone.threshold}
            tone={tone}
          />
        )}
        <View className="flex-row flex-wrap gap-y-3 py-1">
          {milestones.map((milestone) => (
            <MilestoneCell
              key={milestone.id}
              milestone={milestone}
              isEarned={isEarned(milestone)}
            />
          ))}
        </View>
        <AppText variant="caption">{explanation}</AppText>
      </Panel>
    </Section>
  );
}
