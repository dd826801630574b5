import type { AttributionContext } from '../../../domain/household/attribution';
import { useSession } from '../../context/SessionContext';
import { selectCachedBalances } from '../../store/balancesSlice';
import { useAppSelector } from '../../store/store';

/** Reads the balance cache, so it is cheap enough for list rows. */
export function useAttributionContext(): AttributionContext {
  const { memberId } = useSession();
  const parentNamesById = useAppSelector((state) => {
    const balances = selectCachedBalances(state);
    return (balances?.family ?? balances?.kids[0])?.parentNamesById;
  });
  return { viewerId: memberId, parentNamesById: parentNamesById ?? {} };
}
