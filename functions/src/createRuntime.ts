import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Runtime } from './core/runtime';
import { features } from './features';
import type { Providers } from './providers/Providers';

/** Call once per `app`, because Firestore accepts its settings only before first use. */
export function createRuntime(
  app: App,
  providers: Providers,
  getHashingKey: () => string,
): Runtime {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { firestore, auth: getAuth(app), providers, features, getHashingKey };
}
