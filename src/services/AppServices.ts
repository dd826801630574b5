import type { FirebaseOptions } from 'firebase/app';
import type { Clock } from './clock';
import type { CrashReporter } from './CrashReporter';
import type { FirebaseClients } from './firebase';
import type { PushSender } from './PushSender';

/** What an entry point passes to the app. It loads before the first paint, so it imports no SDK. */
export interface AppServices {
  /** Names the Firebase app and the stored session. Each profile has its own sign-in. */
  profileName: string;
  firebaseOptions: FirebaseOptions;
  /** Wraps the creation of the Firebase clients, to configure them before their first request. */
  configureFirebase?: (createClients: () => FirebaseClients) => Promise<FirebaseClients>;
  supportEmail: string;
  clock: Clock;
  crashReporter?: CrashReporter;
  pushSender?: PushSender;
}
