import type { Day } from '../calendar/days';
import { formatCount } from '../input/text';
import { formatCompactCents } from '../money/cents';
import type { MilestoneProgress, MilestoneStats } from './progress';

export type TrackId = 'choreCount' | 'choreStreak' | 'savedAmount' | 'savingStreak';

/** One statistic, with a milestone at each of its `thresholds`. */
export interface MilestoneTrack {
  id: TrackId;
  title: string;
  thresholds: readonly number[];
  /** The value that earns milestones. */
  getBestValue(stats: MilestoneStats): number;
  /** The value shown as progress toward the next milestone. */
  getCurrentValue(stats: MilestoneStats): number;
  formatValue(value: number): string;
  describeMilestone(threshold: number): string;
}

export const MILESTONE_TRACKS: readonly MilestoneTrack[] = [
  {
    id: 'choreCount',
    title: 'Chores done',
    thresholds: [1, 10, 25, 50, 100, 250],
    getBestValue: (stats) => stats.approvedChoreCount,
    getCurrentValue: (stats) => stats.approvedChoreCount,
    formatValue: (count) => formatCount(count, 'chore'),
    describeMilestone: (count) => (count === 1 ? 'First chore done' : `${count} chores done`),
  },
  {
    id: 'choreStreak',
    title: 'Chore streak',
    thresholds: [3, 7, 14, 30, 60, 100],
    getBestValue: (stats) => stats.choreStreak.bestLength,
    getCurrentValue: (stats) => stats.choreStreak.currentLength,
    formatValue: (count) => formatCount(count, 'day'),
    describeMilestone: (count) => `${count}-day chore streak`,
  },
  {
    id: 'savedAmount',
    title: 'Money saved',
    thresholds: [500, 2500, 5000, 10_000, 25_000, 50_000],
    getBestValue: (stats) => stats.peakSavedCents,
    getCurrentValue: (stats) => stats.peakSavedCents,
    formatValue: formatCompactCents,
    describeMilestone: (cents) => `${formatCompactCents(cents)} saved`,
  },
  {
    id: 'savingStreak',
    title: 'Saving streak',
    thresholds: [2, 4, 8, 13, 26, 52],
    getBestValue: (stats) => stats.savingStreak.bestLength,
    getCurrentValue: (stats) => stats.savingStreak.currentLength,
    formatValue: (count) => formatCount(count, 'week'),
    describeMilestone: (count) => `${count}-week saving streak`,
  },
];

export interface Milestone {
  id: string;
  title: string;
  threshold: number;
  track: MilestoneTrack;
}

export const MILESTONES: readonly Milestone[] = MILESTONE_TRACKS.flatMap((track) =>
  track.thresholds.map((threshold) => ({
    id: `${track.id}_${threshold}`,
    title: track.describeMilestone(threshold),
    threshold,
    track,
  })),
);

export function listReachedMilestones(stats: MilestoneStats): Milestone[] {
  return MILESTONES.filter(({ track, threshold }) => track.getBestValue(stats) >= threshold);
}

/** Of milestones earned on the same day, returns the last in `MILESTONES`. */
export function findLatestMilestone({
  earnedDaysByMilestoneId,
}: MilestoneProgress): { milestone: Milestone; earnedDay: Day } | null {
  const earnedDay = Object.values(earnedDaysByMilestoneId).sort().at(-1);
  const milestone = MILESTONES.filter(({ id }) => earnedDaysByMilestoneId[id] === earnedDay).at(-1);
  return earnedDay && milestone ? { milestone, earnedDay } : null;
}
