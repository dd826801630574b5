import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { addDays, getWeekStart } from '../../../domain/calendar/days';
import { buildKidChoresQuery } from '../../../domain/chores/chore';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import { rollupsCollection } from '../../../domain/ledger/rollup';
import { milestoneProgressCollection } from '../../../domain/milestones/progress';
import { calculateMilestoneStats, listAwayWeeks } from '../../../domain/milestones/stats';
import { listReachedMilestones, type Milestone } from '../../../domain/milestones/tracks';
import { notifyMember } from '../alerts/notify';
import { commitFamilyChange } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineTask } from '../core/outbox';

function notifyOfMilestones(
  transaction: FamilyTransaction,
  kidId: string,
  milestones: readonly Milestone[],
): void {
  if (milestones.length === 0) return;
  notifyMember(transaction, kidId, {
    title:
      milestones.length === 1 ? 'You earned a badge!' : `You earned ${milestones.length} badges!`,
    body: milestones.map(({ title }) => title).join(' · '),
    refType: 'milestones',
    refId: kidId,
  });
}

/** Recomputes the progress from committed records, so a repeated or late run gives the same result. */
export async function refreshMilestones(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  const kid = await transaction.require(kidsCollection, kidId);
  if (!kid.milestonesEnabled) return;

  const [previousProgress, rollups, unfinishedChores] = await Promise.all([
    transaction.get(milestoneProgressCollection, kidId),
    transaction.query({ collection: rollupsCollection, where: [['kidId', '==', kidId]] }),
    transaction.query(buildKidChoresQuery(kidId, ['open', 'submitted', 'rejected'])),
  ]);
  const { today } = transaction;
  const { awayPeriods } = kid.choreSettings;
  const awayWeeks = [
    ...new Set([...(previousProgress?.awayWeeks ?? []), ...listAwayWeeks(awayPeriods, today)]),
  ];
  const countersByDay = Object.fromEntries(
    rollups.flatMap((rollup) => Object.entries(rollup.countersByDay)),
  );
  const stats = calculateMilestoneStats({
    countersByDay,
    unfinishedChores,
    awayPeriods,
    awayWeeks,
    today,
  });

  const earnedDaysByMilestoneId = { ...previousProgress?.earnedDaysByMilestoneId };
  const newMilestones = listReachedMilestones(stats).filter(
    ({ id }) => !earnedDaysByMilestoneId[id],
  );
  for (const { id } of newMilestones) earnedDaysByMilestoneId[id] = today;

  transaction.set(milestoneProgressCollection, {
    ...stats,
    id: kidId,
    kidId,
    earnedDaysByMilestoneId,
    awayWeeks,
    nextRunAt: transaction.getStartOfDay(addDays(getWeekStart(today), 7)),
  });
  notifyOfMilestones(transaction, kidId, newMilestones);
}

export const refreshMilestonesTask = defineTask({
  name: 'refreshMilestones',
  payloadSchema: z.object({ familyId: z.string(), kidId: z.string() }),
  run: (runtime, { familyId, kidId }) =>
    commitFamilyChange(
      runtime,
      { familyId, refId: 'refreshMilestones', prefetch: [[kidsCollection, kidId]] },
      (transaction) => refreshMilestones(transaction, kidId),
    ),
});

/** Enqueues at most one refresh per kid and commit. The task keeps history reads out of commands. */
export function requestMilestoneRefresh(transaction: FamilyTransaction, kid: Kid): void {
  if (!kid.milestonesEnabled) return;
  const payload = { familyId: transaction.familyId, kidId: kid.id };
  const isEnqueued = transaction.outboxEntries.some(
    (entry) =>
      entry.taskName === refreshMilestonesTask.name && isDeepStrictEqual(entry.payload, payload),
  );
  if (!isEnqueued) transaction.enqueue(refreshMilestonesTask, payload);
}
