import { formatCents, formatCompactCents } from '../money/cents';
import { getWithdrawnCents } from './match';
import type { SavingsPlan } from './plan';

/** "50¢ for each $1" or "$1 for each $1". */
function describeMatchRate(matchPercent: number): string {
  return `${matchPercent === 100 ? '$1' : `${matchPercent}¢`} for each $1`;
}

export function describeMatch(plan: SavingsPlan): string {
  const withdrawnCents = getWithdrawnCents(plan);
  if (withdrawnCents > 0) return `Starts again once ${formatCents(withdrawnCents)} is put back`;

  const rate = `${describeMatchRate(plan.matchPercent)} moved in`;
  if (plan.matchCapCents === null) return rate;
  return `${rate}, up to ${formatCompactCents(plan.matchCapCents)} a month`;
}
