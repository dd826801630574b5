import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Instant } from '../../../domain/calendar/timeZones';
import type { ProviderName, Providers } from '../providers/Providers';
import { CommandError } from './errors';
import type { Feature } from './feature';

/** Everything that back-end code needs from outside itself. */
export interface Runtime {
  firestore: Firestore;
  auth: Pick<Auth, 'createCustomToken' | 'deleteUsers'>;
  providers: Providers;
  features: readonly Feature[];
  /** A getter, because Cloud Functions exposes a secret only while a function runs. */
  getHashingKey(): string;
}

export function getNow(runtime: Runtime): Instant {
  return runtime.providers.clock?.getCurrentInstant() ?? new Date().toISOString();
}

export function requireProvider<Name extends ProviderName>(
  runtime: Runtime,
  name: Name,
): NonNullable<Providers[Name]> {
  const provider = runtime.providers[name];
  if (!provider) {
    throw new CommandError('unavailable', "This isn't available right now. Please try again later");
  }
  return provider;
}
