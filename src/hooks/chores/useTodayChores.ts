import { getStartOfDay } from '../../../domain/calendar/timeZones';
import type { Chore } from '../../../domain/chores/chore';
import type { ChoreOffer } from '../../../domain/chores/offers';
import { buildApprovedChoresQuery } from '../../../domain/chores/queries';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useTimeZone, useToday } from '../useClock';
import { useCollection } from '../useCollection';
import { useActiveChores } from './useActiveChores';

interface TodayChores {
  /** Those that the kid can submit today, then the submitted ones, then those approved today. */
  chores: Chore[];
  offers: ChoreOffer[];
}

export function useTodayChores(kidId: string): QueryResult<TodayChores> {
  const startOfToday = getStartOfDay(useToday(), useTimeZone());
  const query = combineQueries({
    active: useActiveChores(kidId),
    approved: useCollection(buildApprovedChoresQuery(kidId, startOfToday)),
  });
  return mapQuery(query, ({ active, approved }) => {
    const chores = [...active.submittable, ...active.submitted, ...approved];
    // Listeners update one at a time, so a chore that changes status can briefly be in two results.
    const choresById = new Map(chores.map((chore) => [chore.id, chore]));
    return { chores: [...choresById.values()], offers: active.claimableOffers };
  });
}
