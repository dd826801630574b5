import fc from 'fast-check';
import { shiftDay } from './referenceCalendar';

/** The input of `setAllowance`, without `kidId`. */
export const allowanceArbitrary = fc
  .constantFrom('weekly', 'biweekly', 'monthly')
  .chain((frequency) =>
    fc.record({
      frequency: fc.constant(frequency),
      dayOfPeriod: fc.integer({ min: 1, max: frequency === 'monthly' ? 31 : 7 }),
      startDate: fc.nat(50).map((dayCount) => shiftDay('2026-12-15', dayCount)),
      amountCents: fc.integer({ min: 100, max: 5000 }),
      vaultPercent: fc.nat(100),
      enabled: fc.constantFrom(true, true, false, true),
    }),
  );
