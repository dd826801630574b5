import { activeBankAccountsQuery } from '../../../domain/bank/bankAccount';
import type { Family } from '../../../domain/family/family';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

interface SetupProgress {
  hasBankAccount: boolean;
  hasLoad: boolean;
  hasKid: boolean;
}

/** Returns null, and reads nothing, once the family has made a load and has a kid. */
export function useSetupProgress(family: Family): QueryResult<SetupProgress> | null {
  const hasLoad = family.usualLoadCents !== null;
  const hasKid = family.kidCount > 0;
  const isComplete = hasLoad && hasKid;
  const accountsQuery = useCollection(isComplete ? null : activeBankAccountsQuery);
  if (isComplete) return null;

  return mapQuery(accountsQuery, (accounts) => ({
    hasBankAccount: accounts.length > 0,
    hasLoad,
    hasKid,
  }));
}
