import { addDays, type Day } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { MAX_CLAIMABLE_SERIES_COUNT } from './commands';
import { type ChoreSeries, choreSeriesCollection, findDueDateFrom, getPeriodStart } from './series';

/** A claimable series with its next unclaimed due date. */
export interface ChoreOffer extends ChoreSeries {
  dueDate: Day;
  /** The first day on which `dueDate` can be claimed. */
  firstDay: Day;
}

export const claimableSeriesQuery: CollectionQuery<ChoreSeries> = {
  collection: choreSeriesCollection,
  where: [['kidId', '==', null]],
  limit: MAX_CLAIMABLE_SERIES_COUNT,
};

/** Returns null when `series` is paused or has no unclaimed due date left. */
export function findNextOffer(series: ChoreSeries, today: Day): ChoreOffer | null {
  let dueDate = series.isPaused ? null : findDueDateFrom(series, today);
  while (dueDate && series.claimedDueDates.includes(dueDate)) {
    dueDate = findDueDateFrom(series, addDays(dueDate, 1));
  }
  return dueDate ? { ...series, dueDate, firstDay: getPeriodStart(series, dueDate, today) } : null;
}

/** Earliest due date first. Includes offers whose `firstDay` is after `today`. */
export function listOffers(claimableSeries: readonly ChoreSeries[], today: Day): ChoreOffer[] {
  return claimableSeries
    .flatMap((series) => findNextOffer(series, today) ?? [])
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}
