import { useEffect } from 'react';
import { useFirebase } from '../context/FirebaseContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useIsSharedDevice } from '../context/SharedDeviceContext';
import type { CachedBalances } from '../services/deviceStorage';
import { persistBalances } from '../services/persistBalances';
import { cacheBalances, selectCachedBalances } from '../store/balancesSlice';
import { updateConnection } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/store';
import { combineQueries, type QueryResult, replaceQueryData } from './queryResult';
import { useNow } from './useClock';
import { useIsOffline } from './useIsOffline';
import { useLiveFamily, useLiveKids, useLiveParent } from './useLiveBalances';

/** Copies the live balances to the store and the device, on each change and once a minute. */
export function useBalanceSync(): QueryResult<CachedBalances> {
  const { memberId } = useSession();
  const { auth } = useFirebase();
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isSharedDevice = useIsSharedDevice();
  const now = useNow();
  const liveResult = combineQueries({
    family: useLiveFamily(),
    parent: useLiveParent(),
    kids: useLiveKids(),
  });
  const { family = null, parent = null, kids } = liveResult.data ?? {};
  const hasBalanceError = liveResult.error !== null;

  useEffect(() => {
    dispatch(updateConnection({ hasBalanceError }));
  }, [hasBalanceError, dispatch]);

  useEffect(() => {
    // A write after sign-out would recreate the data that sign-out wiped.
    if (!kids || isOffline || auth.currentUser?.uid !== memberId) return;
    const balances = { updatedAt: now, family, parent, kids };
    dispatch(cacheBalances(balances));
    // A shared device starts locked, and a locked device holds no member's data.
    if (isSharedDevice) return;
    persistBalances(memberId, balances).catch((error) => crashReporter?.recordError(error));
  }, [
    family,
    parent,
    kids,
    now,
    isOffline,
    isSharedDevice,
    memberId,
    auth,
    crashReporter,
    dispatch,
  ]);

  return replaceQueryData(liveResult, useAppSelector(selectCachedBalances) ?? undefined);
}
