import type { Chore } from '../../../domain/chores/chore';
import { type ChoreSeries, choreSeriesCollection } from '../../../domain/chores/series';
import { useDocument } from '../useDocument';

/** Returns null while loading, after deletion, and for a one-off chore that can no longer change. */
export function useEditableSeries(chore: Chore): ChoreSeries | null {
  const series = useDocument(choreSeriesCollection, chore.seriesId).data;
  if (!series) return null;
  const isUnsubmitted = chore.status === 'open' || chore.status === 'rejected';
  return isUnsubmitted || series.repeat !== 'none' ? series : null;
}
