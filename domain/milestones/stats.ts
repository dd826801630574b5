import { addDays, type Day, getWeekStart, listDays } from '../calendar/days';
import { type AwayPeriod, isAwayOn } from '../chores/awayPeriods';
import type { Chore } from '../chores/chore';
import { getChoreOutcome } from '../chores/outcome';
import type { RollupCounters } from '../ledger/rollup';
import type { Cents } from '../money/cents';
import type { MilestoneCheckpoint, MilestoneStats, Streak } from './progress';

export interface KidHistory {
  checkpoint: MilestoneCheckpoint;
  /** Days before `checkpoint.resumeDay` are ignored. */
  countersByDay: Record<Day, RollupCounters>;
  /** Open, submitted and rejected chores, which no rollup counts yet. */
  unfinishedChores: readonly Chore[];
  awayPeriods: readonly AwayPeriod[];
  awayWeeks: readonly Day[];
  today: Day;
}

/** What one day or week does to a streak. */
type StreakEffect = 'increment' | 'keep' | 'reset';

function extendStreak(streak: Streak, effects: readonly StreakEffect[]): Streak {
  let { currentLength, bestLength } = streak;
  for (const effect of effects) {
    if (effect === 'increment') currentLength += 1;
    if (effect === 'reset') currentLength = 0;
    bestLength = Math.max(bestLength, currentLength);
  }
  return { currentLength, bestLength };
}

/** A day counts once all of its chores are approved. Only a missed chore resets the streak. */
function getChoreDayEffect(history: KidHistory, day: Day): StreakEffect {
  const counters = history.countersByDay[day];
  const unfinishedOutcomes = history.unfinishedChores
    .filter((chore) => chore.dueDate === day)
    .map((chore) => getChoreOutcome(chore, history.awayPeriods, history.today))
    .filter((outcome) => outcome !== 'excused');
  if (counters?.count_chore_expired || unfinishedOutcomes.includes('missed')) return 'reset';
  return counters?.count_chore_approved && unfinishedOutcomes.length === 0 ? 'increment' : 'keep';
}

/** Lists, in order, the days since the checkpoint that have a counter or an unfinished chore. */
function listActiveDays({ checkpoint, countersByDay, unfinishedChores }: KidHistory): Day[] {
  const dueDates = unfinishedChores.map((chore) => chore.dueDate);
  const days = new Set([...Object.keys(countersByDay), ...dueDates]);
  return [...days].filter((day) => day >= checkpoint.resumeDay).sort();
}

/** Excludes round-ups, which would reward spending. Interest and matches are not deposits. */
function getNetDepositCents(counters: RollupCounters = {}): Cents {
  const depositedCents = (counters.moved_vault_in ?? 0) - (counters.saved_by_round_up ?? 0);
  return depositedCents - (counters.moved_vault_out ?? 0);
}

/** A peak day ends with net deposits above every earlier day's, so a redeposit is not one. */
function replayDeposits(history: KidHistory): {
  netDepositCents: Cents;
  peakSavedCents: Cents;
  peakDays: Day[];
} {
  let { netDepositCents, peakSavedCents } = history.checkpoint;
  const peakDays: Day[] = [];
  for (const day of listActiveDays(history)) {
    netDepositCents += getNetDepositCents(history.countersByDay[day]);
    if (netDepositCents <= peakSavedCents) continue;
    peakSavedCents = netDepositCents;
    peakDays.push(day);
  }
  return { netDepositCents, peakSavedCents, peakDays };
}

/** Lists the Mondays from the week of `firstDay` through the last week that ended before `today`. */
function listEndedWeeks(firstDay: Day, today: Day): Day[] {
  const currentWeek = getWeekStart(today);
  const weeks: Day[] = [];
  for (let week = getWeekStart(firstDay); week < currentWeek; week = addDays(week, 7)) {
    weeks.push(week);
  }
  return weeks;
}

/** Lists the Mondays of the weeks from `firstDay` on that have ended and had an away day. */
export function listAwayWeeks(
  awayPeriods: readonly AwayPeriod[],
  firstDay: Day,
  today: Day,
): Day[] {
  return listEndedWeeks(firstDay, today).filter((week) =>
    listDays(week, addDays(week, 6)).some((day) => isAwayOn(awayPeriods, day)),
  );
}

function calculateSavingStreak(
  { checkpoint, awayWeeks, today }: KidHistory,
  peakDays: readonly Day[],
): Streak {
  const peakWeeks = new Set(peakDays.map(getWeekStart));
  return extendStreak(
    checkpoint.savingStreak,
    listEndedWeeks(checkpoint.resumeDay, today).map((week) => {
      if (peakWeeks.has(week)) return 'increment';
      return awayWeeks.includes(week) ? 'keep' : 'reset';
    }),
  );
}

export function calculateMilestoneStats(history: KidHistory): MilestoneStats {
  const { checkpoint, countersByDay } = history;
  const days = listActiveDays(history);
  const { peakDays, ...deposits } = replayDeposits(history);
  return {
    ...deposits,
    approvedChoreCount: days.reduce(
      (total, day) => total + (countersByDay[day]?.count_chore_approved ?? 0),
      checkpoint.approvedChoreCount,
    ),
    choreStreak: extendStreak(
      checkpoint.choreStreak,
      days.map((day) => getChoreDayEffect(history, day)),
    ),
    savingStreak: calculateSavingStreak(history, peakDays),
  };
}
