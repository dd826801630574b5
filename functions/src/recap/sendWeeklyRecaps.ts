import { addDays, type Day, getWeekStart } from '../../../domain/calendar/days';
import { activeKidsQuery } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { rollupsCollection } from '../../../domain/ledger/rollup';
import { buildRecap, listRecapRollupIds } from '../../../domain/recap/buildRecap';
import { type Recap, recapsCollection } from '../../../domain/recap/recap';
import {
  calculateFamilyTotals,
  describeTotals,
  formatRecapMail,
  formatWeek,
} from '../../../domain/recap/recapText';
import {
  getDeliveryInstant,
  type RecapSubscription,
  recapSubscriptionsCollection,
} from '../../../domain/recap/subscription';
import { defineDeliveryTask } from '../alerts/deliveryTasks';
import { notifyMember } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';
import { saveSubscription } from './subscriptions';

export const sendRecapMailTask = defineDeliveryTask(
  'sendRecapMail',
  async ({ mailSender }, { recipientId, title, refId }, reader) => {
    const parent = await reader.get(parentsCollection, recipientId);
    const recap = await reader.get(recapsCollection, refId);
    if (!parent || !recap) return;
    await mailSender?.send({ to: parent.email, subject: title, text: formatRecapMail(recap) });
  },
);

/** Both parents share one document. */
async function getOrCreateRecap(transaction: FamilyTransaction, weekStart: Day): Promise<Recap> {
  const existingRecap = await transaction.get(recapsCollection, weekStart);
  if (existingRecap) return existingRecap;

  const previousRecap = await transaction.get(recapsCollection, addDays(weekStart, -7));
  const kids = await transaction.query(activeKidsQuery);
  const rollupIds = kids.flatMap((kid) => listRecapRollupIds(kid.id, weekStart));
  const documents = await Promise.all(
    rollupIds.map((id) => transaction.get(rollupsCollection, id)),
  );
  const rollups = documents.filter((rollup) => rollup !== null);
  return transaction.set(recapsCollection, buildRecap({ weekStart, kids, rollups, previousRecap }));
}

function deliverRecap(
  transaction: FamilyTransaction,
  subscription: RecapSubscription,
  recap: Recap,
): void {
  const notificationId = notifyMember(transaction, subscription.id, {
    title: `Your family's week: ${formatWeek(recap.weekStart)}`,
    body: `${describeTotals(calculateFamilyTotals(recap))}. See what to talk about.`,
    refType: 'recap',
    refId: recap.id,
  });
  if (subscription.byEmail) {
    transaction.enqueue(sendRecapMailTask, { familyId: transaction.familyId, notificationId });
  }
}

/** After an outage it sends only the latest complete week. */
export const sendWeeklyRecapsJob = defineJob({
  name: 'sendWeeklyRecaps',
  collection: recapSubscriptionsCollection,
  dueField: 'nextRunAt',
  async process(transaction, subscription) {
    const { family, now, today } = transaction;
    // `nextRunAt` is too early if the family has since moved to a time zone further west.
    if (now < getDeliveryInstant(subscription.weekStart, family.timeZone)) {
      saveSubscription(transaction, subscription);
      return;
    }

    const currentWeekStart = getWeekStart(today);
    saveSubscription(transaction, { ...subscription, weekStart: currentWeekStart });
    if (family.kidCount === 0 || !family.parentIds.includes(subscription.id)) return;

    const recap = await getOrCreateRecap(transaction, addDays(currentWeekStart, -7));
    deliverRecap(transaction, subscription, recap);
  },
});
