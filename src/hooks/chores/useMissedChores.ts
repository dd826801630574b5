import { buildDueChoresQuery, type ChoreTally } from '../../../domain/chores/allowanceCondition';
import type { Chore } from '../../../domain/chores/chore';
import { getChoreOutcome } from '../../../domain/chores/outcome';
import type { Kid } from '../../../domain/family/kid';
import { mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

export function useMissedChores(kid: Kid, tally: ChoreTally): QueryResult<Chore[]> {
  const today = useToday();
  const query = useCollection(tally.missedCount > 0 ? buildDueChoresQuery(kid.id, tally) : null);

  return mapQuery(query, (chores) =>
    chores.filter(
      (chore) => getChoreOutcome(chore, kid.choreSettings.awayPeriods, today) === 'missed',
    ),
  );
}
