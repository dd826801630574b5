import { PAYDAY_KIND_NAMES } from '../allowance/paydayText';
import { getExpectedSettlementDay, SETTLEMENT_BUSINESS_DAYS } from '../bank/transfer';
import { countDaysBetween, type Day, DAYS_PER_WEEK, formatDay } from '../calendar/days';
import { formatCompactCents } from '../money/cents';
import type { Shortfall } from './forecast';
import type { Payout } from './payouts';

interface ShortfallText {
  /** "Load $35 by Tuesday" */
  action: string;
  /** "to cover Friday's allowances" */
  purpose: string;
  /** Sentences on when a load arrives, and on what else it covers. */
  explanation: string;
}

function isWithinWeek(day: Day, today: Day): boolean {
  return countDaysBetween(today, day) < DAYS_PER_WEEK;
}

/** "today", "Friday" within a week of `today`, or else "Jan 22". */
function formatUpcomingDay(day: Day, today: Day): string {
  if (day === today) return 'today';
  return formatDay(day, isWithinWeek(day, today) ? 'dddd' : 'MMM D');
}

/** "the waiting", "Friday's" or "the Jan 22". */
function getPayoutQualifier({ day, payouts }: Shortfall, today: Day): string {
  if (payouts.some(({ isWaiting }) => isWaiting)) return 'the waiting';
  const dayLabel = formatUpcomingDay(day, today);
  return isWithinWeek(day, today) ? `${dayLabel}'s` : `the ${dayLabel}`;
}

function getPayoutNoun(payouts: readonly Payout[]): string {
  const isOnlyKind = (kind: Payout['kind']): boolean =>
    payouts.every((payout) => payout.kind === kind);
  if (isOnlyKind('interest')) return 'interest';
  const noun = isOnlyKind('allowance') ? 'allowance' : 'payout';
  return payouts.length === 1 ? noun : `${noun}s`;
}

function explainShortfall({ day, loadByDay, lastCoveredDay }: Shortfall, today: Day): string {
  const timing =
    loadByDay < today
      ? `A load made today arrives ${formatDay(getExpectedSettlementDay(today))}, so payday waits until then.`
      : `A load takes ${SETTLEMENT_BUSINESS_DAYS} business days to arrive.`;
  if (lastCoveredDay === day) return timing;
  return `${timing} This amount covers everything due through ${formatDay(lastCoveredDay)}.`;
}

export function describeShortfall(shortfall: Shortfall, today: Day): ShortfallText {
  const { payouts, loadByDay, loadCents } = shortfall;
  const deadline = loadByDay > today ? `by ${formatUpcomingDay(loadByDay, today)}` : 'today';
  return {
    action: `Load ${formatCompactCents(loadCents)} ${deadline}`,
    purpose: `to cover ${getPayoutQualifier(shortfall, today)} ${getPayoutNoun(payouts)}`,
    explanation: explainShortfall(shortfall, today),
  };
}

/** "Ava's allowance" or "Chores to approve". */
export function formatPayoutTitle({ kind }: Payout, kidName: string): string {
  return kind === 'chores' ? 'Chores to approve' : `${kidName}'s ${PAYDAY_KIND_NAMES[kind]}`;
}
