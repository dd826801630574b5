import type { PushSender } from '../../src/services/PushSender';

/** Local pushes are delivered to the inbox, so registration has no device token to upload. */
export const localPushSender: PushSender = {
  register: async () => console.info('[push] Registered. Alerts are delivered to the inbox.'),
  unregister: async () => console.info('[push] Unregistered.'),
};
