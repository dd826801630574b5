import type { Role } from '../auth/session';
import { type Cents, formatCents } from '../money/cents';
import type { SpendingState } from './decision';
import type { LimitField } from './limits';
import { getSpentThisWeek, getSpentToday } from './spendingTotals';

export interface LimitUsage {
  field: LimitField;
  limitCents: Cents | null;
  /** Null for the per-purchase limit, which does not accumulate. */
  period: { usedCents: Cents; resetLabel: string } | null;
}

export function listLimitUsages({ kid, limits, today }: SpendingState): LimitUsage[] {
  return [
    { field: 'perTxnCents', limitCents: limits.perTxnCents, period: null },
    {
      field: 'dailyCents',
      limitCents: limits.dailyCents,
      period: { usedCents: getSpentToday(kid.spentCentsByDay, today), resetLabel: 'at midnight' },
    },
    {
      field: 'weeklyCents',
      limitCents: limits.weeklyCents,
      period: { usedCents: getSpentThisWeek(kid.spentCentsByDay, today), resetLabel: 'Monday' },
    },
  ];
}

/** A parent reads the used amount; a kid reads the remaining amount. */
export function describeLimitUsage({ limitCents, period }: LimitUsage, role: Role): string {
  if (limitCents === null)
    return period ? `${formatCents(period.usedCents)} spent so far` : 'Any amount';
  if (limitCents === 0) return 'Every purchase is declined';
  if (!period)
    return role === 'parent' ? 'Larger ones are declined' : 'The most you can pay at once';
  if (role === 'parent')
    return `${formatCents(period.usedCents)} used · resets ${period.resetLabel}`;

  const remainingCents = Math.max(0, limitCents - period.usedCents);
  return `${formatCents(remainingCents)} left · starts over ${period.resetLabel}`;
}
