import { setUpFamily } from '../support/setup';

async function setUpClaimableSeries(fields) {
  const context = await setUpFamily({ familyCents: 2000 });
  const sibling = await context.family.addKid({ firstName: 'Ben' });
  const seriesId = await context.family.createClaimableSeries(fields);
  const claimChore = (kid, dueDate = '2027-01-11') =>
    kid.run('claimChore', { kidId: kid.id, seriesId, dueDate });
  return { ...context, sibling, seriesId, claimChore };
}

test('exactly one of two concurrent claims succeeds', async () => {
  const { kid, sibling, claimChore } = await setUpClaimableSeries();

  const results = await Promise.allSettled([claimChore(kid), claimChore(sibling)]);

  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    'Someone already claimed this chore',
  ]);
});

test('the reward goes to the kid who claimed the chore', async () => {
  const { family, parent, sibling, claimChore } = await setUpClaimableSeries();

  await parent.run('completeChore', await claimChore(sibling));

  expect(await family.getBalances(sibling)).toMatchObject({ familyCents: 1500, spendCents: 500 });
});

test('the series that siblings read does not identify the claimant', async () => {
  const { family, kid, seriesId, claimChore } = await setUpClaimableSeries();

  await claimChore(kid);

  expect(JSON.stringify(await family.getDocument('choreSeries', seriesId))).not.toContain(kid.id);
});

test('a sibling can claim the next day of a daily chore', async () => {
  const { backend, family, parent, kid, sibling, claimChore } = await setUpClaimableSeries({
    repeat: 'daily',
  });
  await parent.run('completeChore', await claimChore(kid));
  await backend.runJobsAt('2027-01-12T05:00:00Z');

  await claimChore(sibling, '2027-01-12');

  expect(await family.listDocuments('chores', { status: 'open' })).toMatchObject([
    { kidId: sibling.id },
  ]);
});

test('a day cannot be claimed before it starts', async () => {
  const { kid, claimChore } = await setUpClaimableSeries({ repeat: 'daily' });
  await claimChore(kid);

  await expect(claimChore(kid, '2027-01-12')).rejects.toThrow("isn't up for grabs");
});

test('an unclaimed chore leaves no expired instance', async () => {
  const { backend, family } = await setUpClaimableSeries({ repeat: 'daily' });

  await backend.runJobsAt('2027-01-12T05:00:00Z');

  expect(await family.listDocuments('chores')).toEqual([]);
});

test('a claimable one-off series is deleted after its due date', async () => {
  const { backend, family } = await setUpClaimableSeries();

  await backend.runJobsAt('2027-01-12T05:00:00Z');

  expect(await family.listDocuments('choreSeries')).toEqual([]);
});

test('a released chore can be claimed by a sibling', async () => {
  const { family, kid, sibling, claimChore } = await setUpClaimableSeries();
  await kid.run('releaseChore', await claimChore(kid));

  await claimChore(sibling);

  expect(await family.listDocuments('chores')).toMatchObject([{ kidId: sibling.id }]);
});

test("removing a kid releases that kid's claim", async () => {
  const { family, parent, kid, sibling, claimChore } = await setUpClaimableSeries();
  await claimChore(kid);
  await parent.run('removeKid', { kidId: kid.id });

  await claimChore(sibling);

  expect(await family.listDocuments('chores')).toMatchObject([{ kidId: sibling.id }]);
});

test('an assigned chore cannot be released', async () => {
  const { family, kid } = await setUpFamily();
  const { choreId } = await family.createChore(kid);

  await expect(kid.run('releaseChore', { choreId })).rejects.toThrow('Only a claimed chore');
});
