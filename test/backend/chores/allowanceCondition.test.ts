import { setUpFamily } from '../support/setup';

const PAYDAY_START = '2027-01-15T05:00:00Z';

/** A $10 Friday allowance, and one chore due on the Monday before. */
async function setUpCondition(requiredPercent = 100) {
  const context = await setUpFamily({ familyCents: 2000 });
  const { family, parent, kid } = context;
  await family.setAllowance(kid);
  await parent.run('setAllowanceCondition', { kidId: kid.id, requiredPercent });
  return { ...context, ...(await family.createChore(kid)), paydayId: `${kid.id}_2027-01-15` };
}

test('a missed chore withholds the payday, which records the tally', async () => {
  const { backend, family, paydayId } = await setUpCondition();

  await backend.runJobsAt(PAYDAY_START);

  expect(await family.getDocument('paydays', paydayId)).toMatchObject({
    status: 'withheld',
    choreTally: { doneCount: 0, missedCount: 1, requiredPercent: 100 },
  });
});

test('a chore that waits for a parent counts as done', async () => {
  const { backend, family, kid, choreId } = await setUpCondition();
  await kid.run('submitChore', { choreId });

  await backend.runJobsAt(PAYDAY_START);

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 1000 });
});

test('a chore on an away day is not counted', async () => {
  const { backend, family, parent, kid } = await setUpCondition();
  await parent.run('addAwayPeriod', {
    kidIds: [kid.id],
    firstDay: '2027-01-11',
    lastDay: '2027-01-11',
    repeat: 'none',
  });

  await backend.runJobsAt(PAYDAY_START);

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 1000 });
});

test('a chore missed before the condition was set is not counted', async () => {
  const { backend, family, parent, kid } = await setUpCondition(null);
  await backend.runJobsAt('2027-01-12T05:00:00Z');
  await parent.run('setAllowanceCondition', { kidId: kid.id, requiredPercent: 100 });

  await backend.runJobsAt(PAYDAY_START);

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 1000 });
});

test('the next payday pays itself but not the withheld one', async () => {
  const { backend, family } = await setUpCondition();
  await backend.runJobsAt(PAYDAY_START);

  await backend.runJobsAt('2027-01-22T05:00:00Z');

  expect(await family.listDocuments('paydays')).toMatchObject([
    { status: 'withheld' },
    { status: 'paid' },
  ]);
});

test('a parent can pay a withheld payday', async () => {
  const { backend, family, parent, kid, paydayId } = await setUpCondition();
  await backend.runJobsAt(PAYDAY_START);

  await parent.run('payPayday', { paydayId });

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 1000 });
});
