import { addDays, getMonth } from '../../../domain/calendar/days';
import type { Kid } from '../../../domain/family/kid';
import type { Rollup } from '../../../domain/ledger/rollup';
import { buildVaultHistory } from '../../../domain/savings/interest';
import {
  estimateSavingsHabits,
  RECENT_DAY_COUNT,
  type SavingsHabits,
} from '../../../domain/savings/monthlyCost';
import { estimateSavingsPayout, type SavingsPayout } from '../../../domain/savings/payout';
import { hasMonthlyPayout } from '../../../domain/savings/plan';
import type { ProjectionInput } from '../../../domain/savings/projection';
import { buildRollupsSinceQuery } from '../../../domain/savings/queries';
import type { Goal } from '../../../domain/vault/goal';
import { useAllowance } from '../allowance/useAllowance';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

function useRecentRollups(kidId: string | null): QueryResult<Rollup[]> {
  const firstMonth = getMonth(addDays(useToday(), -RECENT_DAY_COUNT));
  return useCollection(kidId === null ? null : buildRollupsSinceQuery(kidId, firstMonth));
}

/** What the kid is on track to earn. Null while loading, or while interest and match are off. */
export function useNextPayout(kid: Kid): SavingsPayout | null {
  const { data: rollups } = useRecentRollups(hasMonthlyPayout(kid.savings) ? kid.id : null);
  return rollups ? estimateSavingsPayout(kid, rollups) : null;
}

export function useSavingsHabits({ id, vaultCents }: Kid): QueryResult<SavingsHabits> {
  const today = useToday();
  const query = combineQueries({
    rollups: useRecentRollups(id),
    allowance: useAllowance(id),
  });
  return mapQuery(query, (sources) => estimateSavingsHabits({ ...sources, vaultCents, today }));
}

export function useProjectionInput(
  kid: Kid,
  goal: Goal,
  goals: readonly Goal[],
): QueryResult<ProjectionInput> {
  const today = useToday();
  const query = combineQueries({
    rollups: useRecentRollups(hasMonthlyPayout(kid.savings) ? kid.id : null),
    allowance: useAllowance(kid.id),
  });
  return mapQuery(query, ({ rollups, allowance }) => ({
    goal,
    goals,
    allowance,
    plan: kid.savings,
    history: buildVaultHistory(kid.vaultCents, rollups),
    today,
  }));
}
