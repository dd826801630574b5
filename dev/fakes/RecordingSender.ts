/** Returns the six-digit code in the first of `messages` that has one. */
export function extractVerificationCode(messages: readonly { text: string }[]): string {
  const [code] = messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
  if (!code) throw new Error(`None of ${messages.length} messages contains a six-digit code`);
  return code;
}

/** Stores messages instead of delivering them. */
export class RecordingSender<Message extends { to: string; text: string }> {
  constructor(readonly state: { messages: Message[] } = { messages: [] }) {}

  async send(message: Message): Promise<void> {
    this.state.messages.push(message);
  }

  /** Newest first. Lists every recipient's messages when `to` is omitted. */
  listMessages(to?: string): Message[] {
    return this.state.messages.filter((message) => !to || message.to === to).reverse();
  }

  getLatestCode(to: string): string {
    return extractVerificationCode(this.listMessages(to));
  }
}
