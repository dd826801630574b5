import {
  buildEarlierRollupsQuery,
  buildMonthEntriesQuery,
  type StatementScope,
} from '../../../domain/statements/queries';
import {
  type BalanceAccount,
  buildStatement,
  type Statement,
} from '../../../domain/statements/statement';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

export function useStatement(
  scope: StatementScope,
  account: BalanceAccount,
): QueryResult<Statement> {
  const sourcesQuery = combineQueries({
    earlierRollups: useCollection(buildEarlierRollupsQuery(scope)),
    entries: useCollection(buildMonthEntriesQuery(scope)),
  });
  return mapQuery(sourcesQuery, (sources) => buildStatement(account, sources));
}
