import type { CrashReporter } from '../../src/services/CrashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error('[crash]', error),
};
