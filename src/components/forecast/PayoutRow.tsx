import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import type { Kid } from '../../../domain/family/kid';
import type { ForecastPayout } from '../../../domain/forecast/forecast';
import { formatPayoutTitle } from '../../../domain/forecast/forecastText';
import { formatCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';

const COVERAGE_STYLES: Record<ForecastPayout['coverage'], { label: string; tone: Tone }> = {
  covered: { label: 'Covered', tone: 'success' },
  delayed: { label: 'Delayed', tone: 'warning' },
  short: { label: 'Needs a load', tone: 'warning' },
};

interface PayoutRowProps {
  payout: ForecastPayout;
  kid: Kid | undefined;
}

export function PayoutRow({ payout, kid }: PayoutRowProps): ReactElement {
  const today = useToday();
  const { label, tone } = COVERAGE_STYLES[payout.coverage];
  const dayLabel = payout.isWaiting ? 'Waiting' : formatRelativeDay(payout.day, today);
  return (
    <ListRow
      icon="task-alt"
      leading={kid && <MemberAvatar name={kid.firstName} color={kid.avatarColor} />}
      title={formatPayoutTitle(payout, kid?.firstName ?? 'Your kid')}
      subtitle={
        <>
          {`${dayLabel} · `}
          <AppText variant="caption" tone={tone} weight="bold">
            {label}
          </AppText>
        </>
      }
      value={formatCents(payout.amountCents)}
    />
  );
}
