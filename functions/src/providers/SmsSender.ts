export interface SmsMessage {
  /** E.164, such as +12125550123. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(message: SmsMessage): Promise<void>;
}
