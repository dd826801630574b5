/** The server half of push. The app half, `register()`, is in `src/services/PushSender.ts`. */
export interface PushSender {
  send(
    recipientId: string,
    title: string,
    body: string,
    refType: string,
    refId: string,
  ): Promise<void>;
}
