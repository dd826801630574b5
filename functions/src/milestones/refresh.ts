import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { addDays, getWeekStart } from '../../../domain/calendar/days';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import { advanceCheckpoint } from '../../../domain/milestones/checkpoint';
import { milestoneProgressCollection } from '../../../domain/milestones/progress';
import { calculateMilestoneStats } from '../../../domain/milestones/stats';
import { listReachedMilestones, type Milestone } from '../../../domain/milestones/tracks';
import { notifyMember } from '../alerts/notify';
import { commitFamilyChange } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineTask } from '../core/outbox';
import { loadKidHistory } from './loadKidHistory';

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

  const { today } = transaction;
  const previousProgress = await transaction.get(milestoneProgressCollection, kidId);
  const history = await loadKidHistory(transaction, kid, previousProgress);
  const stats = calculateMilestoneStats(history);
  const checkpoint = advanceCheckpoint(history);

  const earnedDaysByMilestoneId = { ...previousProgress?.earnedDaysByMilestoneId };
  const newMilestones = listReachedMilestones(stats).filter(
    ({ id }) => !earnedDaysByMilestoneId[id],
  );
  for (const { id } of newMilestones) earnedDaysByMilestoneId[id] = today;

  transaction.set(milestoneProgressCollection, {
    ...stats,
    id: kidId,
    kidId,
    checkpoint,
    earnedDaysByMilestoneId,
    awayWeeks: history.awayWeeks.filter((week) => week >= checkpoint.resumeDay),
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
