import fc from 'fast-check';

const DEFAULT_SEED = 20270111;

/** Both ends of the UTC offset range, a 45-minute offset, and a zone whose DST skips midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Los_Angeles',
  'America/Havana',
  'Asia/Kathmandu',
  'Pacific/Pago_Pago',
  'Pacific/Kiritimati',
);

/** Set `SEED` to try other cases. Shrinking is off, because each run uses the emulator. */
export function assertProperty(runCount, property) {
  const seed = Number(process.env.SEED ?? DEFAULT_SEED);
  return fc.assert(property, { numRuns: runCount, seed, endOnFailure: true });
}
