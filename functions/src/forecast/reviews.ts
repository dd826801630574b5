import { z } from 'zod';
import { getActiveTopUp } from '../../../domain/bank/autoTopUp';
import { addDays, type Day } from '../../../domain/calendar/days';
import { addHours, type Instant, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import type { Family } from '../../../domain/family/family';
import { describeShortfall } from '../../../domain/forecast/forecastText';
import { calculateTopUpCents } from '../../../domain/forecast/topUp';
import { findUnalertedShortfall } from '../../../domain/forecast/warning';
import { notifyParents } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';
import { startDueTopUp } from './topUps';

/** Hours after local midnight, so that the daily review's alerts arrive in the morning. */
const DAILY_REVIEW_HOUR = 9;

const REVIEWED_FIELDS = ['familyBalanceCents', 'forecastInputs', 'autoTopUp', 'timeZone'] as const;

/** Server-only. The document id is the family's id. It exists while `needsDailyReview` is true. */
const fundingReviewsCollection = defineCollection(
  'fundingReviews',
  z.object({ id: z.string(), dueAt: instantSchema }),
);

function needsDailyReview(family: Family): boolean {
  const { allowances, vaults } = family.forecastInputs;
  return allowances.length > 0 || vaults.length > 0 || getActiveTopUp(family) !== null;
}

function needsImmediateReview({ family, today }: FamilyTransaction): boolean {
  return (
    calculateTopUpCents(family, today) !== null || findUnalertedShortfall(family, today) !== null
  );
}

function getNextDailyReviewAt(transaction: FamilyTransaction): Instant {
  const getReviewAt = (day: Day): Instant =>
    addHours(transaction.getStartOfDay(day), DAILY_REVIEW_HOUR);
  const { now, today } = transaction;
  const todaysReviewAt = getReviewAt(today);
  return todaysReviewAt > now ? todaysReviewAt : getReviewAt(addDays(today, 1));
}

function scheduleReview(transaction: FamilyTransaction, dueAt: Instant): void {
  transaction.set(fundingReviewsCollection, { id: transaction.familyId, dueAt });
}

/** Leaves the top-up or alert to the job, so that the committing command needs no extra read. */
export function scheduleReviewAfterChange(transaction: FamilyTransaction): void {
  const { family, initialFamily } = transaction;
  const hasChanged = REVIEWED_FIELDS.some((field) => family[field] !== initialFamily[field]);
  if (!hasChanged || !needsDailyReview(family)) return;

  if (needsImmediateReview(transaction)) {
    scheduleReview(transaction, transaction.now);
  } else if (!needsDailyReview(initialFamily) || family.timeZone !== initialFamily.timeZone) {
    scheduleReview(transaction, getNextDailyReviewAt(transaction));
  }
}

function notifyOfNewShortfall(transaction: FamilyTransaction): void {
  const shortfall = findUnalertedShortfall(transaction.family, transaction.today);
  if (!shortfall) return;

  const { action, purpose, explanation } = describeShortfall(shortfall, transaction.today);
  transaction.updateFamily({ lastAlertedPayday: shortfall.lastCoveredDay });
  notifyParents(transaction, {
    title: `${action} ${purpose}`,
    body: explanation,
    refType: 'forecast',
    refId: transaction.familyId,
  });
}

export const reviewFundingJob = defineJob({
  name: 'reviewFunding',
  collection: fundingReviewsCollection,
  dueField: 'dueAt',
  async process(transaction, { id }) {
    await startDueTopUp(transaction);
    notifyOfNewShortfall(transaction);

    if (needsDailyReview(transaction.family)) {
      scheduleReview(transaction, getNextDailyReviewAt(transaction));
    } else {
      transaction.delete(fundingReviewsCollection, id);
    }
  },
});
