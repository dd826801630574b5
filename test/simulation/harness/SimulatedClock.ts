const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Ignores the system time, so that a run can be replayed. Each reading is 1 ms after the last. */
export class SimulatedClock {
  nowMs = Date.parse('2027-01-11T17:00:00Z');

  getCurrentInstant() {
    this.nowMs += 1;
    return new Date(this.nowMs).toISOString();
  }

  advanceMinutes(minuteCount) {
    this.nowMs += minuteCount * MINUTE_MS;
  }

  /** Every midnight is on a quarter hour, so work that starts on one cannot straddle a midnight. */
  advanceToNextQuarterHour() {
    this.nowMs += QUARTER_HOUR_MS - (this.nowMs % QUARTER_HOUR_MS);
  }
}
