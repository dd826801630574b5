import { setUpFamily } from '../support/setup';

const FRIDAY_MIDNIGHT = '2027-01-15T05:00:00Z';

async function setUpAllowance({ familyCents = 10_000, now, ...fields } = {}) {
  const context = await setUpFamily({ familyCents, now });
  await context.family.setAllowance(context.kid, fields);
  return context;
}

async function listPaydays(family, kid) {
  const paydays = await family.listDocuments('paydays', { kidId: kid.id });
  return paydays.map(({ day, status }) => `${day} ${status}`);
}

test.each([
  [1000, 30, 300, 700],
  [100, 29, 29, 71],
  [999, 33, 329, 670],
])(
  '%i cents at %i percent pays %i to the vault and %i to spend',
  async (amountCents, vaultPercent, vaultCents, spendCents) => {
    const { backend, family, kid } = await setUpAllowance({ amountCents, vaultPercent });

    await backend.runJobsAt(FRIDAY_MIDNIGHT);

    expect(await family.getBalances(kid)).toMatchObject({ vaultCents, spendCents });
  },
);

test('the first payment comes on the start date and not before', async () => {
  const { backend, family, kid } = await setUpAllowance({
    now: '2027-01-13T17:00:00Z',
    frequency: 'monthly',
    dayOfPeriod: 15,
    startDate: '2027-01-15',
  });

  await backend.runJobsAt('2027-01-15T04:59:00Z');
  expect(await listPaydays(family, kid)).toEqual([]);
  await backend.runJobsAt(FRIDAY_MIDNIGHT);
  expect(await listPaydays(family, kid)).toEqual(['2027-01-15 paid']);
});

test('overlapping and repeated runs make one payout and one notification', async () => {
  const { backend, family, kid } = await setUpAllowance();

  await Promise.all([backend.runJobsAt(FRIDAY_MIDNIGHT), backend.runJobs()]);
  await backend.runJobs();

  expect(await family.listLedger({ kind: 'allowance' })).toHaveLength(1);
  expect(await family.listNotifications(kid, { refType: 'payday' })).toHaveLength(1);
});

test('days before saving, and days while off, are not back-paid', async () => {
  const { backend, family, kid } = await setUpAllowance({
    startDate: '2026-12-01',
    enabled: false,
  });
  backend.clock.setCurrentInstant('2027-01-25T17:00:00Z');
  await family.setAllowance(kid, { startDate: '2026-12-01' });

  await backend.runJobsAt('2027-01-29T05:00:00Z');

  expect(await listPaydays(family, kid)).toEqual(['2027-01-29 paid']);
});

test('an edit on payday does not pay it again', async () => {
  const { backend, family, kid } = await setUpAllowance();
  await backend.runJobsAt(FRIDAY_MIDNIGHT);

  await family.setAllowance(kid, { amountCents: 2000 });
  await backend.runJobs();

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 1000 });
});

describe('with funds for one of two siblings', () => {
  test('a shared payday goes to the kid who was added first', async () => {
    const { backend, family, kid } = await setUpAllowance({ familyCents: 1000 });
    await family.setAllowance(await family.addKid({ firstName: 'Leo' }));

    await backend.runJobsAt(FRIDAY_MIDNIGHT);

    expect(await listPaydays(family, kid)).toEqual(['2027-01-15 paid']);
  });

  test("an edit during an outage does not overtake the sibling's older payday", async () => {
    const { backend, family, kid } = await setUpAllowance({ familyCents: 1000 });
    const sibling = await family.addKid({ firstName: 'Leo' });
    await family.setAllowance(sibling, { dayOfPeriod: 4 });
    backend.clock.setCurrentInstant(FRIDAY_MIDNIGHT);

    await family.setAllowance(kid);

    expect(await listPaydays(family, sibling)).toEqual(['2027-01-14 paid']);
  });
});

describe('a $10 payday with $5 in the family balance', () => {
  async function setUpWaitingPayday() {
    const context = await setUpAllowance({ familyCents: 500, frequency: 'biweekly' });
    await context.backend.runJobsAt(FRIDAY_MIDNIGHT);
    return context;
  }

  test('waits whole and alerts the parent once', async () => {
    const { backend, family, parent } = await setUpWaitingPayday();

    await backend.runJobsAt('2027-01-16T05:00:00Z');

    expect(await family.getFamilyBalance()).toBe(500);
    expect(await family.listNotifications(parent, { refType: 'payday' })).toMatchObject([
      { title: "Ava's allowance is waiting for funds" },
    ]);
  });

  test('is paid the moment a load settles', async () => {
    const { family, kid } = await setUpWaitingPayday();

    await family.loadAndSettle(2000);

    expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1500, spendCents: 1000 });
  });

  test('is paid by the daily retry after money arrives another way', async () => {
    const { backend, family, kid } = await setUpWaitingPayday();
    const transferId = await family.createWithdrawal(500);
    await family.loadAndSettle(500);
    await backend.deliverBankEvents(backend.bank.failTransfer(transferId));

    await backend.runJobsAt('2027-01-16T05:00:00Z');

    expect(await listPaydays(family, kid)).toEqual(['2027-01-15 paid']);
  });

  test('is skipped with an alert after seven days of retries', async () => {
    const { backend, family, parent, kid } = await setUpWaitingPayday();

    await backend.runJobsAt('2027-01-21T05:00:00Z');
    expect(await listPaydays(family, kid)).toEqual(['2027-01-15 waiting']);
    await backend.runJobsAt('2027-01-22T05:00:00Z');
    expect(await listPaydays(family, kid)).toEqual(['2027-01-15 skipped']);
    expect(
      await family.listNotifications(parent, { title: "Ava's allowance was skipped" }),
    ).toHaveLength(1);
  });

  test('is paid once by two taps of Pay now after it was skipped', async () => {
    const { backend, family, parent, kid } = await setUpWaitingPayday();
    await backend.runJobsAt('2027-01-22T05:00:00Z');
    await family.loadAndSettle(5000);
    const paydayId = `${kid.id}_2027-01-15`;

    await Promise.allSettled([
      parent.run('payPayday', { paydayId }),
      parent.run('payPayday', { paydayId }),
    ]);

    expect(await family.listLedger({ kind: 'allowance' })).toMatchObject([{ actorId: parent.id }]);
  });
});

test('paydays missed in an outage are paid oldest first', async () => {
  const { backend, family, kid } = await setUpAllowance({ familyCents: 2500 });

  await backend.runJobsAt('2027-01-30T17:00:00Z');

  expect(await listPaydays(family, kid)).toEqual([
    '2027-01-15 paid',
    '2027-01-22 paid',
    '2027-01-29 waiting',
  ]);
});
