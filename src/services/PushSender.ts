/** The app half of push. The server half, `send()`, is in `functions/src/providers/PushSender.ts`. */
export interface PushSender {
  /** Registers this device for the signed-in member's pushes. Safe to call repeatedly. */
  register(): Promise<void>;
  /**
   * Stops every push to this device, by deleting its push token. Safe to call repeatedly. It runs
   * after the session has ended, so it must not require authentication.
   */
  unregister(): Promise<void>;
}
