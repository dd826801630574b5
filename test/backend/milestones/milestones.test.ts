import { setUpFamily } from '../support/setup';

async function setUpMilestones() {
  const context = await setUpFamily({ familyCents: 2000, spendCents: 2000 });
  const { backend, family, parent, kid } = context;
  await parent.run('setMilestonesEnabled', { kidId: kid.id, enabled: true });

  async function getProgress() {
    await backend.drainOutbox();
    return family.getDocument('milestoneProgress', kid.id);
  }
  const moveVault = (direction, amountCents) =>
    kid.run('moveVault', { kidId: kid.id, direction, amountCents });
  return { ...context, getProgress, moveVault };
}

test('no progress is written until a parent turns milestones on', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 500 });

  await parent.run('completeChore', await family.createChore(kid));
  await backend.drainOutbox();

  expect(await family.listDocuments('milestoneProgress')).toEqual([]);
});

test('the first approved chore earns a milestone', async () => {
  const { family, parent, kid, getProgress } = await setUpMilestones();

  await parent.run('completeChore', await family.createChore(kid));

  expect((await getProgress()).earnedDaysByMilestoneId).toEqual({ choreCount_1: '2027-01-11' });
});

test('turning milestones off and on announces nothing twice', async () => {
  const { backend, family, parent, kid, moveVault } = await setUpMilestones();
  await moveVault('in', 500);
  await backend.drainOutbox();

  await parent.run('setMilestonesEnabled', { kidId: kid.id, enabled: false });
  await parent.run('setMilestonesEnabled', { kidId: kid.id, enabled: true });

  expect(await family.listNotifications(kid, { refType: 'milestones' })).toHaveLength(1);
});

describe('after one completed day and one missed day', () => {
  async function setUpMissedDay() {
    const context = await setUpMilestones();
    const { backend, family, parent, kid } = context;
    await parent.run('completeChore', await family.createChore(kid, { repeat: 'daily' }));
    await backend.drainOutbox();
    await backend.runJobsAt('2027-01-13T05:00:00Z');
    return context;
  }

  test('the chore streak is reset', async () => {
    const { getProgress } = await setUpMissedDay();

    expect((await getProgress()).choreStreak).toEqual({ currentLength: 0, bestLength: 1 });
  });

  test('a backdated away day restores the chore streak', async () => {
    const { parent, kid, getProgress } = await setUpMissedDay();

    await parent.run('addAwayPeriod', {
      kidIds: [kid.id],
      firstDay: '2027-01-12',
      lastDay: '2027-01-12',
      repeat: 'none',
    });

    expect((await getProgress()).choreStreak.currentLength).toBe(1);
  });
});

test('the weekly job counts a week of saving', async () => {
  const { backend, getProgress, moveVault } = await setUpMilestones();
  await moveVault('in', 300);
  await backend.drainOutbox();

  await backend.runJobsAt('2027-01-18T05:00:00Z');

  expect((await getProgress()).savingStreak.currentLength).toBe(1);
});

test('a refresh does not depend on the rollups before its checkpoint', async () => {
  const { backend, family, kid, getProgress, moveVault } = await setUpMilestones();
  await moveVault('in', 300);
  await backend.runJobsAt('2027-04-05T17:00:00Z');
  await family.reference.collection('rollups').doc(`${kid.id}_2027-01`).delete();

  await moveVault('in', 100);

  expect((await getProgress()).peakSavedCents).toBe(400);
});

test('a chore that is approved months after its due date is counted', async () => {
  const { backend, family, parent, kid, getProgress } = await setUpMilestones();
  const { choreId } = await family.createChore(kid);
  await kid.run('submitChore', { choreId });
  await backend.runJobsAt('2027-04-05T17:00:00Z');

  await parent.run('approveChore', { choreId });

  expect((await getProgress()).approvedChoreCount).toBe(1);
});

test('a redeposit adds nothing to the amount saved', async () => {
  const { getProgress, moveVault } = await setUpMilestones();
  await moveVault('in', 300);
  await moveVault('out', 300);

  await moveVault('in', 300);

  expect((await getProgress()).peakSavedCents).toBe(300);
});

test('a round-up adds nothing to the amount saved', async () => {
  const { family, parent, kid, getProgress } = await setUpMilestones();
  await parent.run('setSavings', {
    kidId: kid.id,
    interestPercent: 0,
    matchPercent: 0,
    roundUps: true,
  });

  await family.completePurchase(kid, 410);

  expect(await family.getBalances(kid)).toMatchObject({ vaultCents: 90 });
  expect((await getProgress()).peakSavedCents).toBe(0);
});

test("removing a kid deletes the kid's progress", async () => {
  const { parent, kid, getProgress } = await setUpMilestones();
  await parent.run('returnKidFunds', { kidId: kid.id });

  await parent.run('removeKid', { kidId: kid.id });

  expect(await getProgress()).toBeUndefined();
});
