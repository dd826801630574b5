import type { Day } from '../../domain/calendar/days';
import type { DemoDriver } from './DemoDriver';
import type { DemoMembers } from './members';

export const HISTORY_DAY_COUNT = 90;
/** Jobs run on each of this many most recent days. Before that, they run only on paydays. */
export const DAILY_JOBS_DAY_COUNT = 22;

export interface StepContext extends DemoMembers {
  driver: DemoDriver;
  bankAccountId: string;
  /** Approved purchases that the issuer clears the next morning. */
  unclearedPurchaseIds: string[];
  day: Day;
  daysAgo: number;
}

export interface HistoryStep {
  /** The days on which the step runs, from `HISTORY_DAY_COUNT` down to 0, which is today. */
  daysAgo: number | readonly number[];
  /** Local time. A day's steps run in ascending order of `hour`, after that day's jobs. */
  hour: number;
  run(context: StepContext): Promise<unknown>;
}

/** Lists every `interval`th offset from `firstDaysAgo` down to `lastDaysAgo`. */
export function listDayOffsets(firstDaysAgo: number, lastDaysAgo: number, interval = 1): number[] {
  const offsetCount = Math.floor((firstDaysAgo - lastDaysAgo) / interval) + 1;
  return Array.from({ length: offsetCount }, (_, index) => firstDaysAgo - index * interval);
}

export const EVERY_DAY = listDayOffsets(HISTORY_DAY_COUNT, 0);
export const EVERY_PAST_DAY = listDayOffsets(HISTORY_DAY_COUNT, 1);
