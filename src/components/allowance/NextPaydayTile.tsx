import type { ReactElement } from 'react';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { addDays, type Day, formatDay } from '../../../domain/calendar/days';
import { isConditionMet } from '../../../domain/chores/allowanceCondition';
import type { Kid } from '../../../domain/family/kid';
import { formatSignedCents } from '../../../domain/money/cents';
import { useAllowance } from '../../hooks/allowance/useAllowance';
import { useAllowanceStanding } from '../../hooks/chores/useAllowanceStanding';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { BalanceTile } from '../BalanceCardParts';

/** Omits the weekday, so that two tiles fit side by side on a narrow screen. */
function formatShortDay(day: Day, today: Day): string {
  return day <= addDays(today, 1) ? formatInlineDay(day, today) : formatDay(day, 'MMM D');
}

/** A balance card tile. It renders nothing while the kid has no enabled allowance. */
export function NextPaydayTile({ kid }: { kid: Kid }): ReactElement | null {
  const today = useToday();
  const { data: allowance } = useAllowance(kid.id);
  const standing = useAllowanceStanding(kid);
  const openTab = useOpenTab();
  if (!allowance?.nextPayday) return null;

  const isConditionUnmet = standing !== null && !isConditionMet(standing.tally);
  return (
    <BalanceTile
      label={`Payday ${formatShortDay(allowance.nextPayday, today)}`}
      value={isConditionUnmet ? 'See chores' : formatSignedCents(allowance.amountCents)}
      onPress={isConditionUnmet ? () => openTab('Chores') : undefined}
    />
  );
}
