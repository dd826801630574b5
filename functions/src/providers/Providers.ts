import type { Instant } from '../../../domain/calendar/timeZones';
import type { BankLink } from './BankLink';
import type { CardIssuer } from './CardIssuer';
import type { MailSender } from './MailSender';
import type { PushSender } from './PushSender';
import type { SmsSender } from './SmsSender';

export interface Clock {
  getCurrentInstant(): Instant;
}

/** The adapters that an entry point passes to `createBackend`. */
export interface Providers {
  cardIssuer?: CardIssuer;
  bankLink?: BankLink;
  mailSender?: MailSender;
  smsSender?: SmsSender;
  pushSender?: PushSender;
  /** Defaults to the system clock. */
  clock?: Clock;
}

export type ProviderName = Exclude<keyof Providers, 'clock'>;
