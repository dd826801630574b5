import { addDays, type Day, getWeekStart } from '../calendar/days';
import { type Cents, sumCents } from '../money/cents';

export type SpentCentsByDay = Record<Day, Cents>;

// Covers the previous week too, because a time zone change can move today back across a Monday.
const RETENTION_DAYS = 14;

/** Adds `amountCents` (negative for a release) to `purchaseDay`, and drops expired days. */
export function addSpending(
  totals: SpentCentsByDay,
  { purchaseDay, amountCents, today }: { purchaseDay: Day; amountCents: Cents; today: Day },
): SpentCentsByDay {
  const updatedTotals = { ...totals, [purchaseDay]: (totals[purchaseDay] ?? 0) + amountCents };
  const oldestRetainedDay = addDays(today, -RETENTION_DAYS);
  return Object.fromEntries(
    Object.entries(updatedTotals).filter(([day]) => day >= oldestRetainedDay),
  );
}

export function getSpentToday(totals: SpentCentsByDay, today: Day): Cents {
  return totals[today] ?? 0;
}

export function getSpentThisWeek(totals: SpentCentsByDay, today: Day): Cents {
  const monday = getWeekStart(today);
  const sunday = addDays(monday, 6);
  const weekEntries = Object.entries(totals).filter(([day]) => day >= monday && day <= sunday);
  return sumCents(weekEntries.map(([, spentCents]) => spentCents));
}
