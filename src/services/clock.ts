import { AppState } from 'react-native';
import type { Instant } from '../../domain/calendar/timeZones';

const TICK_INTERVAL_MS = 10_000;

export interface Clock {
  getNow: () => Instant;
  /** Calls `listener` whenever the time should be read again. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
  subscribe: (listener) => {
    const interval = setInterval(listener, TICK_INTERVAL_MS);
    // Timers are suspended while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', listener);
    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
    };
  },
};
