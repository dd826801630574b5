import type { Day } from '../../../domain/calendar/days';
import {
  buildDueChoresQuery,
  type ChoreTally,
  getTallyTerms,
  tallyChores,
} from '../../../domain/chores/allowanceCondition';
import type { Kid } from '../../../domain/family/kid';
import type { Cents } from '../../../domain/money/cents';
import { useAllowance } from '../allowance/useAllowance';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

interface AllowanceStanding {
  payday: Day;
  amountCents: Cents;
  tally: ChoreTally;
}

/** The next payday's tally so far. Null while loading, or if no payday depends on chores. */
export function useAllowanceStanding(kid: Kid): AllowanceStanding | null {
  const today = useToday();
  const { allowanceCondition, awayPeriods } = kid.choreSettings;
  const { data: allowance } = useAllowance(allowanceCondition && kid.id);
  const payday = allowance?.nextPayday;
  const terms =
    allowanceCondition && payday ? getTallyTerms(allowanceCondition, allowance, payday) : null;
  const { data: chores } = useCollection(terms && buildDueChoresQuery(kid.id, terms));

  if (!payday || !terms || !chores) return null;
  return {
    payday,
    amountCents: allowance.amountCents,
    tally: tallyChores(terms, chores, awayPeriods, today),
  };
}
