const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface RetryingListener {
  restart: () => void;
  stop: () => void;
}

interface RetryControls {
  scheduleRetry: () => void;
  resetBackoff: () => void;
}

/** Firestore ends a listener at its first error. This resubscribes with exponential backoff. */
export function startRetryingListener(
  subscribe: (controls: RetryControls) => () => void,
): RetryingListener {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const controls: RetryControls = {
    scheduleRetry: () => {
      stop();
      retryTimer = setTimeout(restart, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    },
    resetBackoff: () => {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    },
  };
  let unsubscribe = subscribe(controls);

  function stop(): void {
    clearTimeout(retryTimer);
    unsubscribe();
  }

  function restart(): void {
    stop();
    unsubscribe = subscribe(controls);
  }

  return { restart, stop };
}
