import type { Instant } from '../../domain/calendar/timeZones';
import type { Clock } from '../../functions/src/providers/Providers';

/** Runs at the speed of the system clock, at an offset from it. */
export class AdjustableClock implements Clock {
  constructor(readonly state: { offsetMs: number } = { offsetMs: 0 }) {}

  getCurrentInstant(): Instant {
    return new Date(Date.now() + this.state.offsetMs).toISOString();
  }

  /** Null restores the system time. */
  setCurrentInstant(instant: Instant | null): void {
    this.state.offsetMs = instant === null ? 0 : Date.parse(instant) - Date.now();
  }

  advanceMinutes(minuteCount: number): void {
    this.state.offsetMs += minuteCount * 60_000;
  }
}
