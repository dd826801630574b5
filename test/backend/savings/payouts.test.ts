import { estimateSavingsPayout } from '../../../domain/savings/payout';
import { setUpFamily } from '../support/setup';

const JANUARY_1_NOON = '2027-01-01T17:00:00Z';
const FEBRUARY_1_MIDNIGHT = '2027-02-01T05:00:00Z';
const MARCH_1_MIDNIGHT = '2027-03-01T05:00:00Z';
const APRIL_1_MIDNIGHT = '2027-04-01T04:00:00Z';

function moveVault(member, kid, direction, amountCents) {
  return member.run('moveVault', { kidId: kid.id, direction, amountCents });
}

/** On January 1 the parent sets `terms`, and the kid moves $100 of their $200 into the vault. */
async function setUpSavings(terms, familyCents = 20_000) {
  const context = await setUpFamily({ familyCents, spendCents: 20_000, now: JANUARY_1_NOON });
  await context.family.setSavings(context.kid, terms);
  await moveVault(context.kid, context.kid, 'in', 10_000);
  return context;
}

async function listPaidAmounts(family, kind) {
  return (await family.listLedger({ kind })).map((entry) => entry.amountCents);
}

test('nothing is paid until a parent turns it on', async () => {
  const { backend, family, kid } = await setUpFamily({ familyCents: 1000, spendCents: 1000 });
  await moveVault(kid, kid, 'in', 1000);

  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);

  expect(await family.listDocuments('paydays')).toEqual([]);
});

test("interest moves from the family to the vault at the family's midnight on the 1st", async () => {
  const { backend, family, kid } = await setUpSavings({ interestPercent: 12 });

  await backend.runJobsAt('2027-02-01T04:59:00Z');
  expect(await listPaidAmounts(family, 'interest')).toEqual([]);
  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);
  expect(await family.getBalances(kid)).toEqual({
    familyCents: 19_900,
    spendCents: 10_000,
    vaultCents: 10_100,
  });
});

test('overlapping and repeated runs pay once', async () => {
  const { backend, family, kid } = await setUpSavings({ interestPercent: 12, matchPercent: 50 });

  await Promise.all([backend.runJobsAt(FEBRUARY_1_MIDNIGHT), backend.runJobs()]);
  await backend.runJobs();

  expect((await family.getBalances(kid)).vaultCents).toBe(10_000 + 100 + 5000);
});

test("after an outage each missed month is paid on that month's own balances", async () => {
  const { backend, family, kid } = await setUpSavings({ interestPercent: 12 });
  backend.clock.setCurrentInstant('2027-02-15T17:00:00Z');
  await moveVault(kid, kid, 'out', 10_000);

  await backend.runJobsAt(APRIL_1_MIDNIGHT);

  expect(await listPaidAmounts(family, 'interest')).toEqual([100, 50]);
});

test('a month that ended before an edit is paid under the previous terms', async () => {
  const { backend, family, kid } = await setUpSavings({ interestPercent: 12 });
  backend.clock.setCurrentInstant(FEBRUARY_1_MIDNIGHT);

  await family.setSavings(kid, { interestPercent: 0 });

  expect(await listPaidAmounts(family, 'interest')).toEqual([100]);
});

test('turning interest on again after a westward time zone change does not repeat a month', async () => {
  const { backend, family, parent, kid } = await setUpSavings({ interestPercent: 12 });
  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);
  await parent.run('setTimeZone', { timeZone: 'America/Los_Angeles' });
  await family.setSavings(kid, { interestPercent: 0 });
  await family.setSavings(kid, { interestPercent: 12 });

  await backend.runJobsAt('2027-02-01T08:00:00Z');

  expect(await listPaidAmounts(family, 'interest')).toEqual([100]);
});

test('the match ignores splits, round-ups and moves by a parent', async () => {
  const { backend, family, parent, kid } = await setUpSavings({ matchPercent: 50, roundUps: true });
  await moveVault(parent, kid, 'in', 2000);
  await family.completePurchase(kid, 340);
  await family.setAllowance(kid, { vaultPercent: 50 });
  await backend.runJobsAt('2027-01-15T17:00:00Z');

  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);

  expect(await listPaidAmounts(family, 'match')).toEqual([5000]);
});

test('money taken out in one month and put back in the next earns no match', async () => {
  const { backend, family, kid } = await setUpSavings({ matchPercent: 50 });
  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);
  await moveVault(kid, kid, 'out', 15_000);
  await backend.runJobsAt(MARCH_1_MIDNIGHT);
  await moveVault(kid, kid, 'in', 15_000);

  await backend.runJobsAt(APRIL_1_MIDNIGHT);

  expect(await listPaidAmounts(family, 'match')).toEqual([5000]);
});

test('the estimate equals what is then paid', async () => {
  const { backend, family, kid } = await setUpSavings({ interestPercent: 37, matchPercent: 33 });
  backend.clock.setCurrentInstant('2027-01-20T17:00:00Z');
  await moveVault(kid, kid, 'in', 1234);
  const kidDocument = await family.getDocument('kids', kid.id);
  const rollups = await family.listDocuments('rollups', { kidId: kid.id });
  const { totalCents } = estimateSavingsPayout(kidDocument, rollups);

  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);

  expect((await family.getBalances(kid)).vaultCents).toBe(11_234 + totalCents);
});

test("a removed kid's savings pay nothing", async () => {
  const { backend, family, parent, kid } = await setUpSavings({ interestPercent: 12 });
  backend.clock.setCurrentInstant('2027-01-20T17:00:00Z');
  await parent.run('returnKidFunds', { kidId: kid.id });
  await parent.run('removeKid', { kidId: kid.id });

  await backend.runJobsAt(FEBRUARY_1_MIDNIGHT);

  expect(await family.listDocuments('paydays')).toEqual([]);
});

describe('interest that the family balance cannot cover', () => {
  async function setUpWaitingInterest() {
    const context = await setUpSavings({ interestPercent: 12 }, 0);
    await context.backend.runJobsAt(FEBRUARY_1_MIDNIGHT);
    return context;
  }

  test('alerts the parent', async () => {
    const { family, parent } = await setUpWaitingInterest();

    expect(await family.listNotifications(parent, { refType: 'payday' })).toMatchObject([
      { title: "Ava's interest is waiting for funds" },
    ]);
  });

  test('is paid when a load settles', async () => {
    const { family } = await setUpWaitingInterest();

    await family.loadAndSettle(500);

    expect(await listPaidAmounts(family, 'interest')).toEqual([100]);
  });

  test('is skipped after seven days', async () => {
    const { backend, family } = await setUpWaitingInterest();

    await backend.runJobsAt('2027-02-08T05:00:00Z');

    expect(await family.listDocuments('paydays')).toMatchObject([{ status: 'skipped' }]);
  });
});
