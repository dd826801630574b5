import { setUpFamily } from '../support/setup';

async function setUpSubmittedChore({ familyCents = 2000, ...choreFields } = {}) {
  const context = await setUpFamily({ familyCents, now: '2027-01-12T02:00:00Z' });
  const { choreId, seriesId } = await context.family.createChore(context.kid, choreFields);
  await context.kid.run('submitChore', { choreId });
  return { ...context, choreId, seriesId };
}

test('a chore submitted at 21:00 is still payable two days later', async () => {
  const { backend, family, parent, kid, choreId } = await setUpSubmittedChore();
  await backend.runJobsAt('2027-01-13T17:00:00Z');

  await parent.run('approveChore', { choreId });

  expect(await family.getBalances(kid)).toEqual({
    familyCents: 1500,
    spendCents: 500,
    vaultCents: 0,
  });
});

test('the vault percentage applies to a reward, even with the allowance off', async () => {
  const { family, parent, kid, choreId } = await setUpSubmittedChore({ rewardCents: 999 });
  await family.setAllowance(kid, { vaultPercent: 33, enabled: false });

  await parent.run('approveChore', { choreId });

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 670, vaultCents: 329 });
});

test('an approval that races the midnight job pays once', async () => {
  const { backend, family, parent, choreId } = await setUpSubmittedChore({ repeat: 'daily' });

  await Promise.all([
    backend.runJobsAt('2027-01-12T05:00:00Z'),
    parent.run('approveChore', { choreId }),
  ]);

  expect(await family.listDocuments('chores')).toMatchObject([
    { status: 'approved' },
    { status: 'open' },
  ]);
  expect(await family.listLedger({ kind: 'chore' })).toHaveLength(1);
});

test('a stale screen is told that the chore was already paid', async () => {
  const { family, parent, choreId } = await setUpSubmittedChore();
  await parent.run('approveChore', { choreId });

  await expect(parent.run('rejectChore', { choreId, reason: 'No' })).rejects.toThrow(
    'already approved',
  );
  await expect(parent.run('approveChore', { choreId })).rejects.toThrow('already approved');

  expect(await family.listLedger({ kind: 'chore' })).toHaveLength(1);
});

test('an approval above the family balance reports the shortfall and stays submitted', async () => {
  const { family, parent, choreId } = await setUpSubmittedChore({ rewardCents: 2300 });

  await expect(parent.run('approveChore', { choreId })).rejects.toMatchObject({
    details: { shortfallCents: 300 },
  });

  expect(await family.getDocument('chores', choreId)).toMatchObject({ status: 'submitted' });
});

test('approving several chores pays none when the balance cannot cover all', async () => {
  const { family, parent, kid, choreId } = await setUpSubmittedChore({ familyCents: 700 });
  const { choreId: secondChoreId } = await family.createChore(kid);
  await kid.run('submitChore', { choreId: secondChoreId });

  await expect(parent.run('approveChores', { choreIds: [choreId, secondChoreId] })).rejects.toThrow(
    '$3.00 short',
  );

  expect(await family.getFamilyBalance()).toBe(700);
});

test('a submitted chore keeps its reward when its series is edited and deleted', async () => {
  const { family, parent, kid, choreId, seriesId } = await setUpSubmittedChore({ repeat: 'daily' });
  await parent.run('updateChore', {
    seriesId,
    title: 'Walk',
    rewardCents: 25,
    dueDate: '2027-01-11',
    repeat: 'daily',
  });
  await parent.run('deleteChore', { seriesId });

  await parent.run('approveChore', { choreId });

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 500 });
});

describe('a rejected chore', () => {
  async function setUpRejectedChore() {
    const context = await setUpSubmittedChore();
    await context.parent.run('rejectChore', { choreId: context.choreId, reason: 'Too short' });
    return context;
  }

  test('shows the reason', async () => {
    const { family, choreId } = await setUpRejectedChore();

    expect(await family.getDocument('chores', choreId)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Too short',
    });
  });

  test('can be submitted again until the end of the next day', async () => {
    const { backend, family, kid, choreId } = await setUpRejectedChore();
    await backend.runJobsAt('2027-01-13T04:59:00Z');

    await kid.run('submitChore', { choreId });

    expect(await family.getDocument('chores', choreId)).toMatchObject({ status: 'submitted' });
  });

  test('cannot be submitted after that, even before the job runs', async () => {
    const { backend, kid, choreId } = await setUpRejectedChore();

    backend.clock.setCurrentInstant('2027-01-13T05:00:00Z');

    await expect(kid.run('submitChore', { choreId })).rejects.toThrow('has passed');
  });
});

test('a parent completes and pays an open chore in one step', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 500 });
  const { choreId } = await family.createChore(kid);

  await parent.run('completeChore', { choreId });

  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 0, spendCents: 500 });
});
