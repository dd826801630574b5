import { type Clock, systemClock } from '../../src/services/clock';

const POLL_INTERVAL_MS = 2000;

/** Follows the sandbox's movable clock, and keeps the last offset while it is unreachable. */
export function createSandboxClock(sandboxUrl: string): Clock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  async function pollOffset(): Promise<void> {
    const reading: { offsetMs: number } | null = await fetch(`${sandboxUrl}/clock`)
      .then((response) => (response.ok ? response.json() : null))
      .catch(() => null);
    if (reading && reading.offsetMs !== offsetMs) {
      offsetMs = reading.offsetMs;
      listeners.forEach((listener) => listener());
    }
    setTimeout(pollOffset, POLL_INTERVAL_MS);
  }

  void pollOffset();
  return {
    getNow: () => new Date(Date.now() + offsetMs).toISOString(),
    subscribe: (listener) => {
      listeners.add(listener);
      const unsubscribeFromTicks = systemClock.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromTicks();
      };
    },
  };
}
