import { payAllowancesJob } from '../../../functions/src/allowance/jobs';
import { dispatchJob, listJobs } from '../../../functions/src/core/jobs';
import { FRIDAY_ALLOWANCE } from '../support/inputs';
import { createTestBackend, setUpFamily, takeLoggedErrors } from '../support/setup';
import { TestFamily } from '../support/TestFamily';

test('a job with nothing due enqueues nothing', async () => {
  const { backend, parent, kid } = await setUpFamily();
  await parent.run('setAllowance', { kidId: kid.id, ...FRIDAY_ALLOWANCE });
  await backend.runJobs();

  for (const job of listJobs(backend.runtime)) await dispatchJob(backend.runtime, job);

  expect(await backend.listOutboxEntries()).toEqual([]);
});

test("one family's failure does not stop another's payout", async () => {
  const { backend, family: brokenFamily, parent, kid } = await setUpFamily({ familyCents: 1000 });
  await parent.run('setAllowance', { kidId: kid.id, ...FRIDAY_ALLOWANCE });
  await brokenFamily.reference.collection('kids').doc(kid.id).delete();
  const healthyFamily = await TestFamily.create(backend, {
    email: 'sam@example.com',
    balanceCents: 1000,
  });
  const healthyKid = await healthyFamily.addKid();
  await healthyFamily.parent.run('setAllowance', { kidId: healthyKid.id, ...FRIDAY_ALLOWANCE });

  await backend.runJobsAt('2027-01-15T05:00:00Z');

  expect(await healthyFamily.getBalances(healthyKid)).toMatchObject({ spendCents: 1000 });
  expect(takeLoggedErrors()).toContainEqual([
    'Job failed for a family',
    expect.any(Error),
    { jobName: 'payAllowances', familyId: brokenFamily.id },
  ]);
});

test('a time zone change moves a due instant to the new local midnight', async () => {
  const { family, parent, kid } = await setUpFamily();
  await parent.run('setAllowance', { kidId: kid.id, ...FRIDAY_ALLOWANCE });

  await parent.run('setTimeZone', { timeZone: 'America/Los_Angeles' });

  expect(await family.getDocument('allowances', kid.id)).toMatchObject({
    nextRunAt: '2027-01-15T08:00:00.000Z',
  });
});

test('more due documents than one query returns are each dispatched once, in pages of 200', async () => {
  const backend = createTestBackend();
  const { firestore } = backend.runtime;
  const familyIds = Array.from({ length: 2050 }, (_, index) => `family${index}`);
  const batch = firestore.batch();
  for (const familyId of familyIds) {
    batch.create(firestore.doc(`families/${familyId}/allowances/kid`), {
      nextRunAt: '2027-01-08T05:00:00.000Z',
    });
  }
  await batch.commit();

  await dispatchJob(backend.runtime, payAllowancesJob);

  const entries = await backend.listOutboxEntries();
  const pages = entries.map(({ payload }) => Object.keys(payload.documentIdsByFamilyId));
  expect(pages).toHaveLength(11);
  expect(pages.flat().sort()).toEqual(familyIds.sort());
});
