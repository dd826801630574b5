import type { Firestore } from 'firebase/firestore';
import type { CrashReporter } from '../services/CrashReporter';
import type { RetryingListener } from '../services/retryingListener';

/** The `extra` argument of thunks and RTK Query lifecycle callbacks. */
export interface StoreDependencies {
  firestore: Firestore;
  crashReporter: CrashReporter | undefined;
  listenersByTargetKey: Map<string, RetryingListener>;
}
