import type { ReactElement } from 'react';
import type { Family } from '../../../domain/family/family';
import type { Shortfall } from '../../../domain/forecast/forecast';
import { describeShortfall } from '../../../domain/forecast/forecastText';
import { findUrgentShortfall } from '../../../domain/forecast/warning';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { AutoTopUpRow } from '../bank/AutoTopUpRow';
import { LoadMoneyButton } from '../bank/LoadMoneyButton';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';

function ShortfallRow({ shortfall }: { shortfall: Shortfall }): ReactElement {
  const navigation = useAppNavigation();
  const { action, purpose } = describeShortfall(shortfall, useToday());
  return (
    <ListRow
      icon="event"
      tone="warning"
      title={action}
      subtitle={purpose}
      onPress={() => navigation.navigate('Forecast')}
      trailing={
        <LoadMoneyButton
          label="Load"
          accessibilityLabel={`Load enough ${purpose}`}
          size="compact"
          variant="secondary"
          initialCents={shortfall.loadCents}
        />
      }
    />
  );
}

/** One row: an upcoming shortfall, or else a paused automatic top-up. Usually renders nothing. */
export function FundingWarning({ family }: { family: Family }): ReactElement | null {
  const shortfall = findUrgentShortfall(family, useToday());
  if (!shortfall && !family.autoTopUp?.pauseReason) return null;
  return <Panel>{shortfall ? <ShortfallRow shortfall={shortfall} /> : <AutoTopUpRow />}</Panel>;
}
