import { setUpFamily } from '../support/setup';

async function setUpDailyChore() {
  const context = await setUpFamily();
  const { family, parent, kid } = context;
  const addAwayPeriod = (fields) =>
    parent.run('addAwayPeriod', {
      kidIds: [kid.id],
      firstDay: '2027-01-11',
      lastDay: '2027-01-11',
      repeat: 'none',
      ...fields,
    });
  return { ...context, ...(await family.createChore(kid, { repeat: 'daily' })), addAwayPeriod };
}

test('an away day does not lower the completion rate', async () => {
  const { backend, family, kid, addAwayPeriod } = await setUpDailyChore();
  await addAwayPeriod();

  await backend.runJobsAt('2027-01-12T05:00:00Z');

  expect(await family.sumRollupCounter(kid, 'count_chore_expired')).toBe(0);
});

test('the series resumes after the away days', async () => {
  const { backend, family, addAwayPeriod } = await setUpDailyChore();
  await addAwayPeriod();

  await backend.runJobsAt('2027-01-12T05:00:00Z');

  expect(await family.listDocuments('chores')).toMatchObject([
    { dueDate: '2027-01-12', status: 'open' },
  ]);
});

test('a backdated period excuses only the chores that expired during it', async () => {
  const { backend, family, kid, addAwayPeriod } = await setUpDailyChore();
  await backend.runJobsAt('2027-01-12T05:00:00Z');
  await backend.runJobsAt('2027-01-13T05:00:00Z');

  await addAwayPeriod();

  expect(await family.sumRollupCounter(kid, 'count_chore_expired')).toBe(1);
});

test('a kid cannot submit a chore on an away day', async () => {
  const { kid, choreId, addAwayPeriod } = await setUpDailyChore();
  await addAwayPeriod();

  await expect(kid.run('submitChore', { choreId })).rejects.toThrow('paused on away days');
});

test("removing a period restores today's chores", async () => {
  const { family, parent, kid, choreId, addAwayPeriod } = await setUpDailyChore();
  await addAwayPeriod();
  const { choreSettings } = await family.getDocument('kids', kid.id);

  await parent.run('removeAwayPeriod', {
    kidId: kid.id,
    periodId: choreSettings.awayPeriods[0].id,
  });
  await kid.run('submitChore', { choreId });

  expect(await family.getDocument('chores', choreId)).toMatchObject({ status: 'submitted' });
});

test.each([
  [{ lastDay: '2027-01-10' }, 'or a later one'],
  [{ firstDay: '2026-12-01' }, 'no more than 30 days'],
  [{ lastDay: '2028-06-01' }, 'within the next year'],
  [{ lastDay: '2027-01-17', repeat: 'weekly' }, 'up to 6 days'],
])('the period %j is rejected', async (fields, expectedMessage) => {
  const { addAwayPeriod } = await setUpDailyChore();

  await expect(addAwayPeriod(fields)).rejects.toThrow(expectedMessage);
});
