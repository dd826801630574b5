import fc from 'fast-check';
import { allowanceArbitrary } from '../support/allowanceArbitrary';
import { assertProperty, timeZoneArbitrary } from '../support/properties';
import { getLocalDay, isPayday, shiftDay } from '../support/referenceCalendar';
import { setUpFamily } from '../support/setup';

const stepArbitrary = fc.record({
  elapsedHours: fc.oneof(fc.nat(30), fc.nat(20 * 24)),
  newTimeZone: fc.option(timeZoneArbitrary, { freq: 2 }),
  newAllowance: fc.option(allowanceArbitrary, { freq: 2 }),
  jobRunCount: fc.nat(2),
});

/** Runs `steps`, and returns the payouts that a day-by-day walk of the calendar expects. */
async function runSteps({ backend, family, kid }, steps) {
  const payoutsByDay = new Map();
  let timeZone, allowance, nextDay;
  const getToday = () => getLocalDay(backend.clock.getCurrentInstant(), timeZone);

  function recordDuePayouts() {
    for (; allowance?.enabled && nextDay <= getToday(); nextDay = shiftDay(nextDay, 1)) {
      if (isPayday(allowance, nextDay) && !payoutsByDay.has(nextDay)) {
        payoutsByDay.set(nextDay, { ...allowance, day: nextDay });
      }
    }
  }

  for (const { elapsedHours = 0, newTimeZone, newAllowance, jobRunCount = 0 } of steps) {
    backend.clock.advanceMinutes(elapsedHours * 60);
    if (newTimeZone) {
      timeZone = newTimeZone;
      await family.parent.run('setTimeZone', { timeZone });
    }
    if (newAllowance) {
      recordDuePayouts();
      allowance = newAllowance;
      nextDay = getToday();
      await family.setAllowance(kid, allowance);
    }
    await Promise.all(Array.from({ length: jobRunCount }, () => backend.runJobs()));
    if (jobRunCount > 0) recordDuePayouts();
  }
  return [...payoutsByDay.values()];
}

function listExpectedEntries(kid, { day, amountCents, vaultPercent }) {
  const sourceId = `${kid.id}_${day}`;
  const vaultCents = Number((BigInt(amountCents) * BigInt(vaultPercent)) / 100n);
  const payout = { kind: 'allowance', sourceId, amountCents };
  return vaultCents === 0
    ? [payout]
    : [payout, { kind: 'vault_in', sourceId, amountCents: -vaultCents }];
}

test('each payday is paid once and split exactly, under any edits, zones and job times', () =>
  assertProperty(
    12,
    fc.asyncProperty(
      timeZoneArbitrary,
      allowanceArbitrary,
      fc.array(stepArbitrary, { minLength: 5, maxLength: 8 }),
      async (newTimeZone, newAllowance, steps) => {
        const context = await setUpFamily({ familyCents: 200_000 });
        const { family, kid } = context;

        const payouts = await runSteps(context, [
          { newTimeZone, newAllowance },
          ...steps,
          { jobRunCount: 1 },
        ]);

        expect(await family.listLedger({ kidId: kid.id })).toMatchObject(
          payouts.flatMap((payout) => listExpectedEntries(kid, payout)),
        );
      },
    ),
  ));
