import { setUpFamily } from '../support/setup';
import { setAutoTopUp } from './support/topUps';

async function listAlertTitles(family) {
  const alerts = await family.listNotifications(family.parent, { refType: 'forecast' });
  return alerts.map(({ title }) => title);
}

async function runJobsOnJanuaryDays(backend, daysOfMonth) {
  for (const dayOfMonth of daysOfMonth) await backend.runJobsAt(`2027-01-${dayOfMonth}T18:00:00Z`);
}

test('a shortfall alerts once, however many days it lasts', async () => {
  const { backend, family, kid } = await setUpFamily();
  await family.setAllowance(kid, { amountCents: 3500 });

  await runJobsOnJanuaryDays(backend, [11, 12, 13, 14, 15, 16, 17, 18]);

  expect(await listAlertTitles(family)).toEqual([
    "Load $35 by Tuesday to cover Friday's allowance",
  ]);
});

test('the daily review alerts two days before the deadline', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 1000 });
  await family.setAllowance(kid);

  await runJobsOnJanuaryDays(backend, [15, 16, 17, 18]);

  expect(await family.listNotifications(parent, { refType: 'forecast' })).toMatchObject([
    { createdAt: expect.stringContaining('2027-01-17') },
  ]);
});

test('a time zone change moves the daily review to 09:00 in the new zone', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 5000 });
  await family.setAllowance(kid);

  await parent.run('setTimeZone', { timeZone: 'Pacific/Honolulu' });

  expect(await family.getDocument('fundingReviews', family.id)).toMatchObject({
    dueAt: '2027-01-11T19:00:00.000Z',
  });
});

test('a submitted chore that leaves a payday short alerts on the same day', async () => {
  const { backend, family, kid } = await setUpFamily({ familyCents: 1000 });
  await family.setAllowance(kid);
  const { choreId } = await family.createChore(kid, { rewardCents: 700 });

  await kid.run('submitChore', { choreId });
  await backend.runJobs();

  expect(await listAlertTitles(family)).toEqual(["Load $7 by Tuesday to cover Friday's allowance"]);
});

test('the alert counts interest and the match', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ spendCents: 31_000 });
  await parent.run('setSavings', {
    kidId: kid.id,
    interestPercent: 60,
    matchPercent: 5,
    roundUps: false,
  });
  await kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 31_000 });

  await runJobsOnJanuaryDays(backend, [26]);

  // $10.50 of interest for 21 of 31 days, and a $15.50 match.
  expect(await listAlertTitles(family)).toEqual([
    "Load $26 by Wednesday to cover Monday's payouts",
  ]);
});

test('a pending load that covers the payday prevents the alert', async () => {
  const { backend, family, kid } = await setUpFamily();
  await family.setAllowance(kid);
  await family.createLoad(1000);

  await backend.runJobs();

  expect(await listAlertTitles(family)).toEqual([]);
});

test('automatic top-up prevents the alert', async () => {
  const { backend, family, kid } = await setUpFamily({ now: '2027-01-10T17:00:00Z' });
  await family.setAllowance(kid);
  await setAutoTopUp(family, { lowBalanceRule: null });

  await runJobsOnJanuaryDays(backend, [10, 11, 12]);

  expect(await listAlertTitles(family)).toEqual([]);
});

test('reviews stop once the only kid with an allowance is removed', async () => {
  const { backend, family, parent, kid } = await setUpFamily();
  await family.setAllowance(kid);

  await parent.run('removeKid', { kidId: kid.id });
  await backend.runJobs();

  expect(await family.listDocuments('fundingReviews')).toEqual([]);
});

test("a waiting payday's alert mentions the load made on the deadline", async () => {
  const { backend, family, parent, kid } = await setUpFamily({ now: '2027-01-12T17:00:00Z' });
  await family.setAllowance(kid);
  await family.createLoad(1000);

  await runJobsOnJanuaryDays(backend, [15]);

  const [{ body }] = await family.listNotifications(parent, { refType: 'payday' });
  expect(body).toContain('Your $10.00 load arrives today.');
});
