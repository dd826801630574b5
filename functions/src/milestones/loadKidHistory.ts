import { getMonth } from '../../../domain/calendar/days';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { buildKidChoresQuery } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { listDailyCounters } from '../../../domain/ledger/rollup';
import { createInitialCheckpoint } from '../../../domain/milestones/checkpoint';
import type { MilestoneProgress } from '../../../domain/milestones/progress';
import { type KidHistory, listAwayWeeks } from '../../../domain/milestones/stats';
import { buildRollupsSinceQuery } from '../../../domain/savings/queries';
import type { FamilyReader } from '../core/commit';

/** Reads the kid's records since the checkpoint in `progress`, or all of them when it is null. */
export async function loadKidHistory(
  reader: FamilyReader,
  kid: Kid,
  progress: MilestoneProgress | null,
): Promise<KidHistory> {
  const checkpoint =
    progress?.checkpoint ?? createInitialCheckpoint(getDayInTimeZone(kid.createdAt, kid.timeZone));
  const [rollups, unfinishedChores] = await Promise.all([
    reader.query(buildRollupsSinceQuery(kid.id, getMonth(checkpoint.resumeDay))),
    reader.query(buildKidChoresQuery(kid.id, ['open', 'submitted', 'rejected'])),
  ]);

  const { today } = reader;
  const { awayPeriods } = kid.choreSettings;
  const currentAwayWeeks = listAwayWeeks(awayPeriods, checkpoint.resumeDay, today);
  return {
    checkpoint,
    countersByDay: Object.fromEntries(listDailyCounters(rollups)),
    unfinishedChores,
    awayPeriods,
    awayWeeks: [...new Set([...(progress?.awayWeeks ?? []), ...currentAwayWeeks])],
    today,
  };
}
