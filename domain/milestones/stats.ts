import { addDays, type Day, getWeekStart, listDays } from '../calendar/days';
import { type AwayPeriod, isAwayOn } from '../chores/awayPeriods';
import type { Chore } from '../chores/chore';
import { getChoreOutcome } from '../chores/outcome';
import type { RollupCounters } from '../ledger/rollup';
import type { Cents } from '../money/cents';
import type { MilestoneStats, Streak } from './progress';

interface KidHistory {
  countersByDay: Record<Day, RollupCounters>;
  /** Open, submitted and rejected chores, which no rollup counts yet. */
  unfinishedChores: readonly Chore[];
  awayPeriods: readonly AwayPeriod[];
  awayWeeks: readonly Day[];
  today: Day;
}

/** What one day or week does to a streak. */
type StreakEffect = 'increment' | 'keep' | 'reset';

function calculateStreak(effects: readonly StreakEffect[]): Streak {
  let currentLength = 0;
  let bestLength = 0;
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

function calculateChoreStreak(history: KidHistory): Streak {
  const dueDates = history.unfinishedChores.map((chore) => chore.dueDate);
  const days = [...new Set([...Object.keys(history.countersByDay), ...dueDates])].sort();
  return calculateStreak(days.map((day) => getChoreDayEffect(history, day)));
}

/** Excludes round-ups, which would reward spending. Interest and matches are not deposits. */
function getNetDepositCents(counters: RollupCounters = {}): Cents {
  const depositedCents = (counters.moved_vault_in ?? 0) - (counters.saved_by_round_up ?? 0);
  return depositedCents - (counters.moved_vault_out ?? 0);
}

/** Lists the days that ended with net deposits above every earlier day's, so a redeposit is not one. */
function listSavingPeaks({ countersByDay }: KidHistory): { day: Day; savedCents: Cents }[] {
  const peaks: { day: Day; savedCents: Cents }[] = [];
  let savedCents = 0;
  for (const day of Object.keys(countersByDay).sort()) {
    savedCents += getNetDepositCents(countersByDay[day]);
    if (savedCents > (peaks.at(-1)?.savedCents ?? 0)) peaks.push({ day, savedCents });
  }
  return peaks;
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

/** Lists the Mondays of the ended weeks that had an away day. */
export function listAwayWeeks(awayPeriods: readonly AwayPeriod[], today: Day): Day[] {
  const [firstDay = today] = awayPeriods.map((period) => period.firstDay).sort();
  return listEndedWeeks(firstDay, today).filter((week) =>
    listDays(week, addDays(week, 6)).some((day) => isAwayOn(awayPeriods, day)),
  );
}

function calculateSavingStreak({ awayWeeks, today }: KidHistory, peakDays: readonly Day[]): Streak {
  const peakWeeks = new Set(peakDays.map(getWeekStart));
  return calculateStreak(
    listEndedWeeks(peakDays[0] ?? today, today).map((week) => {
      if (peakWeeks.has(week)) return 'increment';
      return awayWeeks.includes(week) ? 'keep' : 'reset';
    }),
  );
}

export function calculateMilestoneStats(history: KidHistory): MilestoneStats {
  const peaks = listSavingPeaks(history);
  return {
    approvedChoreCount: Object.values(history.countersByDay).reduce(
      (total, counters) => total + (counters.count_chore_approved ?? 0),
      0,
    ),
    choreStreak: calculateChoreStreak(history),
    peakSavedCents: peaks.at(-1)?.savedCents ?? 0,
    savingStreak: calculateSavingStreak(
      history,
      peaks.map((peak) => peak.day),
    ),
  };
}
