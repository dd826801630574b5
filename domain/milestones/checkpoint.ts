import { addDays, type Day, getEarliestDay, getWeekStart } from '../calendar/days';
import { MAX_BACKDATED_DAYS } from '../chores/awayPeriods';
import type { MilestoneCheckpoint, Streak } from './progress';
import { calculateMilestoneStats, type KidHistory } from './stats';

/** The most that a time zone change can move the current day back. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;
const EMPTY_STREAK: Streak = { currentLength: 0, bestLength: 0 };

export function createInitialCheckpoint(kidCreationDay: Day): MilestoneCheckpoint {
  return {
    resumeDay: getWeekStart(addDays(kidCreationDay, -MAX_TIME_ZONE_SHIFT_DAYS)),
    approvedChoreCount: 0,
    choreStreak: EMPTY_STREAK,
    netDepositCents: 0,
    peakSavedCents: 0,
    savingStreak: EMPTY_STREAK,
  };
}

/**
 * Moves the checkpoint past the weeks whose counters are final. A backdated away period can still
 * change a recent day, and an unfinished chore is counted on its due date whenever it finishes.
 */
export function advanceCheckpoint(history: KidHistory): MilestoneCheckpoint {
  const firstMutableDay = getEarliestDay(
    addDays(history.today, -MAX_BACKDATED_DAYS - MAX_TIME_ZONE_SHIFT_DAYS),
    ...history.unfinishedChores.map((chore) => chore.dueDate),
  );
  const resumeDay = getWeekStart(firstMutableDay);
  if (resumeDay <= history.checkpoint.resumeDay) return history.checkpoint;

  const finalEntries = Object.entries(history.countersByDay).filter(([day]) => day < resumeDay);
  const stats = calculateMilestoneStats({
    ...history,
    countersByDay: Object.fromEntries(finalEntries),
    unfinishedChores: [],
    today: resumeDay,
  });
  return { ...stats, resumeDay };
}
