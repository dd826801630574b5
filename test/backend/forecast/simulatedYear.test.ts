import fc from 'fast-check';
import { listDays } from '../../../domain/calendar/days';
import { addHours, getStartOfDay } from '../../../domain/calendar/timeZones';
import { dispatchJob, listJobs } from '../../../functions/src/core/jobs';
import { allowanceArbitrary } from '../support/allowanceArbitrary';
import { assertProperty, timeZoneArbitrary } from '../support/properties';
import { isPayday } from '../support/referenceCalendar';
import { createTestBackend } from '../support/setup';
import { TestFamily } from '../support/TestFamily';
import { listPendingTopUps, setAutoTopUp } from './support/topUps';

const DAYS = listDays('2027-01-01', '2027-12-31');
// Each family starts with no money, so its first top-up needs this long to settle.
const ALLOWANCE_START_DAY = '2027-01-08';
const RUN_COUNT = 1;
const TIMEOUT_MS = 300_000;

const kidArbitrary = fc.record({
  allowance: allowanceArbitrary.map((allowance) => ({
    ...allowance,
    startDate: ALLOWANCE_START_DAY,
    enabled: true,
  })),
  interestPercent: fc.nat(100),
});

const lowBalanceRuleArbitrary = fc.record({
  thresholdCents: fc.integer({ min: 1, max: 2000 }),
  amountCents: fc.integer({ min: 500, max: 2000 }),
});

function createScenarioArbitrary(ruleArbitrary) {
  return fc.record({
    timeZone: timeZoneArbitrary,
    kids: fc.array(kidArbitrary, { minLength: 3, maxLength: 5 }),
    lowBalanceRule: ruleArbitrary,
  });
}

/** Returns the family, and the ids of the allowance paydays that its year must have. */
async function setUpScenario({ timeZone, kids, lowBalanceRule }) {
  const backend = createTestBackend(addHours(getStartOfDay(DAYS[0], timeZone), -1));
  const family = await TestFamily.create(backend, { timeZone });
  await setAutoTopUp(family, { monthlyCapCents: 1_000_000, lowBalanceRule });

  const expectedPaydayIds = [];
  for (const { allowance, interestPercent } of kids) {
    const kid = await family.addKid();
    await family.setAllowance(kid, allowance);
    await family.parent.run('setSavings', {
      kidId: kid.id,
      interestPercent,
      matchPercent: 0,
      roundUps: false,
    });
    const paydays = DAYS.filter((day) => isPayday(allowance, day));
    expectedPaydayIds.push(...paydays.map((day) => `${kid.id}_${day}`));
  }
  return { family, expectedPaydayIds };
}

/** Runs only `jobNames`, because dispatching every job twice a day would dominate the run time. */
async function runNamedJobsAt(backend, instant, jobNames) {
  backend.clock.setCurrentInstant(instant);
  const jobs = listJobs(backend.runtime).filter(({ name }) => jobNames.includes(name));
  await Promise.all(jobs.map((job) => dispatchJob(backend.runtime, job)));
  await backend.drainOutbox();
}

/** Loads settle as late as still counts as on time: in the evening, after the day's last review. */
async function simulateDay(family, { timeZone, kids }, day) {
  const { backend } = family;
  const midnight = getStartOfDay(day, timeZone);
  const hasPayout = day.endsWith('-01') || kids.some(({ allowance }) => isPayday(allowance, day));
  if (hasPayout) await runNamedJobsAt(backend, midnight, ['payAllowances', 'paySavings']);
  await runNamedJobsAt(backend, addHours(midnight, 10), ['reviewFunding']);

  backend.clock.setCurrentInstant(addHours(midnight, 22));
  for (const { id, expectedAt } of await listPendingTopUps(family)) {
    if (expectedAt === day) await backend.deliverBankEvents(backend.bank.settleTransfer(id));
  }
}

function wasPaidAtMidnight({ day, paidAt }, timeZone) {
  return paidAt !== null && paidAt < addHours(getStartOfDay(day, timeZone), 1);
}

async function expectNoMissedPayday(scenario) {
  const { family, expectedPaydayIds } = await setUpScenario(scenario);

  for (const day of DAYS) await simulateDay(family, scenario, day);

  const paydays = await family.listDocuments('paydays');
  expect(paydays.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedPaydayIds));
  expect(paydays.filter((payday) => !wasPaidAtMidnight(payday, scenario.timeZone))).toEqual([]);
}

test.each([
  ['with a low-balance rule', lowBalanceRuleArbitrary],
  ['without a low-balance rule', fc.constant(null)],
])(
  'automatic top-up under its cap misses no payday in a year, %s',
  (_description, ruleArbitrary) =>
    assertProperty(
      RUN_COUNT,
      fc.asyncProperty(createScenarioArbitrary(ruleArbitrary), expectNoMissedPayday),
    ),
  TIMEOUT_MS,
);
