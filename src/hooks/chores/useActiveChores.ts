import type { Chore } from '../../../domain/chores/chore';
import { listSubmittableChores, listUpcomingChores } from '../../../domain/chores/displayStatus';
import {
  buildSubmittedChoresQuery,
  buildUnsubmittedChoresQuery,
} from '../../../domain/chores/queries';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

export interface ActiveChores {
  submittable: Chore[];
  submitted: Chore[];
  upcoming: Chore[];
}

/** The chores that are neither approved nor expired. A null `kidId` selects every kid. */
export function useActiveChores(kidId: string | null): QueryResult<ActiveChores> {
  const today = useToday();
  const query = combineQueries({
    submitted: useCollection(buildSubmittedChoresQuery(kidId)),
    unsubmitted: useCollection(buildUnsubmittedChoresQuery(kidId)),
  });
  return mapQuery(query, ({ submitted, unsubmitted }) => ({
    submittable: listSubmittableChores(unsubmitted, today),
    submitted,
    upcoming: listUpcomingChores(unsubmitted, today),
  }));
}
