import { formatRelativeDay } from '../calendar/dayLabels';
import { type Day, formatDay, getDayInMonth } from '../calendar/days';
import { formatCents } from '../money/cents';
import { getEarningMonth } from '../savings/payout';
import type { Payday, PaydayKind } from './payday';

export const PAYDAY_KIND_NAMES: Record<PaydayKind, string> = {
  allowance: 'allowance',
  interest: 'interest',
  match: 'savings match',
};

/** "Ava's allowance" or "Ava's interest". */
export function formatPaydayTitle({ kind }: Payday, kidName: string): string {
  return `${kidName}'s ${PAYDAY_KIND_NAMES[kind]}`;
}

function getEarningMonthName(day: Day): string {
  return formatDay(getDayInMonth(getEarningMonth(day), 1), 'MMMM');
}

/** "Fri, Jan 15" for an allowance, otherwise "January interest" or "January savings match". */
export function formatPaydayDate({ kind, day }: Payday, today: Day): string {
  if (kind === 'allowance') return formatRelativeDay(day, today);
  return `${getEarningMonthName(day)} ${PAYDAY_KIND_NAMES[kind]}`;
}

/** Says what earned an interest or match payday. Null for an allowance. */
export function describePaydayBasis({ kind, day, basis }: Payday): string | null {
  if (!basis) return null;
  const monthName = getEarningMonthName(day);
  const amount = formatCents(basis.amountCents);
  return kind === 'interest'
    ? `The vault held ${amount} on an average day in ${monthName}, and earns ${basis.percent}% a year.`
    : `For ${amount} of new savings in ${monthName}.`;
}
