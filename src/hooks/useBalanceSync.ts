import { useEffect } from 'react';
import { formatCents } from '../../domain/money/cents';
import { useFirebase } from '../context/FirebaseContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useIsSharedDevice } from '../context/SharedDeviceContext';
import {
  type CachedBalances,
  getBalancesItem,
  getLaunchSummaryItem,
  type LaunchSummary,
} from '../services/deviceStorage';
import { cacheBalances, selectCachedBalances } from '../store/balancesSlice';
import { updateConnection } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/store';
import { combineQueries, type QueryResult, replaceQueryData } from './queryResult';
import { useNow } from './useClock';
import { useIsOffline } from './useIsOffline';
import { useLiveFamily, useLiveKids, useLiveParent } from './useLiveBalances';

function createLaunchSummary({ family, parent, kids }: CachedBalances): LaunchSummary | null {
  if (family && parent?.kycStatus === 'verified') {
    return {
      title: family.name,
      mainBalance: { label: 'Family balance', amount: formatCents(family.familyBalanceCents) },
      otherBalances: kids.map((kid) => ({
        label: kid.firstName,
        amount: formatCents(kid.spendCents),
      })),
    };
  }
  const [kid] = kids;
  if (family || !kid) return null;
  return {
    title: `Hi, ${kid.firstName}`,
    mainBalance: { label: 'To spend', amount: formatCents(kid.spendCents) },
    otherBalances: [{ label: 'Vault', amount: formatCents(kid.vaultCents) }],
  };
}

async function persistBalances(memberId: string, balances: CachedBalances): Promise<void> {
  const summary = createLaunchSummary(balances);
  await Promise.all([
    getBalancesItem(memberId).write(balances),
    summary && getLaunchSummaryItem(memberId).write(summary),
  ]);
}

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
