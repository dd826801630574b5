import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixture, loadFixtureAndDrainOutbox } from './support/loadFixture';

const NEXT_MIDNIGHT = '2027-01-20T05:00:00.000Z';

/** Lists the instances due from January 17 as "<day of the month> <status>". */
async function listRecentInstances(family, seriesId) {
  return (await family.listDocuments('chores', { seriesId }))
    .filter(({ dueDate }) => dueDate >= '2027-01-17')
    .map(({ dueDate, status }) => `${dueDate.slice(-2)} ${status}`)
    .sort();
}

describe.each(listReleasedVersions())('the chores of version %s', (version) => {
  test('the submitted chore is paid once when both parents approve it', async () => {
    const { family, owner, coParent, submittedChoreId: choreId } = await loadFixture(version);

    await Promise.allSettled(
      [owner, coParent].map((parent) => parent.run('approveChore', { choreId })),
    );

    expect(await family.listLedger({ kind: 'chore', sourceId: choreId })).toMatchObject([
      { amountCents: 200 },
    ]);
  });

  test('approving an earlier instance adds none beside the open one', async () => {
    const { family, owner, seriesId, submittedChoreId } = await loadFixture(version);

    await owner.run('approveChore', { choreId: submittedChoreId });

    expect(await listRecentInstances(family, seriesId)).toEqual([
      '17 approved',
      '18 rejected',
      '19 open',
    ]);
  });

  test("approving today's instance and midnight together add one instance", async () => {
    const { backend, family, owner, seriesId, openChoreId } =
      await loadFixtureAndDrainOutbox(version);

    await owner.run('completeChore', { choreId: openChoreId });
    await backend.runJobsAt(NEXT_MIDNIGHT);

    expect(await listRecentInstances(family, seriesId)).toEqual([
      '17 submitted',
      '18 rejected',
      '19 approved',
      '20 open',
    ]);
  });

  test('midnight expires the open instance and continues the series', async () => {
    const { backend, family, seriesId } = await loadFixtureAndDrainOutbox(version);

    await backend.runJobsAt(NEXT_MIDNIGHT);

    expect(await listRecentInstances(family, seriesId)).toEqual([
      '17 submitted',
      '18 rejected',
      '19 expired',
      '20 open',
    ]);
  });

  test('deleting the series keeps only its submitted instance', async () => {
    const { family, owner, seriesId } = await loadFixture(version);

    await owner.run('deleteChore', { seriesId });

    expect(await listRecentInstances(family, seriesId)).toEqual(['17 submitted']);
  });

  test('the rejected chore can be submitted again', async () => {
    const { family, ava, rejectedChoreId: choreId } = await loadFixture(version);

    await ava.run('submitChore', { choreId });

    expect(await family.getDocument('chores', choreId)).toMatchObject({ status: 'submitted' });
  });

  test('the claimable chore goes to the first kid who claims it', async () => {
    const { ava, ben, claimableSeriesId: seriesId } = await loadFixture(version);
    const claimChore = (kid) =>
      kid.run('claimChore', { kidId: kid.id, seriesId, dueDate: '2027-01-23' });

    await claimChore(ben);

    await expect(claimChore(ava)).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test('badges count the stored chore and a newly approved one', async () => {
    const { backend, family, owner, ava, submittedChoreId } =
      await loadFixtureAndDrainOutbox(version);

    await owner.run('approveChore', { choreId: submittedChoreId });
    await backend.runJobs();

    expect(await family.getDocument('milestoneProgress', ava.id)).toMatchObject({
      approvedChoreCount: 2,
    });
  });
});
