import type { ReactElement } from 'react';
import type { Family } from '../../../domain/family/family';
import type { Forecast } from '../../../domain/forecast/forecast';
import { describeShortfall } from '../../../domain/forecast/forecastText';
import { canTopUpCoverShortfall } from '../../../domain/forecast/topUp';
import { useToday } from '../../hooks/useClock';
import { LoadMoneyButton } from '../bank/LoadMoneyButton';
import { Notice } from '../Notice';

interface ForecastNoticeProps {
  family: Family;
  forecast: Forecast;
}

function CoverageNotice({ payouts }: Pick<Forecast, 'payouts'>): ReactElement | null {
  const paydays = payouts.filter(({ kind }) => kind !== 'chores');
  if (paydays.length === 0) return null;
  if (paydays.some(({ coverage }) => coverage === 'delayed')) {
    return (
      <Notice
        icon="schedule"
        title="Enough money is on its way"
        message="Anything due before it arrives is paid as soon as it does."
      />
    );
  }
  return (
    <Notice
      tone="success"
      title="You're covered"
      message="There is enough for every payday in the next two weeks."
    />
  );
}

export function ForecastNotice({ family, forecast }: ForecastNoticeProps): ReactElement {
  const today = useToday();
  const { shortfall, payouts } = forecast;
  if (!shortfall) return <CoverageNotice payouts={payouts} />;

  const { action, purpose, explanation } = describeShortfall(shortfall, today);
  if (canTopUpCoverShortfall(family, forecast, today)) {
    return (
      <Notice
        icon="autorenew"
        title="Nothing for you to do"
        message={`Automatic top-up will load enough ${purpose}. We'll tell you when it does.`}
      />
    );
  }
  return (
    <Notice tone="warning" icon="event" title={`${action} ${purpose}`} message={explanation}>
      <LoadMoneyButton label="Load money" size="compact" initialCents={shortfall.loadCents} />
    </Notice>
  );
}
