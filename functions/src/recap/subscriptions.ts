import { getWeekStart } from '../../../domain/calendar/days';
import {
  getDeliveryInstant,
  type RecapSubscription,
  recapSubscriptionsCollection,
} from '../../../domain/recap/subscription';
import { defineCommand } from '../core/command';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Derives `nextRunAt` from `weekStart` and the family's current time zone. */
export function saveSubscription(
  transaction: FamilyTransaction,
  subscription: Omit<RecapSubscription, 'nextRunAt'>,
): void {
  const nextRunAt = getDeliveryInstant(subscription.weekStart, transaction.family.timeZone);
  transaction.set(recapSubscriptionsCollection, { ...subscription, nextRunAt });
}

export const setWeeklyRecap = defineCommand('setWeeklyRecap', {
  roles: ['parent'],
  prefetch: (_input, { memberId }) => [[recapSubscriptionsCollection, memberId]],
  async execute(transaction, { enabled, byEmail }, { session: { memberId } }) {
    if (!enabled) {
      transaction.delete(recapSubscriptionsCollection, memberId);
      return;
    }
    // Keeping `weekStart` means that an edit early on a Monday does not skip that day's recap.
    const subscription = await transaction.get(recapSubscriptionsCollection, memberId);
    const weekStart = subscription?.weekStart ?? getWeekStart(transaction.today);
    saveSubscription(transaction, { id: memberId, byEmail, weekStart });
  },
});
