import { setUpFamily } from '../support/setup';

const BEFORE_DEADLINE = '2027-01-12T16:55:00Z';
const AFTER_DEADLINE = '2027-01-12T17:05:00Z';

/** The kid submits a $5 chore on Monday at noon, with approval after 24 hours. */
async function setUpSubmission({ familyCents = 2000, maxRewardCents = 500 } = {}) {
  const context = await setUpFamily({ familyCents });
  const { family, parent, kid } = context;
  await parent.run('setAutoApproval', {
    kidId: kid.id,
    autoApproval: { delayHours: 24, maxRewardCents },
  });
  const { choreId } = await family.createChore(kid);
  await kid.run('submitChore', { choreId });
  return { ...context, choreId, listPayments: () => family.listLedger({ kind: 'chore' }) };
}

test('a chore is not paid before the delay ends', async () => {
  const { backend, listPayments } = await setUpSubmission();

  await backend.runJobsAt(BEFORE_DEADLINE);

  expect(await listPayments()).toEqual([]);
});

test('overlapping job runs pay a due chore once', async () => {
  const { backend, listPayments } = await setUpSubmission();

  await Promise.all([backend.runJobsAt(AFTER_DEADLINE), backend.runJobs()]);

  expect(await listPayments()).toMatchObject([{ amountCents: 500, actorId: null }]);
});

test('a reward over the cap waits for a parent', async () => {
  const { backend, listPayments } = await setUpSubmission({ maxRewardCents: 499 });

  await backend.runJobsAt(AFTER_DEADLINE);

  expect(await listPayments()).toEqual([]);
});

test("a race with a parent's approval pays once", async () => {
  const { backend, parent, choreId, listPayments } = await setUpSubmission();

  await Promise.allSettled([
    backend.runJobsAt(AFTER_DEADLINE),
    parent.run('approveChore', { choreId }),
  ]);

  expect(await listPayments()).toHaveLength(1);
});

test('a rejection cancels the approval', async () => {
  const { backend, parent, choreId, listPayments } = await setUpSubmission();
  await parent.run('rejectChore', { choreId, reason: 'Too short' });

  await backend.runJobsAt(AFTER_DEADLINE);

  expect(await listPayments()).toEqual([]);
});

test('a resubmitted chore waits for a parent', async () => {
  const { backend, parent, kid, choreId, listPayments } = await setUpSubmission();
  await parent.run('rejectChore', { choreId, reason: 'Too short' });
  await kid.run('submitChore', { choreId });

  await backend.runJobsAt(AFTER_DEADLINE);

  expect(await listPayments()).toEqual([]);
});

test('turning the setting off cancels scheduled approvals', async () => {
  const { backend, parent, kid, listPayments } = await setUpSubmission();
  await parent.run('setAutoApproval', { kidId: kid.id, autoApproval: null });

  await backend.runJobsAt(AFTER_DEADLINE);

  expect(await listPayments()).toEqual([]);
});

describe('with a short family balance', () => {
  test('the chore is paid when a load settles', async () => {
    const { backend, family, kid } = await setUpSubmission({ familyCents: 0 });
    await backend.runJobsAt(AFTER_DEADLINE);

    await family.loadAndSettle(2000);

    expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1500, spendCents: 500 });
  });

  test('the parent is notified once across retries', async () => {
    const { backend, family, parent } = await setUpSubmission({ familyCents: 0 });
    await backend.runJobsAt(AFTER_DEADLINE);

    await backend.runJobsAt('2027-01-13T05:00:00Z');

    const title = "Ava's chore is waiting for funds";
    expect(await family.listNotifications(parent, { title })).toHaveLength(1);
  });
});
