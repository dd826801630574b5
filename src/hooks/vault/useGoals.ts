import { buildGoalsQuery, type Goal } from '../../../domain/vault/goal';
import { type ForecastedGoal, forecastGoals } from '../../../domain/vault/goalForecast';
import { useAllowance } from '../allowance/useAllowance';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

/** The kid's goals in creation order. */
export function useGoals(kidId: string): QueryResult<Goal[]> {
  return useCollection(buildGoalsQuery(kidId));
}

export function useForecastedGoals(kidId: string): QueryResult<ForecastedGoal[]> {
  const query = combineQueries({
    goals: useGoals(kidId),
    allowance: useAllowance(kidId),
  });
  return mapQuery(query, ({ goals, allowance }) => forecastGoals(goals, allowance));
}
