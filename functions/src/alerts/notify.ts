import type { AlertEvent } from '../../../domain/alerts/alertRule';
import { type Notification, notificationsCollection } from '../../../domain/alerts/notification';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import { sendPushTask, sendUrgentMailTask, sendUrgentSmsTask } from './deliveryTasks';
import { listSubscribedParentIds } from './subscriptions';

export type NotificationContent = Pick<Notification, 'title' | 'body' | 'refType' | 'refId'>;

/** Stages the inbox row and enqueues its push. Returns the notification's id. */
export function notifyMember(
  transaction: FamilyTransaction,
  recipientId: string,
  content: NotificationContent,
): string {
  const { id: notificationId } = transaction.set(notificationsCollection, {
    ...content,
    id: generateId(),
    recipientId,
    read: false,
    createdAt: transaction.now,
  });
  transaction.enqueue(sendPushTask, { familyId: transaction.familyId, notificationId });
  return notificationId;
}

/** Notifies every parent, whatever their alert rules say. */
export function notifyParents(transaction: FamilyTransaction, content: NotificationContent): void {
  for (const parentId of transaction.family.parentIds) notifyMember(transaction, parentId, content);
}

/** Like `notifyParents`, and also by e-mail or SMS for each parent who has opted in. */
export function notifyParentsUrgently(
  transaction: FamilyTransaction,
  content: NotificationContent,
  parentIds: readonly string[] = transaction.family.parentIds,
): void {
  for (const parentId of parentIds) {
    const notificationId = notifyMember(transaction, parentId, content);
    const payload = { familyId: transaction.familyId, notificationId };
    transaction.enqueue(sendUrgentMailTask, payload);
    transaction.enqueue(sendUrgentSmsTask, payload);
  }
}

/** Notifies, once, each parent who has at least one alert rule that matches `event`. */
export async function notifySubscribedParents(
  transaction: FamilyTransaction,
  event: AlertEvent,
  content: NotificationContent,
): Promise<void> {
  const parentIds = await listSubscribedParentIds(transaction, event);
  if (event.type === 'declined') notifyParentsUrgently(transaction, content, parentIds);
  else for (const parentId of parentIds) notifyMember(transaction, parentId, content);
}
