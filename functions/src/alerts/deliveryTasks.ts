import { z } from 'zod';
import { type Notification, notificationsCollection } from '../../../domain/alerts/notification';
import { preferencesCollection } from '../../../domain/alerts/preferences';
import { parentsCollection } from '../../../domain/family/parent';
import { type FamilyReader, readFamily } from '../core/commit';
import { defineTask, type Task } from '../core/outbox';
import type { Providers } from '../providers/Providers';

// The inbox already holds the notification, so delivery gives up instead of retrying forever.
const MAX_DELIVERY_ATTEMPT_COUNT = 5;

const payloadSchema = z.object({ familyId: z.string(), notificationId: z.string() });

/** Each channel is its own task, so that one failing sender does not repeat another's message. */
export function defineDeliveryTask(
  name: string,
  deliver: (
    providers: Providers,
    notification: Notification,
    reader: FamilyReader,
  ) => Promise<void>,
): Task<z.infer<typeof payloadSchema>> {
  return defineTask({
    name,
    payloadSchema,
    maxAttemptCount: MAX_DELIVERY_ATTEMPT_COUNT,
    async run(runtime, { familyId, notificationId }) {
      const reader = await readFamily(runtime, familyId, [
        [notificationsCollection, notificationId],
      ]);
      const notification = await reader.get(notificationsCollection, notificationId);
      if (notification) await deliver(runtime.providers, notification, reader);
    },
  });
}

export const sendPushTask = defineDeliveryTask(
  'sendPush',
  async ({ pushSender }, { recipientId, title, body, refType, refId }) => {
    await pushSender?.send(recipientId, title, body, refType, refId);
  },
);

export const sendUrgentMailTask = defineDeliveryTask(
  'sendUrgentMail',
  async ({ mailSender }, { recipientId, title, body }, reader) => {
    const preferences = await reader.get(preferencesCollection, recipientId);
    if (!preferences?.urgentByEmail) return;
    const parent = await reader.get(parentsCollection, recipientId);
    if (parent) await mailSender?.send({ to: parent.email, subject: title, text: body });
  },
);

export const sendUrgentSmsTask = defineDeliveryTask(
  'sendUrgentSms',
  async ({ smsSender }, { recipientId, title, body }, reader) => {
    const preferences = await reader.get(preferencesCollection, recipientId);
    if (!preferences?.urgentBySms) return;
    const parent = await reader.get(parentsCollection, recipientId);
    if (parent?.phone) {
      await smsSender?.send({ to: parent.phone, text: `Pennyburrow: ${title}. ${body}` });
    }
  },
);
