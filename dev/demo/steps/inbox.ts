import { notificationsCollection } from '../../../domain/alerts/notification';
import type { HistoryStep, StepContext } from '../HistoryStep';
import { fetchRecords, saveClientDocuments } from '../records';

async function markNotificationsRead(context: StepContext): Promise<void> {
  const notifications = await fetchRecords(context, { collection: notificationsCollection });
  const readNotifications = notifications.map((notification) => ({ ...notification, read: true }));
  await saveClientDocuments(context, notificationsCollection, readNotifications);
}

/** Only the notifications of today's later steps stay unread. */
export const inboxSteps: HistoryStep[] = [{ daysAgo: 0, hour: 14, run: markNotificationsRead }];
