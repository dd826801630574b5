import { calculateForecast } from '../../../domain/forecast/forecast';
import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixture, loadFixtureAndDrainOutbox } from './support/loadFixture';

const TODAY = '2027-01-19';
const FRIDAY = '2027-01-22';

async function getPayday(family, kid, day) {
  const [payday] = await family.listDocuments('paydays', { kidId: kid.id, day });
  return payday;
}

/** Returns the amounts that the forecast made on `today` expects to pay on `day`, ascending. */
async function listForecastAmounts(family, today, day) {
  const { payouts } = calculateForecast(await family.getFamilyDocument(), today);
  return payouts
    .filter((payout) => payout.day === day)
    .map(({ amountCents }) => amountCents)
    .sort((first, second) => first - second);
}

describe.each(listReleasedVersions())('the paydays of version %s', (version) => {
  test('the waiting payday is paid when the pending load settles', async () => {
    const { backend, family, ben, pendingLoadId } = await loadFixture(version);

    await backend.deliverBankEvents(backend.bank.settleTransfer(pendingLoadId));

    expect(await getPayday(family, ben, '2027-01-15')).toMatchObject({ status: 'paid' });
    expect(await family.getBalances(ben)).toMatchObject({ spendCents: 1500 + 10_000 });
  });

  test('the waiting payday is skipped once its retries end', async () => {
    const { backend, family, ben } = await loadFixtureAndDrainOutbox(version);

    await backend.runJobsAt('2027-01-23T05:00:00.000Z');

    expect(await getPayday(family, ben, '2027-01-15')).toMatchObject({ status: 'skipped' });
  });

  test('a parent can pay the skipped payday', async () => {
    const { family, owner, ava, ben } = await loadFixture(version);
    await owner.run('reclaimFromKid', { kidId: ava.id, amountCents: 5000 });

    await owner.run('payPayday', { paydayId: (await getPayday(family, ben, '2027-01-08')).id });

    expect(await family.getBalances(ben)).toMatchObject({ spendCents: 1500 + 10_000 });
  });

  test('the next allowance is paid once', async () => {
    const { backend, family, ava } = await loadFixtureAndDrainOutbox(version);

    await backend.runJobsAt(`${FRIDAY}T05:00:00.000Z`);
    await backend.runJobs();

    expect(await family.listLedger({ kind: 'allowance', day: FRIDAY })).toMatchObject([
      { kidId: ava.id, amountCents: 1000 },
    ]);
  });

  test('the forecast counts the submitted chores and the waiting payday', async () => {
    const { family } = await loadFixture(version);

    expect(await listForecastAmounts(family, TODAY, TODAY)).toEqual([200 + 300, 10_000]);
  });

  test('the forecast drops an allowance once it is paid', async () => {
    const { backend, family } = await loadFixtureAndDrainOutbox(version);
    await family.loadAndSettle(20_000);

    await backend.runJobsAt(`${FRIDAY}T05:00:00.000Z`);

    // Only the chore that awaits a parent remains.
    expect(await listForecastAmounts(family, FRIDAY, FRIDAY)).toEqual([200]);
    expect(await listForecastAmounts(family, FRIDAY, '2027-01-29')).toEqual([1000, 10_000]);
  });

  test("the forecast follows an edited allowance and keeps the sibling's", async () => {
    const { family, ben } = await loadFixture(version);

    await family.setAllowance(ben, { amountCents: 700 });

    expect(await listForecastAmounts(family, TODAY, FRIDAY)).toEqual([700, 1000]);
  });

  test("the stored top-up counts toward the month's cap", async () => {
    const { backend, family, owner, bankAccountId, topUpId } =
      await loadFixtureAndDrainOutbox(version);
    await backend.deliverBankEvents(backend.bank.settleTransfer(topUpId));

    await owner.run('setAutoTopUp', { bankAccountId, monthlyCapCents: 4000, lowBalanceRule: null });
    await backend.runJobs();

    expect(
      await family.listDocuments('transfers', { isAutomatic: true, status: 'pending' }),
    ).toMatchObject([{ amountCents: 4000 - 2500 }]);
  });

  test('automatic top-up loads again in the next month', async () => {
    const { backend, family, topUpId } = await loadFixtureAndDrainOutbox(version);
    await backend.deliverBankEvents(backend.bank.settleTransfer(topUpId));

    await backend.runJobsAt('2027-02-01T14:00:00.000Z');

    expect(await family.listDocuments('transfers', { isAutomatic: true })).toHaveLength(2);
  });
});
