import { CHORE_INPUT } from '../support/inputs';
import { setUpFamily } from '../support/setup';

async function setUpSeries(fields = { repeat: 'daily' }) {
  const context = await setUpFamily({ familyCents: 2000 });
  return { ...context, ...(await context.family.createChore(context.kid, fields)) };
}

async function listInstances(family) {
  const chores = await family.listDocuments('chores');
  return chores.map(({ dueDate, status }) => `${dueDate} ${status}`);
}

test('a chore stays open past UTC midnight', async () => {
  const { backend, family } = await setUpSeries();

  await backend.runJobsAt('2027-01-12T01:30:00Z');

  expect(await listInstances(family)).toEqual(['2027-01-11 open']);
});

test('two runs of the midnight job expire a daily chore and create one instance', async () => {
  const { backend, family } = await setUpSeries();

  await Promise.all([backend.runJobsAt('2027-01-12T05:00:00Z'), backend.runJobs()]);

  expect(await listInstances(family)).toEqual(['2027-01-11 expired', '2027-01-12 open']);
});

test('a one-off chore expires without a successor', async () => {
  const { backend, family } = await setUpSeries({ repeat: 'none' });

  await backend.runJobsAt('2027-01-12T05:00:00Z');

  expect(await listInstances(family)).toEqual(['2027-01-11 expired']);
});

test("approving Monday's chore on Wednesday leaves one instance for each day", async () => {
  const { backend, family, parent, kid, choreId } = await setUpSeries();
  await kid.run('submitChore', { choreId });
  await backend.runJobsAt('2027-01-12T05:00:00Z');
  await backend.runJobsAt('2027-01-13T05:00:00Z');

  await parent.run('approveChore', { choreId });

  expect(await listInstances(family)).toEqual([
    '2027-01-11 approved',
    '2027-01-12 expired',
    '2027-01-13 open',
  ]);
});

test('a rejected instance does not stall its series', async () => {
  const { backend, family, parent, kid, choreId } = await setUpSeries();
  await kid.run('submitChore', { choreId });
  await parent.run('rejectChore', { choreId, reason: 'Too short' });

  await backend.runJobsAt('2027-01-12T05:00:00Z');

  expect(await listInstances(family)).toEqual(['2027-01-11 rejected', '2027-01-12 open']);
});

test('the instance that an approval creates cannot be done before its day', async () => {
  const { parent, kid, choreId, seriesId } = await setUpSeries();

  await parent.run('completeChore', { choreId });

  await expect(kid.run('submitChore', { choreId: `${seriesId}_2027-01-12` })).rejects.toThrow(
    'starts tomorrow',
  );
});

test('days missed in an outage get no instance and do not count against the kid', async () => {
  const { backend, family, kid } = await setUpSeries();

  await backend.runJobsAt('2027-01-20T17:00:00Z');

  expect(await listInstances(family)).toEqual(['2027-01-11 expired', '2027-01-20 open']);
  expect(await family.sumRollupCounter(kid, 'count_chore_expired')).toBe(1);
});

test('a weekly series keeps its weekday after an outage', async () => {
  const { backend, family } = await setUpSeries({ repeat: 'weekly' });

  await backend.runJobsAt('2027-01-27T17:00:00Z');

  expect(await listInstances(family)).toEqual(['2027-01-11 expired', '2027-02-01 open']);
});

test('a paused series creates nothing until it resumes', async () => {
  const { backend, family, parent, seriesId } = await setUpSeries();
  await parent.run('setChorePaused', { seriesId, isPaused: true });
  await backend.runJobsAt('2027-01-13T17:00:00Z');
  await backend.runJobsAt('2027-01-14T17:00:00Z');

  await parent.run('setChorePaused', { seriesId, isPaused: false });

  expect(await listInstances(family)).toEqual(['2027-01-14 open']);
});

test('assigning a chore gives each kid their own', async () => {
  const { family, parent, kid } = await setUpFamily();
  const kidIds = [kid.id, (await family.addKid({ firstName: 'Leo' })).id];

  await parent.run('assignChore', { ...CHORE_INPUT, kidIds });

  const chores = await family.listDocuments('chores');
  expect(chores.map(({ kidId }) => kidId).sort()).toEqual(kidIds.sort());
});

test('a due date in the past is rejected', async () => {
  const { family, kid } = await setUpFamily();

  await expect(family.createChore(kid, { dueDate: '2027-01-10' })).rejects.toThrow('Pick today');
});

describe('a chore on chosen weekdays', () => {
  const TUESDAYS_AND_FRIDAYS = { repeat: 'weekdays', weekdays: [5, 2] };

  test('has instances on those days only', async () => {
    const { backend, family } = await setUpSeries(TUESDAYS_AND_FRIDAYS);

    await backend.runJobsAt('2027-01-13T05:00:00Z');

    expect(await listInstances(family)).toEqual(['2027-01-12 expired', '2027-01-15 open']);
  });

  test('moves its open instance when the days change', async () => {
    const { family, parent, seriesId } = await setUpSeries(TUESDAYS_AND_FRIDAYS);

    await parent.run('updateChore', {
      ...CHORE_INPUT,
      seriesId,
      repeat: 'weekdays',
      weekdays: [4],
    });

    expect(await listInstances(family)).toEqual(['2027-01-14 open']);
  });

  test('needs at least one day', async () => {
    await expect(setUpSeries({ repeat: 'weekdays' })).rejects.toThrow('Pick at least one day');
  });
});
