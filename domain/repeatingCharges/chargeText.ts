import { formatInlineDay } from '../calendar/dayLabels';
import type { Day } from '../calendar/days';
import { formatCents } from '../money/cents';
import type { Recurrence } from './detection';
import { isUncovered, type RepeatingCharge, sumYearlyCents } from './repeatingCharge';

/** "$5.99 a month" */
function describePrice({ amountCents, intervalUnit }: Recurrence): string {
  return `${formatCents(amountCents)} a ${intervalUnit}`;
}

/** "$5.99 a month is $71.88 a year" */
export function describeYearlyCost(recurrence: Recurrence): string {
  if (recurrence.intervalUnit === 'year') return describePrice(recurrence);
  return `${describePrice(recurrence)} is ${formatCents(recurrence.yearlyCents)} a year`;
}

/** "tomorrow" or "Fri, Jan 15", and "any day now" when overdue. */
export function describeDueDay({ dueDay }: Recurrence, today: Day): string {
  return dueDay < today ? 'any day now' : formatInlineDay(dueDay, today);
}

/** "Spotify may charge $5.99 tomorrow" */
export function describeUpcomingCharge(charge: RepeatingCharge, today: Day): string {
  const amount = formatCents(charge.amountCents);
  return `${charge.merchant} may charge ${amount} ${describeDueDay(charge, today)}`;
}

export function summarizeRepeatingCharges(charges: readonly RepeatingCharge[]): string {
  if (charges.length === 0) return 'None found';
  if (charges.some(isUncovered)) return 'Not enough money for the next one';
  return `${formatCents(sumYearlyCents(charges))} a year`;
}
