import type { ReactElement } from 'react';
import { formatDay } from '../../../domain/calendar/days';
import type { Kid } from '../../../domain/family/kid';
import { formatSignedCents } from '../../../domain/money/cents';
import { describeMatch } from '../../../domain/savings/savingsText';
import { useNextPayout } from '../../hooks/savings/useSavings';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';

/** Each incentive that is on, with what it is on track to pay this month. */
export function SavingsPlanPanel({ kid }: { kid: Kid }): ReactElement {
  const { savings } = kid;
  const payout = useNextPayout(kid);
  return (
    <Panel>
      {savings.interestPercent > 0 && (
        <ListRow
          icon="trending-up"
          tone="success"
          title="Interest"
          subtitle={`${savings.interestPercent}% a year on the vault`}
          value={payout ? formatSignedCents(payout.interestCents) : undefined}
          valueTone={payout?.interestCents ? 'success' : 'muted'}
        />
      )}
      {savings.matchPercent > 0 && (
        <ListRow
          icon="handshake"
          tone="success"
          title="Savings match"
          subtitle={describeMatch(savings)}
          value={payout ? formatSignedCents(payout.matchCents) : undefined}
          valueTone={payout?.matchCents ? 'success' : 'muted'}
        />
      )}
      {savings.roundUps && (
        <ListRow
          icon="toll"
          tone="saving"
          title="Round-ups"
          subtitle="Spare change from the card is saved"
        />
      )}
      {payout && (
        <AppText variant="caption" className="px-1 pb-2.5 pt-1">
          Boosts are paid {formatDay(payout.day, 'MMM D')}. Moving money out makes them smaller.
        </AppText>
      )}
    </Panel>
  );
}
