import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCount } from '../../../domain/input/text';
import type { MilestoneProgress } from '../../../domain/milestones/progress';
import { useMilestoneProgress } from '../../hooks/milestones/useMilestoneProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Medal } from './Medal';

/** Mentions a streak only while one is running, so a lost streak is never pointed out. */
function summarizeProgress({ choreStreak, earnedDaysByMilestoneId }: MilestoneProgress): string {
  const earnedCount = Object.keys(earnedDaysByMilestoneId).length;
  if (earnedCount === 0) return 'See what there is to earn';
  const badges = formatCount(earnedCount, 'badge');
  return choreStreak.currentLength > 1
    ? `${choreStreak.currentLength}-day streak · ${badges}`
    : badges;
}

/** Opens the kid's milestones. Renders nothing while they are off. */
export function MilestonesShortcut({ kid }: { kid: Kid }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: progress } = useMilestoneProgress(kid);
  if (!progress) return null;
  return (
    <Panel>
      <ListRow
        leading={<Medal trackId="choreStreak" isEarned size={40} />}
        title="Streaks and badges"
        subtitle={summarizeProgress(progress)}
        onPress={() => navigation.navigate('Milestones', { kidId: kid.id })}
      />
    </Panel>
  );
}
