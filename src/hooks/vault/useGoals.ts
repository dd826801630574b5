import { allowancesCollection } from '../../../domain/allowance/allowance';
import { buildGoalsQuery } from '../../../domain/vault/goal';
import { type ForecastedGoal, forecastGoals } from '../../../domain/vault/goalForecast';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useDocument } from '../useDocument';

/** The kid's goals in creation order, each with its forecast. */
export function useGoals(kidId: string): QueryResult<ForecastedGoal[]> {
  const query = combineQueries({
    goals: useCollection(buildGoalsQuery(kidId)),
    allowance: useDocument(allowancesCollection, kidId),
  });
  return mapQuery(query, ({ goals, allowance }) => forecastGoals(goals, allowance));
}
