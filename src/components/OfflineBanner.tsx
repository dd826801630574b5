import type { ReactElement } from 'react';
import { formatUpdatedAt } from '../../domain/calendar/timeLabels';
import { useTimeZone, useToday } from '../hooks/useClock';
import { useIsOffline } from '../hooks/useIsOffline';
import { selectCachedBalances } from '../store/balancesSlice';
import { useAppSelector } from '../store/store';
import { Notice } from './Notice';

export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const updatedAt = useAppSelector((state) => selectCachedBalances(state)?.updatedAt);
  const today = useToday();
  const timeZone = useTimeZone();

  if (!isOffline || !updatedAt) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={formatUpdatedAt(updatedAt, today, timeZone)}
      message="You're offline. Reconnect to move money."
    />
  );
}
