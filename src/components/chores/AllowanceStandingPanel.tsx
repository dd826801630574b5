import type { ReactElement } from 'react';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import {
  describeRequirement,
  formatTally,
  isConditionMet,
} from '../../../domain/chores/allowanceCondition';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useAllowanceStanding } from '../../hooks/chores/useAllowanceStanding';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';

/** Renders nothing unless the kid's next payday depends on chores. */
export function AllowanceStandingPanel({ kid }: { kid: Kid }): ReactElement | null {
  const today = useToday();
  const standing = useAllowanceStanding(kid);
  if (!standing) return null;

  const { payday, amountCents, tally } = standing;
  const totalCount = tally.doneCount + tally.missedCount;
  const isMet = isConditionMet(tally);
  const tone = isMet ? 'success' : 'warning';
  return (
    <Panel>
      <ListRow
        icon={isMet ? 'event-available' : 'rule'}
        tone={tone}
        title={isMet ? 'On track for payday' : 'Behind for payday'}
        subtitle={totalCount === 0 ? 'Nothing missed so far' : `${formatTally(tally)} done so far`}
        footer={
          <>
            {totalCount > 0 && (
              <ProgressBar
                label="Chores done for payday"
                value={tally.doneCount}
                max={totalCount}
                tone={tone}
              />
            )}
            <AppText variant="caption">
              It takes {describeRequirement(tally.requiredPercent)} to get the{' '}
              {formatCents(amountCents)} due {formatInlineDay(payday, today)}.
            </AppText>
          </>
        }
      />
    </Panel>
  );
}
