import { choresCollection, getChoreId } from '../../../domain/chores/chore';
import { findNextOffer } from '../../../domain/chores/offers';
import { choreSeriesCollection } from '../../../domain/chores/series';
import { kidsCollection } from '../../../domain/family/kid';
import { defineCommand } from '../core/command';
import { createNotFoundError, createStateError } from '../core/errors';
import { listSeriesDocuments } from './choreDocuments';
import { createInstance, deleteInstance } from './instances';
import { assertOpenChoreLimit, listAssignmentTargets } from './seriesCreation';
import { assertChoreStatus, assertChoreSubmittable, assertKidNotAway } from './statusChecks';

/** Commits on a family are serialized, so the loser of a race reruns and finds the winner's chore. */
export const claimChore = defineCommand('claimChore', {
  roles: ['kid', 'parent'],
  prefetch: ({ kidId, seriesId, dueDate }) => [
    ...listAssignmentTargets(kidId),
    [choreSeriesCollection, seriesId],
    [choresCollection, getChoreId(seriesId, dueDate)],
  ],
  async execute(transaction, { kidId, seriesId, dueDate }) {
    const { today } = transaction;
    const series = await transaction.get(choreSeriesCollection, seriesId);
    if (!series || series.kidId !== null) throw createNotFoundError();
    if (await transaction.get(choresCollection, getChoreId(seriesId, dueDate))) {
      throw createStateError('Someone already claimed this chore');
    }
    const offer = findNextOffer(series, today);
    if (offer?.dueDate !== dueDate || offer.firstDay > today) {
      throw createStateError("This chore isn't up for grabs right now");
    }
    assertKidNotAway(await transaction.require(kidsCollection, kidId), today);
    await assertOpenChoreLimit(transaction, kidId);

    transaction.update(choreSeriesCollection, seriesId, {
      claimedDueDates: [...series.claimedDueDates.filter((day) => day >= today), dueDate],
    });
    return { choreId: createInstance(transaction, series, kidId, dueDate).id };
  },
});

export const releaseChore = defineCommand('releaseChore', {
  roles: ['kid', 'parent'],
  prefetch: ({ choreId }) => [[choresCollection, choreId], ...listSeriesDocuments(choreId)],
  async execute(transaction, { choreId }) {
    const chore = await transaction.require(choresCollection, choreId);
    if (!chore.isClaimed) throw createStateError('Only a claimed chore can be given back');
    assertChoreStatus(chore, ['open']);
    assertChoreSubmittable(chore, transaction.today);
    await deleteInstance(transaction, chore);
  },
});
