import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCount } from '../../../domain/input/text';
import type { MilestoneProgress } from '../../../domain/milestones/progress';
import { BalanceCard } from '../BalanceCard';
import { BalanceNote, BalanceTile } from '../BalanceCardParts';

export function MilestonesCard({
  progress,
  kid,
}: {
  progress: MilestoneProgress;
  kid: Kid;
}): ReactElement {
  const earnedCount = Object.keys(progress.earnedDaysByMilestoneId).length;
  return (
    <BalanceCard
      label={`${kid.firstName}'s collection`}
      amount={earnedCount === 0 ? "Let's go!" : formatCount(earnedCount, 'badge')}
      notes={earnedCount === 0 && <BalanceNote text="One chore earns the first badge" />}
    >
      <BalanceTile
        label="Chore streak"
        value={formatCount(progress.choreStreak.currentLength, 'day')}
      />
      <BalanceTile
        label="Saving streak"
        value={formatCount(progress.savingStreak.currentLength, 'week')}
      />
    </BalanceCard>
  );
}
