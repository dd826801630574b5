import type { Family } from '../../domain/family/family';
import { type Kid, kidsCollection } from '../../domain/family/kid';
import type { Parent } from '../../domain/family/parent';
import { useSession } from '../context/SessionContext';
import type { CachedBalances } from '../services/deviceStorage';
import { selectCachedBalances } from '../store/balancesSlice';
import { useAppSelector } from '../store/store';
import { mapQuery, type QueryResult, replaceQueryData } from './queryResult';
import { useDocument } from './useDocument';
import { useLiveFamily, useLiveKids, useLiveParent } from './useLiveBalances';

function useCacheFallback<Data>(
  liveResult: QueryResult<Data | null>,
  selectData: (balances: CachedBalances) => Data | null,
): QueryResult<Data> {
  const cachedData = useAppSelector((state) => {
    // The cache follows the live data, so selecting both would render each change twice.
    const balances = liveResult.data ? null : selectCachedBalances(state);
    return balances && selectData(balances);
  });
  return replaceQueryData(liveResult, liveResult.data ?? cachedData ?? undefined);
}

/** For parents only. On a kid's device it never has data. */
export function useFamily(): QueryResult<Family> {
  return useCacheFallback(useLiveFamily(), (balances) => balances.family);
}

/** For parents only. On a kid's device it never has data. */
export function useCurrentParent(): QueryResult<Parent> {
  return useCacheFallback(useLiveParent(), (balances) => balances.parent);
}

/** The active kids in the order they were added. On a kid's device, only that kid. */
export function useKids(): QueryResult<Kid[]> {
  return useCacheFallback(useLiveKids(), (balances) => balances.kids);
}

/** Also finds a removed kid. `data` is null when there is no such kid or `kidId` is null. */
export function useKid(kidId: string | null): QueryResult<Kid | null> {
  const activeKid = mapQuery(useKids(), (kids) => kids.find((kid) => kid.id === kidId) ?? null);
  const isInactive = activeKid.data === null;
  const inactiveKid = useDocument(kidsCollection, isInactive ? kidId : null);
  return isInactive ? inactiveKid : activeKid;
}

/** `data` is null when the kid has been removed or does not exist. */
export function useActiveKid(kidId: string): QueryResult<Kid | null> {
  return mapQuery(useKid(kidId), (kid) => (kid?.status === 'active' ? kid : null));
}

/** For kids only: the signed-in kid. */
export function useCurrentKid(): QueryResult<Kid> {
  const { memberId } = useSession();
  const kids = useKids();
  return replaceQueryData(
    kids,
    kids.data?.find((kid) => kid.id === memberId),
  );
}
